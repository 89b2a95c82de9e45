/** What the patient's app derives from its snapshot. */
import { MILLISECONDS_PER_MINUTE } from '../helpers/calendar';
import { compareText } from '../helpers/text';
import type { CalendarDate, ClockTime, Meal, Schemas } from '../types/records';
import { buildAdherenceDay, type AdherenceDay } from './adherence';

export type CompanionSnapshot = Schemas['CompanionSnapshot'];
export type CompanionPlan = Schemas['CompanionPlan'];
export type CompanionAppointment = Schemas['CompanionAppointment'];
export type DatedReading = Schemas['ActivityReading'] & { date: CalendarDate };

export function sortMealsByTime(meals: readonly Meal[]): Meal[] {
  return [...meals].sort((left, right) => compareText(left.time, right.time));
}

/** The earliest meal at or after `time`, or tomorrow's first once the last has passed. */
export function findNextMeal(meals: readonly Meal[], time: ClockTime): Meal | undefined {
  const sortedMeals = sortMealsByTime(meals);
  return sortedMeals.find(meal => meal.time >= time) ?? sortedMeals[0];
}

function getEndTimestamp({ start, durationMin }: CompanionAppointment): number {
  return Date.parse(start) + durationMin * MILLISECONDS_PER_MINUTE;
}

/** A cached snapshot can hold appointments that have ended since it was downloaded. */
export function listUpcomingAppointments(
  appointments: readonly CompanionAppointment[],
  now: number,
): CompanionAppointment[] {
  return appointments.filter(appointment => getEndTimestamp(appointment) > now);
}

/** The target of a date after the snapshot's last day, which occurs while offline. */
function extrapolateTarget({ plan, days }: CompanionSnapshot, date: CalendarDate): number {
  return plan && plan.startDate <= date
    ? plan.activeKcalTarget
    : (days.at(-1)?.activeKcalTarget ?? 0);
}

/** Uses this phone's reading of `date` unless the server holds a later one. */
export function buildCompanionDay(
  snapshot: CompanionSnapshot,
  readings: readonly DatedReading[],
  date: CalendarDate,
): AdherenceDay {
  const serverDay = snapshot.days.find(day => day.date === date);
  const reading = readings.find(day => day.date === date);
  const latest = reading && reading.syncedAt >= (serverDay?.syncedAt ?? '') ? reading : serverDay;
  const target = serverDay?.activeKcalTarget ?? extrapolateTarget(snapshot, date);
  return buildAdherenceDay(date, latest?.activeKcal ?? null, target);
}
