/** Calendar dates, and their conversion to and from instants in a named time zone. */
import type { CalendarDate, ClockTime, Instant } from '../types/records';

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

export interface WallClock {
  date: CalendarDate;
  time: ClockTime;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Completed years on `date`. */
export function calculateAge(birthDate: CalendarDate, date: CalendarDate): number {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Noon of `date` on the device's clock, for date-fns and the native pickers. */
export function toLocalDate(date: CalendarDate): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

/** The zone's wall clock at `timestamp`, expressed as if it were a UTC timestamp. */
function readWallTimestamp(timestamp: number, timeZone: string): number {
  let format = wallClockFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    wallClockFormats.set(timeZone, format);
  }
  // Hermes has no offset format, so the digits are read from the text. Midnight can print as 24.
  const digits = format.format(timestamp).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = digits.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

const MAXIMUM_CACHED_TIMESTAMPS = 5000;
const wallTimestamps = new Map<string, number>();

/** Intl is slow, and each render of a schedule converts the same instants again. */
function getWallTimestamp(timestamp: number, timeZone: string): number {
  const key = `${timeZone} ${timestamp}`;
  const wallTimestamp = wallTimestamps.get(key) ?? readWallTimestamp(timestamp, timeZone);
  if (wallTimestamps.size >= MAXIMUM_CACHED_TIMESTAMPS) {
    wallTimestamps.clear();
  }
  wallTimestamps.set(key, wallTimestamp);
  return wallTimestamp;
}

/** A phone's time zone database can be older than the server's. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    return Number.isFinite(getWallTimestamp(0, timeZone));
  } catch {
    return false;
  }
}

export function toWallClock(instant: Instant | number, timeZone: string): WallClock {
  const text = new Date(getWallTimestamp(new Date(instant).getTime(), timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** A repeated wall time gives its first occurrence; a skipped one moves forward by the gap. */
export function toInstant({ date, time }: WallClock, timeZone: string): Instant {
  const wallTimestamp = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (timestamp: number) =>
    wallTimestamp - (getWallTimestamp(timestamp, timeZone) - timestamp);
  const withEarlierOffset = applyOffsetAt(wallTimestamp - MILLISECONDS_PER_DAY);
  const withLaterOffset = applyOffsetAt(wallTimestamp + MILLISECONDS_PER_DAY);
  const exactTimestamp = [withEarlierOffset, withLaterOffset].find(
    timestamp => getWallTimestamp(timestamp, timeZone) === wallTimestamp,
  );
  return new Date(exactTimestamp ?? withEarlierOffset).toISOString();
}
