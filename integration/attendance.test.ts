import { DEMO_TIME_ZONE } from '../dev/seed/apiSession';
import { toWallClock } from '../src/helpers/calendar';
import {
  hasLostSlot,
  saveAppointment,
  type AppointmentFields,
} from '../src/sync/appointmentWrites';
import { discardMutation } from '../src/sync/queueRules';
import type { Appointment, Payment } from '../src/types/records';
import { registerBackend } from './support/backend';
import { createBackup } from './support/backup';
import { createPractice } from './support/practice';
import type { TestPhone } from './support/testPhone';

const getBackend = registerBackend();
const DAY = { today: toWallClock(Date.now(), DEMO_TIME_ZONE).date, timeZone: DEMO_TIME_ZONE };
const BOOKING = {
  start: '2027-01-11T13:00:00.000Z',
  durationMin: 60,
  type: 'return',
  price: 200,
  status: 'scheduled',
} as const;
const LATER_START = '2027-01-11T17:00:00.000Z';

/** A practice whose two phones both hold one scheduled appointment. */
async function setUpPractice() {
  const practice = await createPractice(getBackend().apiUrl);
  const { server, first, second, patient } = practice;
  const appointment = await server.saveRecord('appointments', {
    ...BOOKING,
    patientId: patient.id,
  });
  await Promise.all([first.synchronize(), second.synchronize()]);

  async function editAppointment(
    phone: TestPhone,
    changes: Partial<AppointmentFields>,
    id = appointment.id,
  ) {
    const appointments = await phone.readRecords('appointments', patient.id);
    const original = appointments.find(record => record.id === id) as Appointment;
    return saveAppointment(phone.sync, original, { ...original, ...changes }, DAY);
  }

  const bookAppointment = (phone: TestPhone, fields: Partial<AppointmentFields>) =>
    saveAppointment(phone.sync, null, { ...BOOKING, patientId: patient.id, ...fields }, DAY);

  const readPayments = (phone: TestPhone) => phone.readRecords('payments', patient.id);
  const readPayment = async (phone: TestPhone) => (await readPayments(phone))[0] as Payment;
  const listServerPayments = () => practice.listOnServer<Payment>('payments');

  return {
    ...practice,
    appointment,
    editAppointment,
    bookAppointment,
    readPayments,
    readPayment,
    listServerPayments,
  };
}

test('the payment shown offline is the one that the server creates', async () => {
  const { first, editAppointment, readPayment, listServerPayments } = await setUpPractice();
  await editAppointment(first, { status: 'attended' });
  const { id, dueDate } = await readPayment(first);
  await first.synchronize();
  expect(await listServerPayments()).toMatchObject([{ id, dueDate, amount: 200 }]);
});

test('attendance on two offline phones yields one payment', async () => {
  const { first, second, editAppointment, listServerPayments } = await setUpPractice();
  await editAppointment(first, { status: 'attended' });
  await editAppointment(second, { status: 'attended' });
  await Promise.all([first.synchronize(), second.synchronize()]);
  expect(await listServerPayments()).toHaveLength(1);
  expect([first.queue, second.queue]).toEqual([[], []]);
});

test("a payment marked paid offline survives the other phone's attendance", async () => {
  const { first, second, editAppointment, readPayment, listServerPayments } = await setUpPractice();
  await editAppointment(first, { status: 'attended' });
  await editAppointment(second, { status: 'attended' });
  await first.sync.updateRecord('payments', await readPayment(first), { paidDate: DAY.today });
  await first.synchronize();
  await second.synchronize();
  expect(await listServerPayments()).toMatchObject([{ status: 'paid' }]);
});

test('a payment that the server declined is not duplicated by the phone', async () => {
  const { server, first, patient, appointment, editAppointment, readPayments } =
    await setUpPractice();
  const linked = await server.saveRecord('payments', {
    patientId: patient.id,
    appointmentId: appointment.id,
    amount: 150,
    dueDate: DAY.today,
  });
  await editAppointment(first, { status: 'attended' });
  await first.synchronize();
  expect(await readPayments(first)).toMatchObject([{ id: linked.id }]);
  expect(first.queue).toEqual([]);
});

test.each([
  ['offline', false],
  ['online', true],
])('attending again after deleting the payment %s creates a new one', async (_name, isOnline) => {
  const { first, editAppointment, readPayment, listServerPayments } = await setUpPractice();
  await editAppointment(first, { status: 'attended' });
  await editAppointment(first, { status: 'scheduled' });
  await first.sync.deleteRecord('payments', await readPayment(first));
  if (isOnline) {
    await first.synchronize();
  }
  await editAppointment(first, { status: 'attended' });
  const { id } = await readPayment(first);
  await first.synchronize();
  expect(await listServerPayments()).toMatchObject([{ id }]);
  expect(first.queue).toEqual([]);
});

test('an overlap with a known appointment is refused on the phone', async () => {
  const { first, bookAppointment } = await setUpPractice();
  expect(await bookAppointment(first, { start: '2027-01-11T13:30:00.000Z' })).toBe('slotTaken');
  expect(first.queue).toEqual([]);
});

test('a booking that lost its slot is saved with its payment at a new time', async () => {
  const practice = await setUpPractice();
  const { first, second, bookAppointment, editAppointment, listServerPayments } = practice;
  await bookAppointment(first, { start: LATER_START });
  await bookAppointment(second, { start: LATER_START, price: 320, status: 'attended' });
  await first.synchronize();
  await second.synchronize();
  const lostId = second.queue[0]?.record.id;
  expect(hasLostSlot(second.queue, lostId)).toBe(true);

  await editAppointment(second, { start: '2027-01-11T19:00:00.000Z' }, lostId);
  await second.synchronize();
  expect(await listServerPayments()).toMatchObject([{ appointmentId: lostId, amount: 320 }]);
  expect(second.queue).toEqual([]);
});

test('discarding a conflicting attendance leaves no payment', async () => {
  const { first, second, editAppointment, listServerPayments } = await setUpPractice();
  await editAppointment(first, { status: 'cancelled' });
  await editAppointment(second, { status: 'attended' });
  await first.synchronize();
  await second.synchronize();
  await second.sync.editQueue(queue => discardMutation(queue, queue[0].id));
  await second.synchronize();
  expect([await listServerPayments(), second.queue]).toEqual([[], []]);
});

describe('sending changes again to a restored server', () => {
  async function setUpBackup() {
    const practice = await setUpPractice();
    const restoreBackup = await createBackup(getBackend());
    async function restoreAndResend() {
      await practice.first.synchronize();
      await restoreBackup();
      await practice.first.synchronize();
      await practice.first.retryQueue();
    }
    return { ...practice, restoreAndResend };
  }

  test('keeps one automatic payment, still paid', async () => {
    const { first, editAppointment, readPayment, listServerPayments, restoreAndResend } =
      await setUpBackup();
    await editAppointment(first, { status: 'attended' });
    await first.sync.updateRecord('payments', await readPayment(first), { paidDate: DAY.today });
    await restoreAndResend();
    expect(await listServerPayments()).toMatchObject([{ amount: 200, status: 'paid' }]);
  });

  test('does not bill a prepaid appointment twice', async () => {
    const { server, first, appointment, editAppointment, listServerPayments, restoreAndResend } =
      await setUpBackup();
    await server.saveRecord('payments', {
      patientId: appointment.patientId,
      appointmentId: appointment.id,
      amount: 150,
      dueDate: DAY.today,
      paidDate: DAY.today,
    });
    await editAppointment(first, { status: 'attended' });
    await restoreAndResend();
    expect(await listServerPayments()).toMatchObject([{ amount: 150, status: 'paid' }]);
  });

  test('does not bring back a deleted automatic payment', async () => {
    const { first, editAppointment, readPayment, listServerPayments, restoreAndResend } =
      await setUpBackup();
    await editAppointment(first, { status: 'attended' });
    await first.sync.deleteRecord('payments', await readPayment(first));
    await restoreAndResend();
    expect(await listServerPayments()).toEqual([]);
  });

  test('books the slot of a deleted appointment', async () => {
    const { first, appointment, bookAppointment, listOnServer, restoreAndResend } =
      await setUpBackup();
    await first.sync.deleteRecord('appointments', appointment);
    await bookAppointment(first, { price: 320 });
    await restoreAndResend();
    expect(await listOnServer('appointments')).toMatchObject([{ price: 320 }]);
  });
});
