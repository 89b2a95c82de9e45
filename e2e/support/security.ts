import { PASSWORD } from './fixtures';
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
