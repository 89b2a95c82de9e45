import {
  addDays,
  countDaysBetween,
  MILLISECONDS_PER_MINUTE,
  toInstant,
  toWallClock,
  type WallClock,
} from '../helpers/calendar';
import { compareText } from '../helpers/text';
import type { Appointment, CalendarDate, Consultation, Instant } from '../types/records';
import { DAYS_PER_WEEK } from './periods';

const FOLLOW_UP_WEEK_COUNTS = [1, 2, 4];

export type AppointmentStatus = Appointment['status'];
export type AppointmentType = Appointment['type'];
export type TimeSlot = Pick<Appointment, 'start' | 'durationMin'>;

export function getEnd({ start, durationMin }: TimeSlot): Instant {
  return new Date(Date.parse(start) + durationMin * MILLISECONDS_PER_MINUTE).toISOString();
}

/** Cancelled and no-show appointments free their slot. */
export function isBlocking({ status }: Pick<Appointment, 'status'>): boolean {
  return status === 'scheduled' || status === 'attended';
}

export function sortByStart(appointments: readonly Appointment[]): Appointment[] {
  return [...appointments].sort((left, right) => compareText(left.start, right.start));
}

/** Intervals are half open, so one appointment can start when another ends. */
export function findOverlappingAppointment(
  appointments: readonly Appointment[],
  slot: TimeSlot,
): Appointment | undefined {
  const end = getEnd(slot);
  return appointments.find(
    other => isBlocking(other) && other.start < end && getEnd(other) > slot.start,
  );
}

/** The earliest start, from that of `slot` on, at which its duration fits. */
export function findFreeStart(appointments: readonly Appointment[], slot: TimeSlot): Instant {
  const conflict = findOverlappingAppointment(appointments, slot);
  return conflict ? findFreeStart(appointments, { ...slot, start: getEnd(conflict) }) : slot.start;
}

/** The first scheduled appointment that has not ended, so one in progress counts. */
export function findNextAppointment(
  appointments: readonly Appointment[],
  timestamp: number,
): Appointment | undefined {
  const now = new Date(timestamp).toISOString();
  return sortByStart(appointments).find(
    appointment => appointment.status === 'scheduled' && getEnd(appointment) > now,
  );
}

/** The first appointment that starts on `date` and is still scheduled, even if its time is past. */
export function findScheduledAppointment(
  appointments: readonly Appointment[],
  date: CalendarDate,
  timeZone: string,
): Appointment | undefined {
  return sortByStart(appointments).find(
    ({ status, start }) => status === 'scheduled' && toWallClock(start, timeZone).date === date,
  );
}

/** The appointments still scheduled that started on `firstDate` or later and ended before `today`. */
export function listUnmarkedAppointments(
  appointments: readonly Appointment[],
  firstDate: CalendarDate,
  today: CalendarDate,
  timeZone: string,
): Appointment[] {
  const rangeStart = toInstant({ date: firstDate, time: '00:00' }, timeZone);
  const rangeEnd = toInstant({ date: today, time: '00:00' }, timeZone);
  return sortByStart(
    appointments.filter(
      appointment =>
        appointment.status === 'scheduled' &&
        appointment.start >= rangeStart &&
        getEnd(appointment) <= rangeEnd,
    ),
  );
}

/**
 * Starts after `today` with the weekday and wall time of one patient's latest appointment up to
 * `today`. Empty if `appointments` has none but cancelled ones.
 */
export function suggestFollowUpStarts(
  appointments: readonly Appointment[],
  today: CalendarDate,
  timeZone: string,
): WallClock[] {
  const latest = sortByStart(appointments)
    .filter(({ status }) => status !== 'cancelled')
    .map(({ start }) => toWallClock(start, timeZone))
    .filter(({ date }) => date <= today)
    .at(-1);
  if (!latest) {
    return [];
  }
  const daysSinceWeekday = countDaysBetween(latest.date, today) % DAYS_PER_WEEK;
  return FOLLOW_UP_WEEK_COUNTS.map(weekCount => ({
    date: addDays(today, weekCount * DAYS_PER_WEEK - daysSinceWeekday),
    time: latest.time,
  }));
}

/** The type of a patient's next booking. A cancelled or no-show appointment is not a visit. */
export function suggestAppointmentType(
  appointments: readonly Appointment[],
  consultations: readonly Consultation[],
): AppointmentType {
  return appointments.some(isBlocking) || consultations.length > 0 ? 'return' : 'first';
}
