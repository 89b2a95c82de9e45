import type { ApiSession } from '../../dev/seed/apiSession';
import { openNewConsultation, startRecording } from '../support/consultations';
import { expect, PASSWORD, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { returnFromBackground, signIn } from '../support/security';

const ANA = { name: 'Ana Ribeiro', birthDate: '1990-03-15', sex: 'F', heightCm: 170 } as const;
const LOCK_TITLE = 'Locked for privacy';

/** Signs in on a phone whose unlock prompt is dismissed, and opens Ana's form with an edit. */
async function openEditedForm(phone: Phone, account: ApiSession, controls = {}) {
  await account.saveRecord('patients', ANA);
  await phone.launch(undefined, { unlockPrompt: 'cancelled', ...controls });
  await signIn(phone, account.credentials.user.email);
  await phone.openPatient(ANA.name);
  await phone.tap('Edit patient');
  await phone.fillFields({ Goal: 'Run a marathon' });
}

async function submitPassword(phone: Phone, password: string) {
  await phone.fillFields({ Password: password });
  await phone.tap('Unlock');
}

test('a cold start shows nothing until the prompt succeeds', async ({ phone, account }) => {
  await phone.launch(account, { unlockPrompt: 'cancelled' });
  await phone.expectText(LOCK_TITLE);
  await expect(phone.page.getByText('Marina Costa')).toHaveCount(0);
  await phone.setControl('unlockPrompt', 'success');
  await phone.tap('Unlock');
  await phone.expectText('Marina Costa');
});

test('4 minutes in the background do not lock', async ({ phone, account }) => {
  await openEditedForm(phone, account);
  await returnFromBackground(phone, '4 minutes');
  await phone.tap('Save patient');
  await phone.expectText('Patient saved');
});

test('6 minutes in the background lock', async ({ phone, account }) => {
  await openEditedForm(phone, account);
  await returnFromBackground(phone, '6 minutes');
  await phone.expectText(LOCK_TITLE);
  await phone.expectNoText(ANA.name);
});

test('setting the clock back does not skip the lock', async ({ phone, account }) => {
  await openEditedForm(phone, account);
  await phone.page.clock.setFixedTime(Date.now());
  await returnFromBackground(phone, '6 minutes');
  await phone.expectText(LOCK_TITLE);
});

test('an unsaved form survives the lock', async ({ phone, account }) => {
  await openEditedForm(phone, account);
  await returnFromBackground(phone, '6 minutes');
  await phone.expectText(LOCK_TITLE);
  await phone.setControl('unlockPrompt', 'success');
  await phone.tap('Unlock');
  await expect(phone.getField('Goal')).toHaveValue('Run a marathon');
});

test('a recording continues behind the lock', async ({ phone, account }) => {
  await account.saveRecord('patients', ANA);
  await phone.launch(account);
  await openNewConsultation(phone, ANA.name);
  await startRecording(phone);
  await phone.setControl('unlockPrompt', 'cancelled');
  await returnFromBackground(phone, '6 minutes');
  await phone.expectText(LOCK_TITLE);
  const timer = phone.page.getByRole('timer', { includeHidden: true }).last();
  await expect(timer).not.toHaveText(await timer.innerText());
  await phone.setControl('unlockPrompt', 'success');
  await phone.tap('Unlock');
  await phone.tap('Stop');
  await expect(phone.getField('Transcript')).toHaveValue(/^This is a sample transcript/);
});

test('the lock covers an open sheet, which is still open afterwards', async ({
  phone,
  account,
}) => {
  await openEditedForm(phone, account);
  await phone.tapRow('Export record');
  await phone.expectText('PDF document');
  await returnFromBackground(phone, '6 minutes');
  await phone.tap('Use account password');
  await submitPassword(phone, PASSWORD);
  await phone.tapRow('PDF document');
  expect((await phone.takeSharedItem()).kind).toBe('pdf');
});

test('the app switcher shows the same picture whatever is open', async ({ phone, account }) => {
  await openEditedForm(phone, account);
  await phone.setControl('lifecycle', 'inactive');
  await phone.expectText('Alecrim');
  const coverOverForm = await phone.page.screenshot();
  await phone.setControl('lifecycle', 'active');
  await phone.tap('Back');
  await phone.expectText('Discard your changes?');
  await phone.setControl('lifecycle', 'inactive');
  await expect.poll(async () => coverOverForm.equals(await phone.page.screenshot())).toBe(true);
});

test('with no screen lock, the account password unlocks offline', async ({ phone, account }) => {
  await openEditedForm(phone, account, { screenLock: 'none' });
  await phone.setControl('connection', 'offline');
  await phone.restart();
  await submitPassword(phone, PASSWORD);
  await phone.expectText('Marina Costa');
});

test('five wrong passwords sign out, even across restarts', async ({ phone, account }) => {
  await openEditedForm(phone, account, { screenLock: 'none' });
  for (const remainingCount of [4, 3, 2, 1]) {
    await phone.restart();
    await submitPassword(phone, 'wrong password');
    await phone.expectText(new RegExp(`${remainingCount} attempts? left`));
  }
  await submitPassword(phone, 'another wrong password');
  await phone.expectText(/You were signed out/);
});

test('signing out from the lock screen keeps unsent changes', async ({ phone, account }) => {
  await openEditedForm(phone, account);
  await phone.setControl('connection', 'offline');
  await phone.tap('Save patient');
  await phone.expectText('Patient saved');
  await returnFromBackground(phone, '6 minutes');
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.expectText(/You were signed out/);
  await phone.setControl('connection', 'online');
  await signIn(phone, account.credentials.user.email);
  await expect
    .poll(() => account.sendRequest({ url: '/patients' }))
    .toMatchObject({ items: [{ goal: 'Run a marathon' }] });
});
