import { MILLISECONDS_PER_MINUTE } from '../helpers/calendar';

export const LOCK_TIMEOUT_MILLISECONDS = 5 * MILLISECONDS_PER_MINUTE;
/** Network time corrections move the wall clock by less than this. */
const CLOCK_TOLERANCE_MILLISECONDS = 5000;

/** Both in milliseconds. */
export interface ClockReading {
  /** Counts while the phone sleeps, but the user can set it. */
  wallTime: number;
  /** Cannot be set, but stops while the phone sleeps. */
  monotonicTime: number;
}

/** Whether an app that was in the background from `start` to `end` must lock. */
export function requiresLock(start: ClockReading, end: ClockReading): boolean {
  const wallDuration = end.wallTime - start.wallTime;
  const monotonicDuration = end.monotonicTime - start.monotonicTime;
  const wasClockSetBack = wallDuration < monotonicDuration - CLOCK_TOLERANCE_MILLISECONDS;
  return wasClockSetBack || Math.max(wallDuration, monotonicDuration) >= LOCK_TIMEOUT_MILLISECONDS;
}
