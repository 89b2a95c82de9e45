import { defineScene } from '../support/screenshots';

defineScene('auth', async ({ phone, t, account, capture }) => {
  await phone.launch();
  await phone.expectText(t('auth.welcome.title'));
  await capture('welcome');
  await phone.tap(t('auth.createAccount'));
  await capture('sign-up');
  await phone.tap(t('common.back'));
  await phone.tap(t('auth.signIn'));
  await phone.fillFields({
    [t('auth.email')]: account.credentials.user.email,
    [t('auth.password')]: 'wrong password',
  });
  await phone.tap(t('auth.signIn'));
  await phone.expectText(t('auth.wrongCredentials'));
  await capture('sign-in-refused');
  await phone.tap(t('auth.forgotPassword'));
  await capture('reset');
  await phone.tap(t('auth.reset.send'));
  await phone.expectText(t('auth.reset.sentTitle'));
  await capture('reset-sent');
});
