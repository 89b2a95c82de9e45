import { startStalledExport } from '../support/exports';
import { expect, PASSWORD, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { signIn } from '../support/security';

const ANA = { name: 'Ana Ribeiro', birthDate: '1990-03-15', sex: 'F', heightCm: 170 } as const;
const NEW_PASSWORD = 'a brand new password';

async function changePassword(phone: Phone, currentPassword: string) {
  await phone.tap('Settings');
  await phone.tapRow('Change password');
  await phone.fillFields({ 'Current password': currentPassword, 'New password': NEW_PASSWORD });
  await phone.tap('Save password');
}

async function deleteAccount(phone: Phone, password: string) {
  await phone.tapRow('Delete account');
  await phone.fillFields({ 'Enter your password to confirm': password });
  await phone.tap('Delete my account');
  await phone.tap('Delete permanently');
}

test('a changed password signs the other phone out', async ({ phone, createPhone, account }) => {
  const otherPhone = await createPhone();
  await otherPhone.launch();
  await signIn(otherPhone, account.credentials.user.email);
  await otherPhone.expectText('Marina Costa');
  await phone.launch(account);
  await changePassword(phone, PASSWORD);
  await phone.expectText('Password changed');
  await otherPhone.restart();
  await otherPhone.expectText(/You were signed out/);
});

test('a changed password unlocks the app', async ({ phone, account }) => {
  await phone.launch(account);
  await changePassword(phone, PASSWORD);
  await phone.expectText('Password changed');
  await phone.setControl('screenLock', 'none');
  await phone.restart();
  await phone.fillFields({ Password: NEW_PASSWORD });
  await phone.tap('Unlock');
  await phone.expectText('Marina Costa');
});

test('a wrong current password is explained and the new one kept', async ({ phone, account }) => {
  await phone.launch(account);
  await changePassword(phone, 'wrong password');
  await phone.expectText('Wrong password');
  await expect(phone.getField('New password')).toHaveValue(NEW_PASSWORD);
});

test('deleting the account erases it from both phones', async ({ phone, createPhone, account }) => {
  const otherPhone = await createPhone();
  await otherPhone.launch(account);
  await otherPhone.expectText('Marina Costa');
  await phone.launch(account);
  await phone.tap('Settings');
  await deleteAccount(phone, PASSWORD);
  for (const { page } of [phone, otherPhone]) {
    await expect(page.getByText(/The account was deleted/)).toBeVisible();
    const keys = await page.evaluate(() => Object.keys(localStorage));
    expect(keys.filter(key => key.startsWith('secret:'))).toEqual([]);
  }
});

test('a wrong password does not delete the account', async ({ phone, account }) => {
  await phone.launch(account);
  await phone.tap('Settings');
  await deleteAccount(phone, 'wrong password');
  await phone.expectText('Wrong password');
  expect(await account.sendRequest({ url: '/patients' })).toMatchObject({ items: [] });
});

test('a patient deletes their account and is unlinked', async ({ phone, demo }) => {
  await phone.launch();
  await signIn(phone, demo.logins.patientEmail);
  await phone.openTab('Account');
  await deleteAccount(phone, PASSWORD);
  await phone.expectText(/The account was deleted/);
  const patient = await demo.api.sendRequest({ url: `/patients/${demo.patients.ana.id}` });
  expect(patient).toMatchObject({ linkedUserId: null });
});

test('the practice export holds an edit made offline', async ({ phone, account }) => {
  await account.saveRecord('patients', ANA);
  await phone.launch(account);
  await phone.openPatient(ANA.name);
  await phone.setControl('connection', 'offline');
  await phone.tap('Edit patient');
  await phone.fillFields({ Goal: 'Run a marathon' });
  await phone.tap('Save patient');
  await phone.expectText('Patient saved');
  await phone.restart();
  await phone.tap('Settings');
  await phone.tapRow('Export practice');
  await phone.tapRow('Data file');
  const file = JSON.parse((await phone.takeSharedItem()).content);
  expect(file.patients).toMatchObject([{ patient: { name: ANA.name, goal: 'Run a marathon' } }]);
});

test('an export before the first download warns that it is incomplete', async ({
  phone,
  account,
}) => {
  await phone.launch(account, { connection: 'offline' });
  await phone.tap('Settings');
  await phone.tapRow('Export practice');
  await phone.tapRow('Readable document');
  await phone.expectText(/the file may be incomplete/);
});

test('a practice export shows its progress', async ({ phone, demo }) => {
  await phone.launch(demo.api);
  await startStalledExport(phone, ANA.name);
  await phone.expectText(/^\d+% · Keep this screen open$/);
});

for (const button of ['Cancel export', 'Back']) {
  test(`${button} stops a practice export and shares nothing`, async ({ phone, demo }) => {
    await phone.launch(demo.api);
    await startStalledExport(phone, ANA.name);
    await phone.tap(button);
    await phone.setControl('storage', 'working');
    await phone.expectText('Export cancelled');
    expect(await phone.page.evaluate(() => window.previewDevice.sharedItems)).toEqual([]);
  });
}
