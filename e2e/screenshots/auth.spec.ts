import { defineScene } from '../support/screenshots';

defineScene('auth', async ({ phone, t, account, capture }) => {
  await phone.launch();
  await phone.expectText(t('auth.welcome.title'));
  await capture('welcome');
  await phone.tap(t('auth.createAccount'));
  await capture('sign-up');
  await phone.chooseRadio(t('invites.role.patient'));
  await phone.fillFields({ [t('auth.email')]: 'ana@', [t('auth.password')]: 'short' });
  await phone.tap(t('auth.createAccount'));
  await capture('sign-up-errors');
  await phone.tap(t('auth.hasAccount'));
  await phone.expectText(t('auth.welcomeBack'));
  await phone.fillFields({
    [t('auth.email')]: account.credentials.user.email,
    [t('auth.password')]: 'wrong password',
  });
  await phone.tap(t('auth.signIn'));
  await phone.expectText(t('auth.wrongCredentials'));
  await capture('sign-in-refused');
  await phone.tap(t('auth.forgotPassword'));
  await capture('reset');
  await phone.setControl('connection', 'offline');
  await phone.tap(t('auth.reset.send'));
  await phone.expectText(t('errors.unreachable'));
  await capture('reset-offline');
  await phone.setControl('connection', 'online');
  await phone.tap(t('auth.reset.send'));
  await phone.expectText(t('auth.reset.sentTitle'));
  await capture('reset-sent');
});
