/** Moves a phone's clock, which `page.clock.install` must have replaced before the launch. */
import type { Instant } from '../../src/types/records';
import type { Phone } from './phone';

/** The app stays in the foreground, so its timers fire. */
export async function keepOpenUntil(phone: Phone, instant: Instant) {
  const now = await phone.page.evaluate(() => Date.now());
  await phone.page.clock.fastForward(Date.parse(instant) - now);
}

/** The app is suspended in the background, so none of its timers fires before it returns. */
export async function suspendUntil(phone: Phone, instant: Instant) {
  await phone.setControl('lifecycle', 'background');
  await phone.page.clock.setSystemTime(instant);
  await phone.setControl('lifecycle', 'active');
}
