import { MILLISECONDS_PER_MINUTE, toWallClock } from '../helpers/calendar';
import { compareText } from '../helpers/text';
import type { Appointment, CalendarDate, Consultation, Instant } from '../types/records';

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

/** The type of a patient's next booking. A cancelled or no-show appointment is not a visit. */
export function suggestAppointmentType(
  appointments: readonly Appointment[],
  consultations: readonly Consultation[],
): AppointmentType {
  return appointments.some(isBlocking) || consultations.length > 0 ? 'return' : 'first';
}
