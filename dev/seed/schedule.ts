import { toInstant } from '../../src/helpers/calendar';
import { DEMO_TIME_ZONE } from './apiSession';
import type { DemoPractice } from './index';

export async function seedSchedule({ api, patients, getDate }: DemoPractice): Promise<void> {
  const { ana, bruno, clara, diego, elisa, felipe, maria } = patients;
  // Patient, day offset, time, minutes, type, price, status, and for an attended visit its method.
  const rows = [
    [ana, -35, '10:00', 60, 'return', 200, 'attended', 'pix'],
    [diego, -28, '14:00', 60, 'return', 200, 'attended', 'cash'],
    [maria, -20, '09:00', 90, 'first', 250, 'attended', 'transfer'],
    [ana, -7, '10:00', 60, 'return', 200, 'attended', 'pix'],
    [felipe, -6, '17:00', 60, 'first', 250, 'attended', 'card'],
    [elisa, -5, '11:00', 60, 'return', 200, 'attended', null],
    [clara, -2, '15:00', 45, 'online', 200, 'noShow', null],
    [bruno, 0, '08:30', 60, 'first', 250, 'attended', null],
    [ana, 0, '10:00', 60, 'return', 200, 'scheduled', null],
    [clara, 0, '11:30', 45, 'online', 200, 'scheduled', null],
    [diego, 0, '14:00', 60, 'return', 200, 'scheduled', null],
    [felipe, 1, '09:00', 60, 'return', 200, 'scheduled', null],
    [maria, 2, '10:30', 60, 'return', 200, 'scheduled', null],
    [elisa, 3, '16:00', 45, 'online', 200, 'scheduled', null],
    [ana, 28, '10:00', 60, 'return', 200, 'scheduled', null],
  ] as const;
  for (const [
    { id: patientId },
    dayOffset,
    time,
    durationMin,
    type,
    price,
    status,
    method,
  ] of rows) {
    const date = getDate(dayOffset);
    const fields = {
      patientId,
      start: toInstant({ date, time }, DEMO_TIME_ZONE),
      durationMin,
      type,
      price,
    };
    const { id: appointmentId } = await api.saveRecord('appointments', fields);
    // The payment comes first, so that attendance creates none that is due today.
    if (status === 'attended') {
      await api.saveRecord('payments', {
        patientId,
        appointmentId,
        amount: price,
        dueDate: date,
        paidDate: method && date,
        method,
      });
    }
    await api.saveRecord('appointments', { ...fields, status }, appointmentId);
  }
  await api.saveRecord('payments', { patientId: diego.id, amount: 200, dueDate: getDate(3) });
  await api.saveRecord('payments', { patientId: clara.id, amount: 200, dueDate: getDate(9) });
}
