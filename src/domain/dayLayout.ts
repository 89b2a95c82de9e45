/** Where appointments lie on a day's grid, which shows wall-clock time from 00:00 to 24:00. */
import { addDays, toInstant, toWallClock } from '../helpers/calendar';
import type { Appointment, CalendarDate } from '../types/records';
import { getEnd, sortByStart } from './appointments';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinuteOfDay } from './periods';

/** A shorter block would be too small to read and tap. */
const MINIMUM_BLOCK_MINUTES = 30;
/** The first and last start of a day with no appointment, for the hour at which it opens. */
const DEFAULT_START_MINUTES = [8 * MINUTES_PER_HOUR, 18 * MINUTES_PER_HOUR];
const VISIBLE_PAST_MINUTES = 2 * MINUTES_PER_HOUR;

export interface DayBlock {
  appointment: Appointment;
  startMinute: number;
  endMinute: number;
  /** Overlapping blocks share the width in `columnCount` equal columns. */
  columnIndex: number;
  columnCount: number;
}

/** The appointments that touch `date`, by start. One that crosses midnight is on both days. */
export function listDayAppointments(
  appointments: readonly Appointment[],
  date: CalendarDate,
  timeZone: string,
): Appointment[] {
  const dayStart = toInstant({ date, time: '00:00' }, timeZone);
  const dayEnd = toInstant({ date: addDays(date, 1), time: '00:00' }, timeZone);
  return sortByStart(
    appointments.filter(
      appointment => appointment.start < dayEnd && getEnd(appointment) > dayStart,
    ),
  );
}

function createBlock(appointment: Appointment, date: CalendarDate, timeZone: string): DayBlock {
  const start = toWallClock(appointment.start, timeZone);
  const end = toWallClock(getEnd(appointment), timeZone);
  const startMinute = Math.min(
    start.date < date ? 0 : toMinuteOfDay(start.time),
    MINUTES_PER_DAY - MINIMUM_BLOCK_MINUTES,
  );
  // When clocks go back, the end's wall time can precede the start's.
  const endMinute = Math.max(
    end.date > date ? MINUTES_PER_DAY : toMinuteOfDay(end.time),
    startMinute + MINIMUM_BLOCK_MINUTES,
  );
  return { appointment, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
}

/** Splits `blocks`, sorted by start, into groups that are connected by overlaps. */
function groupOverlappingBlocks(blocks: DayBlock[]): DayBlock[][] {
  const groups: DayBlock[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(other => other.endMinute > block.startMinute)) {
      lastGroup.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

function assignColumns(group: DayBlock[]): DayBlock[] {
  const columnEnds: number[] = [];
  const blocks = group.map(block => {
    const freeIndex = columnEnds.findIndex(endMinute => endMinute <= block.startMinute);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = block.endMinute;
    return { ...block, columnIndex };
  });
  return blocks.map(block => ({ ...block, columnCount: columnEnds.length }));
}

export function layOutDay(
  appointments: readonly Appointment[],
  date: CalendarDate,
  timeZone: string,
): DayBlock[] {
  const blocks = listDayAppointments(appointments, date, timeZone)
    .map(appointment => createBlock(appointment, date, timeZone))
    .sort((left, right) => left.startMinute - right.startMinute);
  return groupOverlappingBlocks(blocks).flatMap(assignColumns);
}

/**
 * The hour at which the grid opens, in minutes: that of the first appointment, or a later one as
 * `currentMinute` moves through them. Pass null for any day but today.
 */
export function getFirstVisibleMinute(
  blocks: readonly DayBlock[],
  currentMinute: number | null,
): number {
  const starts = blocks.length > 0 ? blocks.map(block => block.startMinute) : DEFAULT_START_MINUTES;
  const recentMinute = Math.min(currentMinute ?? 0, Math.max(...starts)) - VISIBLE_PAST_MINUTES;
  const minute = Math.max(Math.min(...starts), recentMinute);
  return minute - (minute % MINUTES_PER_HOUR);
}
