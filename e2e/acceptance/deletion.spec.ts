import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const ANGELA = { name: 'Ângela Sá', birthDate: '1990-03-15', sex: 'F', heightCm: 170 } as const;

async function openPatientForm(phone: Phone) {
  await phone.openPatient(ANGELA.name);
  await phone.tap('Edit patient');
}

async function confirmPatientDeletion(phone: Phone, typedName: string) {
  await phone.tapRow('Delete patient');
  await phone.fillFields({ 'Type the patient’s name to confirm': typedName });
  await phone.tap('Delete permanently');
}

test('a patient deleted offline leaves the server once online', async ({ phone, account }) => {
  await account.saveRecord('patients', ANGELA);
  await phone.launch(account);
  await openPatientForm(phone);
  await phone.setControl('connection', 'offline');
  await confirmPatientDeletion(phone, ' angela  SA ');
  await phone.expectText('No patients yet');
  await phone.setControl('connection', 'online');
  await expect.poll(() => account.sendRequest({ url: '/patients' })).toMatchObject({ items: [] });
});

test('deleting a patient does not ask about the edits in their form', async ({
  phone,
  account,
}) => {
  await account.saveRecord('patients', ANGELA);
  await phone.launch(account);
  await openPatientForm(phone);
  await phone.fillFields({ Goal: 'Run a marathon' });
  await confirmPatientDeletion(phone, ANGELA.name);
  await phone.expectText('No patients yet');
  await phone.expectNoText('Discard your changes?');
});

test('a partial name does not delete the patient', async ({ phone, account }) => {
  await account.saveRecord('patients', ANGELA);
  await phone.launch(account);
  await openPatientForm(phone);
  await confirmPatientDeletion(phone, 'Ângela');
  await phone.expectText('Type the full name: Ângela Sá');
  expect(await account.sendRequest({ url: '/patients' })).toMatchObject({ items: [ANGELA] });
});
