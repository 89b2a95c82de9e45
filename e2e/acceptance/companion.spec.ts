import type { ApiSession } from '../../dev/seed/apiSession';
import { createInvite } from '../../src/services/companion.service';
import { buildAppointment, buildMeal, buildPatient, buildPlan } from '../../tests/builders';
import { linkPatientAccount, signUpAsPatient, startSharing } from '../support/companion';
import { expect, test } from '../support/fixtures';

const NOTES = 'Confidential clinical note';

async function createPatientWithPlan(account: ApiSession, activeKcalTarget = 500) {
  const patient = await account.saveRecord('patients', buildPatient({ notes: NOTES }));
  const plan = buildPlan({ patientId: patient.id, startDate: '2020-01-01', activeKcalTarget });
  await account.saveRecord('plans', plan);
  return patient;
}

async function createLinkedPatient(account: ApiSession, activeKcalTarget?: number) {
  const patient = await createPatientWithPlan(account, activeKcalTarget);
  return { patient, patientAccount: await linkPatientAccount(account, patient) };
}

test('synced days of 450, 500 and 560 against 500 are Below, Met and Exceeded, at 67 %', async ({
  phone,
  createPhone,
  account,
}) => {
  const { patient, patientAccount } = await createLinkedPatient(account);
  await phone.launch(account);
  await phone.openPatient(patient.name);
  await phone.openTab('Adherence');
  await phone.expectText('No days shared');

  const patientPhone = await createPhone();
  await patientPhone.launch(patientAccount, { watchData: 'threeDays' });
  await startSharing(patientPhone);

  await phone.expectText('67%');
  await expect(phone.getText(/^(\d+ of 500 kcal.*|Below|Met|Exceeded)$/)).toHaveText([
    '560 of 500 kcal so far',
    'Exceeded',
    '500 of 500 kcal',
    'Met',
    '450 of 500 kcal',
    'Below',
  ]);
  await expect(phone.getText('No data')).toHaveCount(11);
});

test('an invite links one account, which sees the plan and no notes', async ({
  phone,
  createPhone,
  account,
}) => {
  const patient = await createPatientWithPlan(account);
  await phone.launch(account);
  await phone.openPatient(patient.name);
  await phone.tap('Generate invite');
  const code = await phone.getText(/^[A-Z0-9]{6}$/).innerText();

  const patientPhone = await createPhone();
  const snapshotResponse = patientPhone.page.waitForResponse('**/companion/snapshot');
  await patientPhone.launch();
  await signUpAsPatient(patientPhone, code.toLowerCase());
  await patientPhone.expectText('Rice');
  await patientPhone.expectNoText(NOTES);
  expect(await (await snapshotResponse).text()).not.toContain(NOTES);
  await phone.expectText('Linked');

  const thirdPhone = await createPhone();
  await thirdPhone.launch();
  await signUpAsPatient(thirdPhone, code);
  await thirdPhone.expectText('Invite invalid or expired');
});

test('the shared invite message holds the code', async ({ phone, account }) => {
  const patient = await createPatientWithPlan(account);
  const { code } = await createInvite(account, patient.id);
  await phone.launch(account);
  await phone.openPatient(patient.name);
  await phone.tap('Share invite');
  expect((await phone.takeSharedItem()).content).toContain(code);
});

test('a new plan version reaches the open patient app', async ({ phone, account }) => {
  const { patient, patientAccount } = await createLinkedPatient(account);
  await phone.launch(patientAccount);
  await phone.expectText('Lunch');
  const meals = [buildMeal({ name: 'Supper' })];
  await account.saveRecord('plans', buildPlan({ patientId: patient.id, meals }));
  await phone.expectText('Supper');
  await phone.expectNoText('Lunch');
});

test('the plan is readable after an offline restart', async ({ phone, account }) => {
  await phone.launch((await createLinkedPatient(account)).patientAccount);
  await phone.expectText('Rice');
  await phone.setControl('connection', 'offline');
  await phone.restart();
  await phone.expectText('Offline — changes will sync');
  await phone.expectText('Rice');
});

test('returning to the app syncs the watch again', async ({ phone, account }) => {
  await phone.launch((await createLinkedPatient(account)).patientAccount);
  await startSharing(phone);
  await phone.openTab('Today');
  await phone.expectText('450');
  await phone.setControl('lifecycle', 'background');
  await phone.setControl('watchData', 'afterWorkout');
  await phone.setControl('lifecycle', 'active');
  await phone.expectText('640');
});

test('"Sync now" while offline queues the day until reconnection', async ({ phone, account }) => {
  const { patientAccount } = await createLinkedPatient(account);
  await phone.launch(patientAccount, { watchData: 'none' });
  await startSharing(phone);
  await phone.expectText('No watch data');
  await phone.setControl('connection', 'offline');
  await phone.setControl('watchData', 'threeDays');
  await phone.tap('Sync now');
  await phone.expectText('3 days waiting to sync');
  await phone.setControl('connection', 'online');
  await expect
    .poll(() => account.sendRequest({ url: '/sync/changes' }))
    .toHaveProperty('records.activityDays.length', 3);
});

test('a denied permission shows "Sharing off" and opens the settings', async ({
  phone,
  account,
}) => {
  const { patientAccount } = await createLinkedPatient(account);
  await phone.launch(patientAccount, { healthPermission: 'denied' });
  await startSharing(phone);
  await phone.expectText('Sharing off');
  await phone.tap('Open settings');
  expect(await phone.takeSharedItem()).toEqual({ kind: 'url', content: 'health-settings:' });
});

test('an unlinked patient loses the plan and rejoins with a new code', async ({
  phone,
  createPhone,
  account,
}) => {
  const { patient, patientAccount } = await createLinkedPatient(account);
  const patientPhone = await createPhone();
  await patientPhone.launch(patientAccount);
  await patientPhone.expectText('Rice');
  await phone.launch(account);
  await phone.openPatient(patient.name);
  await phone.tap('Unlink account');
  await phone.expectText('Unlink Ana’s account?');
  await phone.tap('Unlink account');

  await patientPhone.tap('Enter invite code');
  await patientPhone.expectNoText('Rice');
  await patientPhone.fillFields({ 'Invite code': (await createInvite(account, patient.id)).code });
  await patientPhone.tap('Join');
  await patientPhone.expectText('Rice');
});

test('a patient leaves the practice', async ({ phone, account }) => {
  const { patient, patientAccount } = await createLinkedPatient(account);
  await phone.launch(patientAccount);
  await phone.openTab('Account');
  await phone.tapRow('Leave the practice');
  await phone.tap('Leave');
  await phone.expectText('You left the practice');
  expect(await account.sendRequest({ url: `/patients/${patient.id}` })).toMatchObject({
    linkedUserId: null,
  });
});

test('a target of 0 shows "No target set"', async ({ phone, account }) => {
  const { patient } = await createLinkedPatient(account, 0);
  await phone.launch(account);
  await phone.openPatient(patient.name);
  await phone.openTab('Adherence');
  await phone.expectText('No target set');
});

test('Home lists a patient who is below target and opens the adherence', async ({
  phone,
  demo,
}) => {
  await phone.launch(demo.api);
  await expect(phone.getText(/of the last 7 days$/)).toHaveText(['4 of the last 7 days']);
  await phone.tap(/^Elisa Prado 4 of the last 7 days/);
  await phone.expectText('Target 450 kcal active energy');
});

test('History shows what a plan version changed and what was measured', async ({ phone, demo }) => {
  await phone.launch(demo.api);
  await phone.openPatient('Ana Ribeiro');
  await phone.openTab('History');
  await phone.expectText('Active-energy target 400 → 500 kcal');
  await phone.expectText('Average 485 active kcal, from 11 of 62 days');
  await phone.expectText(/^Weight down 3\.2 kg/);
});

test.describe('a patient in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('sees 10:00 in São Paulo as 08:00, then as 09:00 in daylight-saving time', async ({
    phone,
    account,
  }) => {
    const { patient, patientAccount } = await createLinkedPatient(account);
    // 2100 has the calendar of 2027 from March on, and stays in the future.
    for (const start of ['2100-03-08T10:00:00-03:00', '2100-03-15T10:00:00-03:00']) {
      await account.saveRecord('appointments', buildAppointment({ patientId: patient.id, start }));
    }
    await phone.launch(patientAccount);
    await phone.tapRow('Mon, 8 Mar 2100, 08:00');
    await phone.expectText('Mon, 15 Mar 2100, 09:00');
  });
});
