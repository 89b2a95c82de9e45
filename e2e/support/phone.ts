import { expect, type Locator, type Page } from '@playwright/test';
import type { SharedItem } from '../../dev/preview/device';
import type { ApiSession } from '../../dev/seed/apiSession';
import { createI18n } from '../../src/i18n';
import type { Language } from '../../src/i18n/languages';

type Name = string | RegExp;

/** The preview in one browser context, operated as a user would. */
export class Phone {
  /** The app's own texts, so that one script serves both languages. */
  readonly t;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  /** Opens the app, already signed in as `account` if one is given. */
  async launch(account?: Pick<ApiSession, 'credentials'>, controls: Record<string, string> = {}) {
    const entries = Object.entries(controls).map<[string, string]>(([name, value]) => [
      `control:${name}`,
      value,
    ]);
    if (account) {
      entries.push(['secret:credentials', JSON.stringify(account.credentials)]);
    }
    await this.page.addInitScript(initialEntries => {
      if (location.protocol === 'http:' && !localStorage.getItem('launched')) {
        localStorage.setItem('launched', 'yes');
        initialEntries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    }, entries);
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}/phone.html`);
  }

  async restart() {
    await this.page.reload();
  }

  /** Sets a control of the simulated phone, such as `connection` to `offline`. */
  async setControl(name: string, value: string) {
    await this.page.evaluate(
      control => window.previewDevice.setControl(control.name, control.value),
      { name, value },
    );
  }

  /** Visible text on the top screen. A string must match whole. */
  getText(text: Name): Locator {
    const uncovered = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(uncovered).filter({ visible: true });
  }

  /** The last match, which is the one in an open sheet or dialog. */
  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  async tap(name: Name) {
    await this.getButton(name).click();
  }

  /** Taps the list row or the picker field whose text starts with `text`. */
  async tapRow(text: string) {
    await this.tap(new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`));
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).last().click();
  }

  async chooseRadio(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateOrTime(label: string, value: string) {
    await this.tapRow(`${label}, `);
    const picker = this.page.getByLabel(/^(date|time) picker$/);
    await picker.fill(value);
    await this.tap(this.t('common.done'));
    await picker.waitFor({ state: 'detached' });
  }

  async openPatient(name: string) {
    await this.openTab(this.t('tabs.patients'));
    await this.tapRow(name);
  }

  async expectText(text: Name) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async expectNoText(text: Name) {
    await expect(this.getText(text)).toHaveCount(0);
  }

  /** Waits until the app has shared something, and returns the latest item. */
  async takeSharedItem(): Promise<SharedItem> {
    const handle = await this.page.waitForFunction(() => window.previewDevice.sharedItems.pop());
    return (await handle.jsonValue()) as SharedItem;
  }
}
