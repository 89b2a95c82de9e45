import { listAppointmentKeys } from '../sync/appointmentWrites';
import { APPOINTMENTS_BY_MONTH } from '../sync/collections';
import type { Appointment, CalendarDate } from '../types/records';
import { useCollection } from './useRecords';

/** Whole months of appointments, in no order, including all that touch the given dates. */
export function useAppointments(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Appointment[] | undefined {
  return useCollection(APPOINTMENTS_BY_MONTH, listAppointmentKeys(firstDate, lastDate));
}
