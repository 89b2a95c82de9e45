import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const ANA = { name: 'Ângela Ribeiro', birthDate: '1990-03-15', sex: 'F', heightCm: 170 } as const;

test('a patient saved offline survives a restart and then reaches the server', async ({
  phone,
  account,
}) => {
  await phone.launch(account, { connection: 'offline' });
  await phone.openTab('Patients');
  await phone.tap('Add');
  await phone.fillFields({ Name: 'Ana Ribeiro', Height: '170,5' });
  await phone.pickDateOrTime('Birth date', '1990-03-15');
  await phone.chooseRadio('Female');
  await phone.getButton('Save patient').dblclick();
  await phone.expectText('Patient saved');

  await phone.restart();
  await phone.openTab('Patients');
  await phone.expectText('Offline — changes will sync');
  await phone.expectText('Waiting to sync');
  await phone.setControl('connection', 'online');

  await expect
    .poll(() => account.sendRequest({ url: '/patients' }))
    .toMatchObject({ items: [{ name: 'Ana Ribeiro', birthDate: '1990-03-15', heightCm: 170.5 }] });
});

test('a patient created on another phone appears without a reload', async ({ phone, account }) => {
  await phone.launch(account);
  await phone.openTab('Patients');
  await phone.expectText('No patients yet');
  await account.saveRecord('patients', ANA);
  await phone.expectText(ANA.name);
});

test('search ignores case, accents and word order', async ({ phone, account }) => {
  await account.saveRecord('patients', ANA);
  await account.saveRecord('patients', { ...ANA, name: 'Bruno Lima' });
  await phone.launch(account);
  await phone.openTab('Patients');
  await phone.expectText('Bruno Lima');
  await phone.fillFields({ 'Search by name': 'RIBEIRO angela' });
  await phone.expectNoText('Bruno Lima');
  await phone.expectText(ANA.name);
});

test('an archived patient moves to the Archived filter', async ({ phone, account }) => {
  await account.saveRecord('patients', ANA);
  await phone.launch(account);
  await phone.openPatient(ANA.name);
  await phone.tap('Edit patient');
  await phone.tapRow('Archive patient');
  await phone.expectText('Patient archived');
  await phone.restart();
  await phone.openTab('Patients');
  await phone.expectText('No active patients');
  await phone.openTab('Archived');
  await phone.expectText(ANA.name);
});

test('a search of the active patients leads to an archived match', async ({ phone, account }) => {
  await account.saveRecord('patients', { ...ANA, archived: true });
  await phone.launch(account);
  await phone.openTab('Patients');
  await phone.fillFields({ 'Search by name': 'angela' });
  await phone.expectText('1 match in Archived');
  await phone.tap('Show');
  await phone.expectText(ANA.name);
});

test('an archived patient is restored from the overview', async ({ phone, account }) => {
  await account.saveRecord('patients', { ...ANA, archived: true });
  await phone.launch(account);
  await phone.openTab('Patients');
  await phone.openTab('Archived');
  await phone.tapRow(ANA.name);
  await phone.tapRow('Archived.');
  await expect
    .poll(() => account.sendRequest({ url: '/patients' }))
    .toMatchObject({ items: [{ archived: false }] });
});

/** Starts in the open patient picker. */
async function createPatientFromPicker(phone: Phone, name: string) {
  await phone.fillFields({ 'Search by name': name });
  await phone.tap('New patient');
  await phone.fillFields({ Height: '170' });
  await phone.pickDateOrTime('Birth date', ANA.birthDate);
  await phone.chooseRadio('Female');
  await phone.tap('Save patient');
}

test('a patient created from the picker is chosen in the form, which keeps its input', async ({
  phone,
  account,
}) => {
  await account.saveRecord('patients', ANA);
  await phone.launch(account);
  await phone.tap(phone.t('tabs.create'));
  await phone.tap('Appointment');
  await phone.fillFields({ Price: '175' });
  await phone.tapRow('Patient, ');
  await createPatientFromPicker(phone, 'Clara Nunes');
  await expect(phone.getButton('Patient, Clara Nunes')).toBeVisible();
  await expect(phone.getField('Price')).toHaveValue('175');
});

test('the picker says when the name searched for is archived', async ({ phone, account }) => {
  await account.saveRecord('patients', { ...ANA, archived: true });
  await phone.launch(account);
  await phone.tap(phone.t('tabs.create'));
  await phone.tap('Assessment');
  await phone.fillFields({ 'Search by name': 'angela' });
  await phone.expectText('1 match in Archived.');
});

test('a height out of range is explained and kept', async ({ phone, account }) => {
  await phone.launch(account);
  await phone.openTab('Patients');
  await phone.tap('Add');
  await phone.fillFields({ Height: '1,70' });
  await phone.tap('Save patient');
  await phone.expectText('Enter 40 to 250 cm');
  await expect(phone.getField('Height')).toHaveValue('1,70');
});

test('the form stays open with its input when storage is full', async ({ phone, account }) => {
  await account.saveRecord('patients', ANA);
  await phone.launch(account);
  await phone.openPatient(ANA.name);
  await phone.tap('Edit patient');
  await phone.fillFields({ Goal: 'Run a marathon' });
  await phone.setControl('storage', 'full');
  await phone.tap('Save patient');
  await phone.expectText(/Check its free space/);
  await expect(phone.getField('Goal')).toHaveValue('Run a marathon');
});
