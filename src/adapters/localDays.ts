import { listRecentDates } from '../domain/adherence';
import { addDays, toInstant, toWallClock } from '../helpers/calendar';
import type { CalendarDate, Instant } from '../types/records';

export interface LocalDays {
  /** The first day's midnight, and the midnight after the last day. */
  start: Instant;
  end: Instant;
  /** The date of the day that contains `timestamp`; undefined outside the range. */
  findDate(timestamp: number): CalendarDate | undefined;
}

/** The last `dayCount` days in `timeZone`. A daylight-saving day has 23 or 25 hours. */
export function getRecentLocalDays(dayCount: number, timeZone: string): LocalDays {
  const getMidnight = (date: CalendarDate) => toInstant({ date, time: '00:00' }, timeZone);
  const today = toWallClock(Date.now(), timeZone).date;
  const days = listRecentDates(today, dayCount).map(date => ({
    date,
    start: Date.parse(getMidnight(date)),
    end: Date.parse(getMidnight(addDays(date, 1))),
  }));
  return {
    start: getMidnight(addDays(today, 1 - dayCount)),
    end: getMidnight(addDays(today, 1)),
    findDate: timestamp => days.find(day => timestamp >= day.start && timestamp < day.end)?.date,
  };
}
