/** Weeks, months and minutes of the day, as the schedule and finance count them. */
import { addDays } from '../helpers/calendar';
import type { CalendarDate, ClockTime } from '../types/records';

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

/** `YYYY-MM`. */
export type Month = string;

export function getMonth(date: CalendarDate): Month {
  return date.slice(0, 7);
}

export function getFirstDate(month: Month): CalendarDate {
  return `${month}-01`;
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(getFirstDate(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

export function listMonths(firstDate: CalendarDate, lastDate: CalendarDate): Month[] {
  const months: Month[] = [];
  for (let month = getMonth(firstDate); month <= getMonth(lastDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function getMonday(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const monday = getMonday(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
}

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function toClockTime(minuteOfDay: number): ClockTime {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
