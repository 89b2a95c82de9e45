/** What a plan version changed, and what was measured while it was in force. */
import Big from 'big.js';
import { addDays, countDaysBetween } from '../helpers/calendar';
import type { ActivityDay, Assessment, CalendarDate, Plan } from '../types/records';
import { calculateAverageKcal } from './adherence';
import { sortAssessments } from './assessmentOrder';
import { calculateMeasureChange } from './bodyMeasures';
import { calculateDayTotals } from './nutrients';

const MINIMUM_ACTIVITY_DAY_COUNT = 3;
/** How long before a version starts an assessment can still be its starting weight. */
const BASELINE_MAXIMUM_AGE_DAYS = 14;

interface ValueChange {
  from: number;
  to: number;
}

/** The foods are names, and a null value is unchanged. */
export interface PlanChanges {
  addedFoods: string[];
  removedFoods: string[];
  /** Foods in both versions whose grams per day differ. */
  adjustedFoods: string[];
  dayKcal: ValueChange | null;
  kcalTarget: ValueChange | null;
  activeKcalTarget: ValueChange | null;
}

/** The completed days from `start` up to, but excluding, `end`. */
export interface PlanPeriod {
  status: 'upcoming' | 'current' | 'ended';
  start: CalendarDate;
  end: CalendarDate;
  dayCount: number;
}

export interface WeightChange {
  changeKg: number;
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

function sumGramsByFood(plan: Plan): Map<string, { name: string; grams: Big }> {
  const foods = new Map<string, { name: string; grams: Big }>();
  for (const { foodId, foodName, grams } of plan.meals.flatMap(meal => meal.items)) {
    const earlierGrams = foods.get(foodId)?.grams ?? new Big(0);
    foods.set(foodId, { name: foodName, grams: earlierGrams.plus(grams) });
  }
  return foods;
}

function compareValues(from: number, to: number): ValueChange | null {
  return from === to ? null : { from, to };
}

export function comparePlanVersions(previous: Plan, plan: Plan): PlanChanges {
  const before = sumGramsByFood(previous);
  const after = sumGramsByFood(plan);
  return {
    addedFoods: [...after].filter(([id]) => !before.has(id)).map(([, food]) => food.name),
    removedFoods: [...before].filter(([id]) => !after.has(id)).map(([, food]) => food.name),
    adjustedFoods: [...after]
      .filter(([id, food]) => before.get(id)?.grams.eq(food.grams) === false)
      .map(([, food]) => food.name),
    dayKcal: compareValues(
      calculateDayTotals(previous.meals).kcal,
      calculateDayTotals(plan.meals).kcal,
    ),
    kcalTarget: compareValues(previous.kcalTarget, plan.kcalTarget),
    activeKcalTarget: compareValues(previous.activeKcalTarget, plan.activeKcalTarget),
  };
}

/** A version is in force from its start date until the earliest start of a higher version. */
export function findPlanPeriod(
  plan: Plan,
  versions: readonly Plan[],
  today: CalendarDate,
): PlanPeriod {
  const start = plan.startDate;
  const [replacementDate] = versions
    .filter(other => other.version > plan.version)
    .map(other => other.startDate)
    .sort();
  if (replacementDate !== undefined && replacementDate <= start) {
    return { status: 'ended', start, end: start, dayCount: 0 };
  }
  if (start > today) {
    return { status: 'upcoming', start, end: start, dayCount: 0 };
  }
  const hasEnded = replacementDate !== undefined && replacementDate <= today;
  const end = hasEnded ? replacementDate : today;
  const dayCount = countDaysBetween(start, end);
  return { status: hasEnded ? 'ended' : 'current', start, end, dayCount };
}

/** `averageKcal` is null when fewer than 3 days of the period have data. */
export function summarizePeriodActivity(
  { start, end }: PlanPeriod,
  activity: readonly Pick<ActivityDay, 'date' | 'activeKcal'>[],
): { coveredDayCount: number; averageKcal: number | null } {
  const values = activity
    .filter(({ date }) => date >= start && date < end)
    .map(day => day.activeKcal);
  return {
    coveredDayCount: values.length,
    averageKcal: values.length >= MINIMUM_ACTIVITY_DAY_COUNT ? calculateAverageKcal(values) : null,
  };
}

/**
 * From the last assessment of the 14 days up to the start, or else the period's first, to the
 * period's last. An assessment on `end` closes this period and opens the next. Null without two
 * assessments on different dates.
 */
export function findWeightChange(
  { start, end }: PlanPeriod,
  assessments: readonly Assessment[],
): WeightChange | null {
  const earliestDate = addDays(start, -BASELINE_MAXIMUM_AGE_DAYS);
  const candidates = sortAssessments(assessments).filter(
    ({ date }) => date >= earliestDate && date <= end,
  );
  const first = candidates.filter(({ date }) => date <= start).at(-1) ?? candidates[0];
  const last = candidates.at(-1);
  if (!first || !last || first.date === last.date) {
    return null;
  }
  const changeKg = calculateMeasureChange(first.weightKg, last.weightKg);
  return { changeKg, fromDate: first.date, toDate: last.date };
}
