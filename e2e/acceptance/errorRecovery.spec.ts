import type { ApiSession } from '../../dev/seed/apiSession';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { signInToRecreatedAccount } from '../support/security';
import { damageStoredValue, hasStorageKey } from '../support/storage';

const ANA = { name: 'Ana Ribeiro', birthDate: '1990-03-15', sex: 'F', heightCm: 170 } as const;

async function launchAndListPatients(phone: Phone, account: ApiSession) {
  await account.saveRecord('patients', ANA);
  await phone.launch(account);
  await phone.openTab('Patients');
  await phone.expectText(ANA.name);
}

async function launchOfflineWithDamagedQueue(phone: Phone, account: ApiSession) {
  await launchAndListPatients(phone, account);
  await phone.setControl('connection', 'offline');
  await damageStoredValue(phone, account, 'queue');
  await phone.restart();
}

test('Retry recovers from a screen that could not load', async ({ phone, account }) => {
  await launchAndListPatients(phone, account);
  await phone.setControl('storage', 'unreadable');
  await phone.tapRow(ANA.name);
  await phone.expectText('Something went wrong');

  await phone.setControl('storage', 'working');
  await phone.tap('Retry');

  await phone.openTab('Patients');
  await phone.expectText(ANA.name);
});

test('repairing a damaged queue opens the stored records offline', async ({ phone, account }) => {
  await launchOfflineWithDamagedQueue(phone, account);
  await phone.tap('Check and repair');
  await phone.tap('Discard and open');
  await phone.openTab('Patients');
  await phone.expectText(ANA.name);
});

test('a cancelled repair discards nothing', async ({ phone, account }) => {
  await launchOfflineWithDamagedQueue(phone, account);
  await phone.tap('Check and repair');
  await phone.tap('Cancel');
  await phone.restart();
  await phone.expectText('Your data did not open');
});

test('the data of an account that no longer exists is erased on request', async ({
  phone,
  account,
}) => {
  await signInToRecreatedAccount(phone, account);
  await phone.tap('Erase');
  await phone.expectText('Earlier data erased');
  expect(await hasStorageKey(phone, account)).toBe(false);
});

test('the data of an account that no longer exists can be kept', async ({ phone, account }) => {
  await signInToRecreatedAccount(phone, account);
  await phone.tap('Keep it');
  await phone.openTab('Patients');
  expect(await hasStorageKey(phone, account)).toBe(true);
});
