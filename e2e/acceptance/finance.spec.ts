import type { ApiSession } from '../../dev/seed/apiSession';
import type { Payment } from '../../src/types/records';
import { expect, test } from '../support/fixtures';
import {
  createAppointment,
  createPatient,
  getDate,
  updateProfile,
} from '../support/practiceRecords';

async function createPayment(account: ApiSession, overrides: Partial<Payment> = {}) {
  const { id: patientId } = await createPatient(account);
  await account.saveRecord('payments', {
    patientId,
    amount: 200,
    dueDate: getDate(),
    ...overrides,
  });
}

const pollPayments = (account: ApiSession) =>
  expect.poll(() => account.sendRequest({ url: '/payments' }));

test('check 11: a payment due yesterday shows Overdue on open', async ({ phone, account }) => {
  await createPayment(account, { dueDate: getDate(-1) });
  await phone.launch(account);
  await expect(phone.getButton(/^Ana Ribeiro .* Overdue$/)).toBeVisible();
});

test('two taps mark a payment paid today', async ({ phone, account }) => {
  await createPayment(account);
  await phone.launch(account);
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Mark paid: Cash');
  await pollPayments(account).toMatchObject({ items: [{ paidDate: getDate(), method: 'cash' }] });
});

test('Undo makes a payment pending again', async ({ phone, account }) => {
  await createPayment(account);
  await phone.launch(account);
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Mark paid: Cash');
  await phone.tap('Undo');
  await phone.expectText('Mark paid today');
  await pollPayments(account).toMatchObject({ items: [{ paidDate: null, method: null }] });
});

test('the form saves a paid payment linked to an appointment', async ({ phone, account }) => {
  const appointment = await createAppointment(account, (await createPatient(account)).id);
  await phone.launch(account);
  await phone.openPatient('Ana Ribeiro');
  await phone.openTab('Payments');
  await phone.tap('Add payment');
  await phone.fillFields({ Amount: '150,50' });
  await phone.tapRow('Linked appointment, ');
  await phone.tapRow('Today, 10:00');
  await phone.chooseRadio('Paid');
  await phone.tap('Save payment');
  await pollPayments(account).toMatchObject({
    items: [{ amount: 150.5, appointmentId: appointment.id, paidDate: getDate() }],
  });
});

test('the Pix code carries the key and the amount', async ({ phone, account }) => {
  await updateProfile(account, { pixKey: 'marina@example.com', pixCity: 'São Paulo' });
  await createPayment(account);
  await phone.launch(account);
  await phone.tapRow('Ana Ribeiro');
  await phone.tap('Copy Pix code');
  expect((await phone.takeSharedItem()).content).toMatch(/marina@example\.com.*5406200\.00/);
});

test('a practice in another currency is offered no Pix code', async ({ phone, account }) => {
  await updateProfile(account, { currency: 'EUR', pixKey: 'marina@example.com', pixCity: 'Porto' });
  await createPayment(account);
  await phone.launch(account);
  await phone.tapRow('Ana Ribeiro');
  await phone.expectText('Mark paid today');
  await phone.expectNoText('Charge by Pix');
});

test('the month exports as CSV', async ({ phone, account }) => {
  await createPayment(account);
  await phone.launch(account);
  await phone.openTab('Finance');
  await phone.tap('Export month as CSV');
  expect(await phone.takeSharedItem()).toMatchObject({
    fileName: `payments-${getDate().slice(0, 7)}.csv`,
    content: expect.stringContaining(`Ana Ribeiro,200.00,${getDate()},,,Pending`),
  });
});
