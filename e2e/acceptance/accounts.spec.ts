import { expect, PASSWORD, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

async function signIn(phone: Phone, email: string, password: string) {
  await phone.fillFields({ 'E-mail': email, Password: password });
  await phone.tap('Sign in');
}

async function findResetLink(email: string): Promise<string | undefined> {
  const response = await fetch(`${process.env.E2E_INBOX_URL}/api/email`);
  const messages = (await response.json()) as { to: { address: string }[]; text: string }[];
  return messages.find(({ to }) => to[0].address === email)?.text.match(/http\S+/)?.[0];
}

test('signing in downloads the practice', async ({ phone, demo }) => {
  await phone.launch();
  await phone.tap('Sign in');
  await signIn(phone, ` ${demo.logins.nutritionistEmail.toUpperCase()} `, PASSWORD);
  await phone.openTab('Patients');
  await phone.expectText('Bruno Lima');
});

test('sign-up leads to sign-in', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Create account');
  await phone.tap('I already have an account');
  await phone.expectText('Welcome back');
});

test('the mailed link sets a new password', async ({ phone, account }) => {
  const { email } = account.credentials.user;
  await phone.launch();
  await phone.tap('Sign in');
  await phone.fillFields({ 'E-mail': email });
  await phone.tap('Forgot your password?');
  await phone.tap('Send link');
  await expect.poll(() => findResetLink(email), { timeout: 60_000 }).toBeDefined();

  const browserTab = await phone.page.context().newPage();
  await browserTab.goto((await findResetLink(email)) as string);
  await browserTab.getByLabel('New password').fill('another long password');
  await browserTab.getByRole('button', { name: 'Save password' }).click();
  await expect(browserTab.getByRole('heading')).toHaveText('Password changed');
  await browserTab.close();

  await phone.tap('Back to sign in');
  await signIn(phone, email, 'another long password');
  await phone.expectText('Marina Costa');
});

test('a successful retry removes the error of the first attempt', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Sign in');
  await phone.tap('Forgot your password?');
  await phone.fillFields({ 'E-mail': 'nobody@example.com' });
  await phone.setControl('connection', 'offline');
  await phone.tap('Send link');
  await phone.expectText(phone.t('errors.unreachable'));

  await phone.setControl('connection', 'online');
  await phone.tap('Send link');
  await phone.expectText('Check your inbox');

  // A retrying assertion would also pass when the toast expires.
  expect(await phone.getText(phone.t('errors.unreachable')).count()).toBe(0);
});

test('signing out warns about unsent changes', async ({ phone, account }) => {
  await phone.launch(account, { connection: 'offline' });
  await phone.tap('Settings');
  await phone.tapRow('Consultation defaults');
  await phone.fillFields({ 'Default price': '180' });
  await phone.tap('Save');
  await phone.tap('Sign out');
  await phone.expectText('1 change has not reached the server. If you sign out now, it is lost.');
});

test('a sign-out lasts across a restart', async ({ phone, account }) => {
  await phone.launch(account);
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.expectText('Sign out?');
  await phone.tap('Sign out');
  await phone.expectText('Create account');
  await phone.restart();
  await phone.expectText('Create account');
});

test('a forced sign-out closes an open dialog', async ({ phone, account }) => {
  await phone.launch(account);
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.expectText('Sign out?');
  const { refreshToken } = account.credentials;
  await account.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
  await phone.setControl('connection', 'online');
  await phone.expectText(/You were signed out/);
  await phone.expectNoText('Sign out?');
});
