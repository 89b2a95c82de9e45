import { addDays } from '../helpers/calendar';
import { divideHalfUp, roundHalfUp, sumDecimals } from '../helpers/decimal';
import { sortByName } from '../helpers/text';
import type { ActivityDay, CalendarDate, Instant, Patient, Plan } from '../types/records';
import { sortPlanVersions } from './planVersions';

export const ADHERENCE_DAY_COUNT = 14;
const ALERT_DAY_COUNT = 7;
const ALERT_MINIMUM_BELOW_COUNT = 3;
const MET_MINIMUM_PERCENT = 95;
const MET_MAXIMUM_PERCENT = 105;

export type AdherenceStatus = 'below' | 'met' | 'exceeded' | 'noData' | 'noTarget';
type TargetVersion = Pick<Plan, 'version' | 'startDate' | 'activeKcalTarget'>;
type DailyEnergy = Pick<ActivityDay, 'date' | 'activeKcal'>;

export interface AdherenceDay {
  date: CalendarDate;
  /** The displayed integer, or null for a day without data. */
  activeKcal: number | null;
  /** 0 when no target is set. */
  target: number;
  status: AdherenceStatus;
}

interface AdherenceSummary {
  /** The days that have both data and a target. */
  ratedDayCount: number;
  onTargetDayCount: number;
  ratePercent: number | null;
  averageKcal: number | null;
}

export interface BelowTargetAlert {
  patient: Patient;
  days: AdherenceDay[];
  belowDayCount: number;
}

/** Classifies the displayed integer, so that a day's chip agrees with its figure. */
export function classifyAdherence(activeKcal: number | null, target: number): AdherenceStatus {
  if (activeKcal === null) {
    return 'noData';
  }
  if (target === 0) {
    return 'noTarget';
  }
  const scaledKcal = roundHalfUp(activeKcal) * 100;
  if (scaledKcal < target * MET_MINIMUM_PERCENT) {
    return 'below';
  }
  return scaledKcal > target * MET_MAXIMUM_PERCENT ? 'exceeded' : 'met';
}

/** The target of the highest version started by `date`, else of version 1; 0 without a plan. */
export function findTarget(plans: readonly TargetVersion[], date: CalendarDate): number {
  const versions = sortPlanVersions(plans);
  const plan = versions.filter(version => version.startDate <= date).at(-1) ?? versions[0];
  return plan?.activeKcalTarget ?? 0;
}

/** The `dayCount` dates that end on `lastDate`, oldest first. */
export function listRecentDates(lastDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}

/** The completed days that the Home alert counts. */
export function listAlertDates(today: CalendarDate): CalendarDate[] {
  return listRecentDates(addDays(today, -1), ALERT_DAY_COUNT);
}

export function buildAdherenceDay(
  date: CalendarDate,
  activeKcal: number | null,
  target: number,
): AdherenceDay {
  return {
    date,
    activeKcal: activeKcal === null ? null : roundHalfUp(activeKcal),
    target,
    status: classifyAdherence(activeKcal, target),
  };
}

export function buildAdherenceDays(
  dates: readonly CalendarDate[],
  activity: readonly DailyEnergy[],
  plans: readonly TargetVersion[],
): AdherenceDay[] {
  const kcalByDate = new Map(activity.map(day => [day.date, day.activeKcal]));
  return dates.map(date =>
    buildAdherenceDay(date, kcalByDate.get(date) ?? null, findTarget(plans, date)),
  );
}

export function calculateAverageKcal(values: readonly number[]): number | null {
  return values.length > 0 ? divideHalfUp(sumDecimals(values), values.length) : null;
}

function countDays(days: readonly AdherenceDay[], status: AdherenceStatus): number {
  return days.filter(day => day.status === status).length;
}

export function summarizeAdherence(days: readonly AdherenceDay[]): AdherenceSummary {
  const onTargetDayCount = countDays(days, 'met') + countDays(days, 'exceeded');
  const ratedDayCount = onTargetDayCount + countDays(days, 'below');
  return {
    ratedDayCount,
    onTargetDayCount,
    ratePercent: ratedDayCount > 0 ? divideHalfUp(onTargetDayCount * 100, ratedDayCount) : null,
    averageKcal: calculateAverageKcal(days.flatMap(day => day.activeKcal ?? [])),
  };
}

export function findLastSyncTime(days: readonly { syncedAt: Instant | null }[]): Instant | null {
  const instants = days.flatMap(day => day.syncedAt ?? []);
  return instants.sort().at(-1) ?? null;
}

function groupByPatient<Item extends { patientId: string }>(items: readonly Item[]) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.patientId) ?? [];
    group.push(item);
    groups.set(item.patientId, group);
  }
  return groups;
}

/** Active patients below target on 3 or more of `dates`: most days first, then by name. */
export function listBelowTargetAlerts(
  dates: readonly CalendarDate[],
  patients: readonly Patient[],
  activity: readonly (DailyEnergy & { patientId: string })[],
  plans: readonly (TargetVersion & { patientId: string })[],
): BelowTargetAlert[] {
  const activityByPatient = groupByPatient(activity);
  const plansByPatient = groupByPatient(plans);
  return sortByName(patients.filter(({ id, archived }) => !archived && activityByPatient.has(id)))
    .map(patient => {
      const days = buildAdherenceDays(
        dates,
        activityByPatient.get(patient.id) ?? [],
        plansByPatient.get(patient.id) ?? [],
      );
      return { patient, days, belowDayCount: countDays(days, 'below') };
    })
    .filter(alert => alert.belowDayCount >= ALERT_MINIMUM_BELOW_COUNT)
    .sort((left, right) => right.belowDayCount - left.belowDayCount);
}
