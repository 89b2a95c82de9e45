import { signUpThroughApi, type ApiSession } from '../../dev/seed/apiSession';
import { deleteAccount } from '../../src/services/account.service';
import { getApiUrl, PASSWORD } from './fixtures';
import type { Phone } from './phone';

/** Signs in through the form, which is what stores the password for the lock screen. */
export async function signIn(phone: Phone, email: string, password = PASSWORD) {
  const { t } = phone;
  await phone.tap(t('auth.signIn'));
  await phone.fillFields({ [t('auth.email')]: email, [t('auth.password')]: password });
  await phone.tap(t('auth.signIn'));
}

/** `backgroundTime` is an option of the preview control of that name. */
export async function returnFromBackground(phone: Phone, backgroundTime: string) {
  await phone.setControl('backgroundTime', backgroundTime);
  await phone.setControl('lifecycle', 'background');
  await phone.setControl('lifecycle', 'active');
}

/** Signs in to a new account with the e-mail of one whose data this phone still holds. */
export async function signInToRecreatedAccount(phone: Phone, account: ApiSession) {
  const { t } = phone;
  const { email, name } = account.credentials.user;
  await phone.launch(account);
  await phone.expectText(name);
  await phone.setControl('unlockPrompt', 'cancelled');
  await returnFromBackground(phone, '6 minutes');
  await phone.tap(t('auth.signOut.action'));
  await phone.expectText(t('lock.signOutMessage'));
  // Offline, the phone cannot revoke the session that `account` uses.
  await phone.setControl('connection', 'offline');
  await phone.tap(t('auth.signOut.action'));
  await phone.getButton(t('auth.signIn')).waitFor();
  await phone.setControl('connection', 'online');
  await deleteAccount(account, { password: PASSWORD });
  await signUpThroughApi(getApiUrl(), { email, password: PASSWORD });
  await signIn(phone, email);
  await phone.expectText(t('lock.supersededAccount.title'));
}
