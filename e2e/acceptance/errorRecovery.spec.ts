import { test } from '../support/fixtures';

const ANA = { name: 'Ana Ribeiro', birthDate: '1990-03-15', sex: 'F', heightCm: 170 } as const;

test('Retry recovers from a screen that could not load', async ({ phone, account }) => {
  await account.saveRecord('patients', ANA);
  await phone.launch(account);
  await phone.openTab('Patients');
  await phone.expectText(ANA.name);
  await phone.setControl('storage', 'unreadable');
  await phone.tapRow(ANA.name);
  await phone.expectText('Something went wrong');

  await phone.setControl('storage', 'working');
  await phone.tap('Retry');

  await phone.openTab('Patients');
  await phone.expectText(ANA.name);
});
