import { compareText } from '../../helpers/text';
import type { Assessment, Plan } from '../../types/records';
import { findLatestAssessment } from '../assessmentOrder';
import { KCAL_PER_GRAM, mapMacros, type Nutrient } from '../nutrients';

/** Energy in kcal and macros in grams per day. Null means no target. */
export type DailyTargets = Record<Nutrient, number | null>;

/**
 * The weight to which a saved plan's g/kg targets refer: the one that its editor showed, or else
 * the first one recorded afterwards. Later assessments do not change it.
 */
export function findPlanWeight(
  plan: Pick<Plan, 'createdAt'>,
  assessments: readonly Assessment[],
): number | undefined {
  const inCreationOrder = [...assessments].sort((left, right) =>
    compareText(left.createdAt, right.createdAt),
  );
  const earlierAssessments = inCreationOrder.filter(({ createdAt }) => createdAt <= plan.createdAt);
  return (findLatestAssessment(earlierAssessments) ?? inCreationOrder[0])?.weightKg;
}

/** A g/kg target needs `weightKg`, and a percent target needs `kcalTarget`. */
export function resolveDailyTargets(
  kcalTarget: number | null,
  macroTargets: Plan['macroTargets'],
  weightKg: number | undefined,
): DailyTargets {
  const grams = mapMacros(macro => {
    const amount = macroTargets?.[macro] ?? null;
    if (amount === null) {
      return null;
    }
    if (macroTargets?.unit === 'gramsPerKg') {
      return weightKg === undefined ? null : amount * weightKg;
    }
    return kcalTarget === null ? null : (kcalTarget * amount) / 100 / KCAL_PER_GRAM[macro];
  });
  return { kcal: kcalTarget, ...grams };
}
