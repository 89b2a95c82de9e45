import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { seedDemoPractice, type DemoPractice } from '../../dev/seed';
import { signUpThroughApi, type ApiSession } from '../../dev/seed/apiSession';
import { matchLanguage } from '../../src/i18n/languages';
import { Phone } from './phone';

export { expect };

export const PASSWORD = 'correct horse battery';

export const createEmail = () => `${randomUUID().slice(0, 13)}@example.com`;
export const getApiUrl = () => process.env.E2E_API_URL as string;

interface Fixtures {
  /** Not yet launched. An uncaught error in its page fails the test. */
  phone: Phone;
  /** Another phone, with its own storage. */
  createPhone(options?: BrowserContextOptions): Promise<Phone>;
  /** A new nutritionist with an empty practice. */
  account: ApiSession;
  /** A new copy of the demo practice. */
  demo: DemoPractice;
}

export const test = base.extend<Fixtures>({
  async phone({ page, locale }, use) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    await use(new Phone(page, matchLanguage(locale ?? 'en')));
    expect(errors).toEqual([]);
  },
  async createPhone({ browser, locale }, use) {
    const phones: Phone[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      const phone = new Phone(
        await context.newPage(),
        matchLanguage(options?.locale ?? locale ?? 'en'),
      );
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
  },
  async account({}, use) {
    await use(await signUpThroughApi(getApiUrl(), { email: createEmail(), password: PASSWORD }));
  },
  async demo({}, use) {
    const logins = {
      nutritionistEmail: createEmail(),
      patientEmail: createEmail(),
      password: PASSWORD,
    };
    await use(await seedDemoPractice(getApiUrl(), logins));
  },
});
