/** The plan's fields other than its meals, as the form holds them. */
import type { TFunction } from 'i18next';
import * as yup from 'yup';
import { MACROS, mapMacros, type Macro } from '../../../domain/nutrients';
import { resolveDailyTargets, type DailyTargets } from '../../../domain/plans/targets';
import type { PlanContent } from '../../../domain/planVersions';
import { sumDecimals } from '../../../helpers/decimal';
import type { Formatter } from '../../../helpers/formatter';
import type { Validators } from '../../../helpers/validation';
import { LIMITS } from '../../../types/generated/limits';
import type { CalendarDate, Schemas } from '../../../types/records';

const limits = LIMITS.PlanValues;

export type MacroUnit = Schemas['MacroTargets']['unit'];

export type PlanDetails = Record<Macro, string> & {
  name: string;
  startDate: CalendarDate;
  kcalTarget: string;
  activeKcalTarget: string;
  macroUnit: MacroUnit;
  instructions: string;
};

type DetailsSchema = ReturnType<typeof createDetailsSchema>;

export function createPlanDetails(
  source: PlanContent | undefined,
  { today, formatInput }: Formatter,
): PlanDetails {
  return {
    name: source?.name ?? '',
    startDate: today,
    kcalTarget: formatInput(source?.kcalTarget),
    activeKcalTarget: formatInput(source?.activeKcalTarget),
    macroUnit: source?.macroTargets?.unit ?? 'percent',
    ...mapMacros(macro => formatInput(source?.macroTargets?.[macro])),
    instructions: source?.instructions ?? '',
  };
}

export function hasMacroTargets(details: PlanDetails): boolean {
  return MACROS.some(macro => details[macro] !== '');
}

/** What is already set was set for this patient, so a template fills only the empty fields. */
export function fillEmptyDetails(details: PlanDetails, template: PlanDetails): PlanDetails {
  return {
    ...(hasMacroTargets(details) ? details : template),
    name: details.name || template.name,
    startDate: details.startDate,
    kcalTarget: details.kcalTarget || template.kcalTarget,
    activeKcalTarget: details.activeKcalTarget || template.activeKcalTarget,
    instructions: details.instructions || template.instructions,
  };
}

export function createDetailsSchema(t: TFunction, validators: Validators) {
  const { optionalNumber, optionalText, requiredChoice, requiredNumber, requiredText } = validators;
  const kcalOptions = { unit: t('units.kcal'), fractionDigits: 0 };
  return yup.object({
    name: requiredText(limits.name),
    startDate: requiredChoice<CalendarDate>(),
    kcalTarget: requiredNumber(limits.kcalTarget, kcalOptions),
    activeKcalTarget: optionalNumber(limits.activeKcalTarget, kcalOptions),
    macroUnit: requiredChoice<MacroUnit>().test(
      'percentSum',
      t('plans.details.percentSum'),
      (unit, { parent }) =>
        unit !== 'percent' || sumDecimals(MACROS.map(macro => parent[macro] || 0)).lte(100),
    ),
    ...mapMacros(macro => optionalNumber(LIMITS.MacroTargets[macro])),
    instructions: optionalText(limits.instructions),
  });
}

export function toPlanFields(output: yup.InferType<DetailsSchema>) {
  const { macroUnit, protein, carb, fat, activeKcalTarget, ...fields } = output;
  const hasTargets = MACROS.some(macro => output[macro] !== null);
  return {
    ...fields,
    activeKcalTarget: activeKcalTarget ?? 0,
    macroTargets: hasTargets ? { unit: macroUnit, protein, carb, fat } : null,
  };
}

/** The numbers typed so far. A field that is empty or not yet valid is null. */
export function readNumbers(details: PlanDetails, schema: DetailsSchema) {
  const values = schema.cast(details, { assert: false });
  const getNumber = (name: Macro | 'kcalTarget' | 'activeKcalTarget') =>
    Number.isFinite(values[name]) ? values[name] : null;
  return {
    kcalTarget: getNumber('kcalTarget'),
    activeKcalTarget: getNumber('activeKcalTarget'),
    macroAmounts: mapMacros(getNumber),
  };
}

export function readDailyTargets(
  details: PlanDetails,
  schema: DetailsSchema,
  weightKg: number | undefined,
): DailyTargets {
  const { kcalTarget, macroAmounts } = readNumbers(details, schema);
  return resolveDailyTargets(kcalTarget, { unit: details.macroUnit, ...macroAmounts }, weightKg);
}
