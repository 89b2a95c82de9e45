/** The sentences under a plan version in History. */
import type { TFunction } from 'i18next';
import type { IconName } from '../../components/Icon';
import {
  findWeightChange,
  summarizePeriodActivity,
  type PlanChanges,
  type PlanPeriod,
} from '../../domain/planOutcome';
import type { Formatter } from '../../helpers/formatter';
import { joinCaption } from '../../helpers/text';
import type { ActivityDay, Assessment } from '../../types/records';

const NAMED_FOOD_COUNT = 3;

export interface OutcomeLine {
  icon: IconName;
  text: string;
}

const FOOD_CHANGES = [
  ['addedFoods', 'plus'],
  ['removedFoods', 'minus'],
  ['adjustedFoods', 'tune-variant'],
] as const;
const VALUE_CHANGES = [
  ['dayKcal', 'fire'],
  ['kcalTarget', 'target'],
  ['activeKcalTarget', 'run'],
] as const;

/** Food names often contain commas, so they are joined with a dot. */
function formatFoodNames(t: TFunction, names: string[]): string {
  const remainingCount = names.length - NAMED_FOOD_COUNT;
  return joinCaption(
    ...names.slice(0, NAMED_FOOD_COUNT),
    remainingCount > 0 && t('adherence.outcome.moreFoods', { count: remainingCount }),
  );
}

export function describeChanges(
  t: TFunction,
  { formatNumber }: Formatter,
  changes: PlanChanges,
): OutcomeLine[] {
  const lines: OutcomeLine[] = [];
  for (const [name, icon] of FOOD_CHANGES) {
    if (changes[name].length > 0) {
      const foods = formatFoodNames(t, changes[name]);
      lines.push({ icon, text: t(`adherence.outcome.${name}`, { foods }) });
    }
  }
  for (const [name, icon] of VALUE_CHANGES) {
    const change = changes[name];
    if (change) {
      const values = { from: formatNumber(change.from), to: formatNumber(change.to) };
      lines.push({ icon, text: t(`adherence.outcome.${name}`, values) });
    }
  }
  return lines.length > 0 ? lines : [{ icon: 'equal', text: t('adherence.outcome.unchanged') }];
}

function describeActivity(
  t: TFunction,
  { formatNumber }: Formatter,
  period: PlanPeriod,
  activity: readonly ActivityDay[],
): string {
  const { averageKcal, coveredDayCount } = summarizePeriodActivity(period, activity);
  const coverage = { coveredDayCount, count: period.dayCount };
  if (averageKcal !== null) {
    return t('adherence.outcome.activity', { kcal: formatNumber(averageKcal), ...coverage });
  }
  return coveredDayCount > 0
    ? t('adherence.outcome.tooLittleActivity', coverage)
    : t('adherence.outcome.noActivity');
}

function describeWeight(
  t: TFunction,
  { formatNumber, formatDate }: Formatter,
  period: PlanPeriod,
  assessments: readonly Assessment[],
): string {
  const change = findWeightChange(period, assessments);
  if (!change) {
    return t('adherence.outcome.tooFewWeights');
  }
  const direction = change.changeKg === 0 ? 'same' : change.changeKg < 0 ? 'down' : 'up';
  return t(`adherence.outcome.weight.${direction}`, {
    kg: formatNumber(Math.abs(change.changeKg), 1),
    from: formatDate(change.fromDate),
    to: formatDate(change.toDate),
  });
}

export function describePeriod(
  t: TFunction,
  formatter: Formatter,
  period: PlanPeriod,
  records: { activity: readonly ActivityDay[]; assessments: readonly Assessment[] },
): OutcomeLine[] {
  const { status, dayCount, start } = period;
  if (status === 'upcoming' || dayCount === 0) {
    const text = t(`adherence.outcome.noDays.${status}`, { date: formatter.formatDate(start) });
    return [{ icon: 'calendar-range', text }];
  }
  return [
    { icon: 'calendar-range', text: t(`adherence.outcome.${status}`, { count: dayCount }) },
    { icon: 'watch', text: describeActivity(t, formatter, period, records.activity) },
    { icon: 'scale-bathroom', text: describeWeight(t, formatter, period, records.assessments) },
  ];
}
