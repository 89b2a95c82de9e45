/** Saving an appointment, with the overlap check and the payment that attendance creates. */
import { findOverlappingAppointment, isBlocking } from '../domain/appointments';
import { buildAutomaticPayment, getAutomaticPaymentId, type PracticeDay } from '../domain/payments';
import { listMonths } from '../domain/periods';
import { addDays } from '../helpers/calendar';
import type { Appointment, CalendarDate } from '../types/records';
import { APPOINTMENTS_BY_MONTH, getPrimaryCollection } from './collections';
import {
  buildCreation,
  buildRecord,
  buildUpdate,
  listChangedFields,
  marksAttended,
  type Mutation,
} from './mutations';
import type { Queue } from './queueRules';
import type { SyncClient } from './syncClient';

/** Covers any time zone's offset from UTC plus the longest duration. */
const MARGIN_DAY_COUNT = 2;

export type AppointmentFields = Pick<
  Appointment,
  'patientId' | 'start' | 'durationMin' | 'type' | 'price' | 'status'
>;

export type SaveResult = 'saved' | 'slotTaken';

/** The keys of `APPOINTMENTS_BY_MONTH` that hold every appointment touching these dates. */
export function listAppointmentKeys(firstDate: CalendarDate, lastDate: CalendarDate): string[] {
  return listMonths(addDays(firstDate, -MARGIN_DAY_COUNT), addDays(lastDate, MARGIN_DAY_COUNT));
}

/** Whether the server refused this appointment because another phone booked its time first. */
export function hasLostSlot(queue: Queue, appointmentId: string | undefined): boolean {
  return queue.some(
    ({ record, failure }) => record.id === appointmentId && failure?.code === 'slot_taken',
  );
}

/** The appointments that `ownId` must not overlap. A refused booking holds no slot. */
export function listOtherBookings(
  appointments: readonly Appointment[],
  queue: Queue,
  ownId: string | undefined,
): Appointment[] {
  return appointments.filter(({ id }) => id !== ownId && !hasLostSlot(queue, id));
}

async function isSlotTaken(sync: SyncClient, appointment: Appointment): Promise<boolean> {
  const date = appointment.start.slice(0, 10);
  const nearby = await sync.state.loadEntries(
    APPOINTMENTS_BY_MONTH,
    listAppointmentKeys(date, date),
  );
  const others = listOtherBookings(nearby, sync.state.getQueue(), appointment.id);
  return findOverlappingAppointment(others, appointment) !== undefined;
}

/**
 * Shows the server's automatic payment at once, under the id that the server will give it. The
 * mutation has no changes, so only the server decides whether the payment exists.
 */
async function buildPaymentMutations(
  sync: SyncClient,
  appointment: Appointment,
  day: PracticeDay,
): Promise<Mutation[]> {
  const { id, patientId } = appointment;
  const payments = await sync.state.loadEntries(getPrimaryCollection('payments'), [patientId]);
  const fields = buildAutomaticPayment(appointment, payments, day);
  if (!fields) {
    return [];
  }
  const unsentCount = sync.state
    .getQueue()
    .filter(mutation => mutation.record.id === id && marksAttended(mutation)).length;
  const paymentId = getAutomaticPaymentId(id, appointment.attendanceCount + unsentCount + 1);
  return [buildUpdate('payments', buildRecord<'payments'>(fields, paymentId), {})];
}

/** `original` is the appointment as it was opened, or null for a new one. */
export async function saveAppointment(
  sync: SyncClient,
  original: Appointment | null,
  fields: AppointmentFields,
  day: PracticeDay,
): Promise<SaveResult> {
  const mutation = original
    ? buildUpdate('appointments', original, fields)
    : buildCreation('appointments', buildRecord<'appointments'>({ ...fields, attendanceCount: 0 }));
  const appointment = mutation.record as Appointment;
  if (isBlocking(appointment) && (await isSlotTaken(sync, appointment))) {
    return 'slotTaken';
  }
  // A refused booking is sent again even when unchanged, since its slot is free by now.
  const isRetry = hasLostSlot(sync.state.getQueue(), appointment.id);
  if (isRetry || listChangedFields(mutation).length > 0) {
    const paymentMutations = marksAttended(mutation)
      ? await buildPaymentMutations(sync, appointment, day)
      : [];
    await sync.enqueueMutations([mutation, ...paymentMutations]);
  }
  return 'saved';
}
