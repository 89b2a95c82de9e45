import type { ApiSession } from '../../dev/seed/apiSession';
import type { Appointment } from '../../src/types/records';
import { keepOpenUntil, suspendUntil } from '../support/clock';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  createAppointment,
  createPatient,
  getDate,
  getInstant,
  updateProfile,
} from '../support/practiceRecords';

async function listStarts(account: ApiSession): Promise<string[]> {
  const { items } = await account.sendRequest<{ items: Appointment[] }>({ url: '/appointments' });
  return items.map(appointment => appointment.start).sort();
}

async function openBookingForm(phone: Phone, time: string, patientName: string) {
  await phone.openTab('Schedule');
  await phone.tap(`Book Today, ${time}`);
  await phone.tapRow('Patient, ');
  await phone.tapRow(patientName);
  await expect(phone.getButton(`Patient, ${patientName}`)).toBeVisible();
}

test('check 9: booking 10:30 during 10:00 to 11:00 is refused', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id);
  await createPatient(account, 'Bruno Lima');
  await phone.launch(account);
  await openBookingForm(phone, '11:00', 'Bruno Lima');
  await phone.pickDateOrTime('Start', '10:30');
  await phone.expectText('Time slot taken');
  await phone.tap('Save appointment');
  await phone.expectText('Choose another time');
  expect(await listStarts(account)).toEqual([getInstant('10:00')]);
});

test('check 10: attendance at price 200 creates a pending payment', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id, { price: 200 });
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Mark attended');
  await phone.expectText('Marked attended');
  await phone.openTab('Finance');
  await expect(phone.getButton(/^Ana Ribeiro Due today R\$200\.00 Pending/)).toBeVisible();
  await expect
    .poll(() => account.sendRequest({ url: '/payments' }))
    .toMatchObject({ items: [{ amount: 200, status: 'pending' }] });
});

test('marking attended offers to open the new payment', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id);
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Mark attended');
  await phone.tap('Open payment');
  await phone.expectText('Mark paid today');
});

test('the form says that a free appointment adds no payment', async ({ phone, account }) => {
  await createPatient(account);
  await phone.launch(account);
  await openBookingForm(phone, '10:00', 'Ana Ribeiro');
  await phone.fillFields({ Price: '0' });
  await phone.expectText('At a price of 0, marking it attended adds no payment.');
});

test('the form says that a new price leaves the existing payment', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id, { status: 'attended' });
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Edit or reschedule');
  await phone.expectText(/^It already has a payment/);
});

test('a tapped slot books its time with the default price and duration', async ({
  phone,
  account,
}) => {
  await updateProfile(account, { defaultPrice: 180, defaultDurationMin: 45 });
  await createPatient(account);
  await phone.launch(account);
  await openBookingForm(phone, '09:30', 'Ana Ribeiro');
  await phone.tap('Save appointment');
  await expect
    .poll(() => account.sendRequest({ url: '/appointments' }))
    .toMatchObject({ items: [{ start: getInstant('09:30'), price: 180, durationMin: 45 }] });
});

test('a booking that loses to another phone asks for a new time', async ({ phone, account }) => {
  const ana = await createPatient(account);
  await createPatient(account, 'Bruno Lima');
  await phone.launch(account);
  await openBookingForm(phone, '10:00', 'Bruno Lima');
  await phone.setControl('connection', 'offline');
  await phone.tap('Save appointment');
  await phone.expectText(/^Appointment saved/);
  await createAppointment(account, ana.id);
  await phone.setControl('connection', 'online');
  await phone.expectText(/Not synced/);

  await phone.tapRow('Bruno Lima');
  await phone.tap('Choose another time');
  await phone.tap('Next free time: 11:00');
  await phone.tap('Save appointment');
  await expect.poll(() => listStarts(account)).toEqual([getInstant('10:00'), getInstant('11:00')]);
});

test('undoing attendance offers to delete the unpaid payment', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id, { status: 'attended' });
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Undo attended');
  await phone.tap('Delete payment');
  await expect.poll(() => account.sendRequest({ url: '/payments' })).toMatchObject({ items: [] });
});

test('a deleted appointment leaves the schedule despite unsaved edits', async ({
  phone,
  account,
}) => {
  await createAppointment(account, (await createPatient(account)).id);
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Edit or reschedule');
  await phone.fillFields({ Price: '1' });
  await phone.tap('Delete appointment');
  await phone.tap('Delete');
  await phone.expectText('Nothing booked. Tap a time.');
});

test('a swipe shows the next day, and Today returns', async ({ phone, account }) => {
  const { id } = await createPatient(account);
  await createAppointment(account, id, { start: getInstant('10:00', 1) });
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.expectText('Nothing booked. Tap a time.');
  await phone.page.mouse.move(340, 450);
  await phone.page.mouse.down();
  await phone.page.mouse.move(140, 450, { steps: 8 });
  await phone.page.mouse.up();
  await phone.expectText('10:00–11:00 · Return');
  await phone.tap('Today');
  await phone.expectText('Nothing booked. Tap a time.');
});

test('an app left open past midnight moves to the new day', async ({ phone, account }) => {
  const { id: patientId } = await createPatient(account);
  await createAppointment(account, patientId, { start: getInstant('10:00', 1) });
  await account.saveRecord('payments', { patientId, amount: 200, dueDate: getDate() });
  await phone.page.clock.install({ time: getInstant('23:50') });
  await phone.launch(account);
  await phone.expectText('Pending');
  await phone.openTab('Schedule');
  await phone.expectText('Nothing booked. Tap a time.');

  await keepOpenUntil(phone, getInstant('00:05', 1));
  await phone.expectText('10:00–11:00 · Return');
  await phone.openTab('Home');
  await phone.expectText('Overdue');
});

test('a chosen day that has passed gives way to today', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id, {
    start: getInstant('10:00', 2),
  });
  await phone.page.clock.install({ time: getInstant('18:00') });
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.pickDateOrTime('Go to date', getDate(1));
  await phone.getButton('Book Tomorrow, 10:00').waitFor();
  await suspendUntil(phone, getInstant('08:00', 2));
  await phone.expectText('10:00–11:00 · Return');
});

for (const [date, offset] of [
  ['2026-03-08', '-04:00'],
  ['2025-11-02', '-05:00'],
]) {
  test(`a slot on the daylight-saving day ${date} books and shows its wall time`, async ({
    phone,
    account,
  }) => {
    await updateProfile(account, { timeZone: 'America/New_York' });
    await createPatient(account);
    await phone.page.clock.install({ time: `${date}T08:00${offset}` });
    await phone.launch(account);
    await openBookingForm(phone, '10:00', 'Ana Ribeiro');
    await phone.tap('Save appointment');
    await expect
      .poll(() => listStarts(account))
      .toEqual([new Date(`${date}T10:00${offset}`).toISOString()]);
    const block = await phone.getButton(/^Ana Ribeiro · 10:00–11:00/).boundingBox();
    const slot = await phone.getButton('Book Today, 10:00').boundingBox();
    expect(Math.abs(Number(block?.y) - Number(slot?.y))).toBeLessThan(2);
  });
}

test('Undo reinstates a cancelled appointment', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id);
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Cancel appointment');
  await phone.tap('Undo');
  await phone.expectText('Appointment is scheduled again');
  await expect(phone.getButton(/^Ana Ribeiro .* Scheduled/)).toBeVisible();
});

test('a no-show is booked again for the same time a week later', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id, { status: 'noShow' });
  await phone.launch(account);
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Book another appointment');
  await phone.page
    .getByRole('radiogroup', { name: /same weekday/ })
    .getByRole('radio')
    .first()
    .click();
  await phone.tap('Save appointment');
  await expect
    .poll(() => listStarts(account))
    .toEqual([getInstant('10:00'), getInstant('10:00', 7)]);
});

test('a reminder opens WhatsApp with the time', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id);
  await phone.page.clock.install({ time: getInstant('08:00') });
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Send reminder');
  const { content } = await phone.takeSharedItem();
  expect(decodeURIComponent(content)).toMatch(/^whatsapp:.*5511900000001&text=Hi Ana!.* at 10:00/);
});
