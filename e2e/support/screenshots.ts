import AxeBuilder from '@axe-core/playwright';
import { mkdir, readFile } from 'node:fs/promises';
import type { DemoPractice } from '../../dev/seed';
import type { ApiSession } from '../../dev/seed/apiSession';
import { fonts } from '../../src/constants/theme';
import { expect, test } from './fixtures';
import type { Phone } from './phone';

const VARIANTS = [
  { name: 'en-390', locale: 'en-US', viewport: { width: 390, height: 844 }, textScale: '1' },
  { name: 'pt-320', locale: 'pt-BR', viewport: { width: 320, height: 640 }, textScale: '1' },
  { name: 'en-large', locale: 'en-US', viewport: { width: 390, height: 844 }, textScale: '2' },
];

export interface Scene {
  phone: Phone;
  t: Phone['t'];
  demo: DemoPractice;
  /** An empty practice. */
  account: ApiSession;
  /** Writes `screenshots/<variant>/<scene>-<name>.png` once the screen is still. */
  capture(name: string): Promise<void>;
}

async function takeStillScreenshot(phone: Phone, path: string) {
  await phone.page.evaluate(() => document.fonts.ready);
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const current = await phone.page.screenshot({ path });
    if (previous?.equals(current)) {
      return;
    }
    previous = current;
  }
}

async function listAccessibilityViolations(phone: Phone) {
  // Neither rule applies on a phone: views scroll by touch, and a sheet is named by its heading.
  const { violations } = await new AxeBuilder({ page: phone.page })
    .disableRules(['scrollable-region-focusable', 'aria-dialog-name'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** Runs `script` in every variant. Console warnings and serious axe violations fail it. */
export function defineScene(sceneName: string, script: (scene: Scene) => Promise<void>) {
  for (const { name: variantName, locale, viewport, textScale } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ locale, viewport });
      test(sceneName, async ({ phone, demo, account }) => {
        const warnings: string[] = [];
        phone.page.on('console', message => {
          const isRefusedRequest = /^(Failed to load resource|WebSocket connection)/.test(
            message.text(),
          );
          if (['warning', 'error'].includes(message.type()) && !isRefusedRequest) {
            warnings.push(message.text());
          }
        });
        await phone.page.addInitScript(scale => {
          if (location.protocol === 'http:') {
            localStorage.setItem('control:textScale', scale);
          }
        }, textScale);

        async function capture(name: string) {
          await takeStillScreenshot(phone, `screenshots/${variantName}/${sceneName}-${name}.png`);
          expect.soft(await listAccessibilityViolations(phone), name).toEqual([]);
        }
        await script({ phone, t: phone.t, demo, account, capture });
        expect(warnings).toEqual([]);
      });
    });
  }
}

/** Prints the document that the app last shared to `screenshots/documents/<name>-<language>.pdf`. */
export async function capturePdf(phone: Phone, name: string) {
  const { content } = await phone.takeSharedItem();
  const page = await phone.page.context().newPage();
  await page.setContent(content);
  for (const font of Object.values(fonts)) {
    const data = await readFile(`assets/fonts/${font}.ttf`, 'base64');
    await page.addStyleTag({
      content: `@font-face{font-family:'${font}';src:url(data:font/ttf;base64,${data})}`,
    });
  }
  await page.evaluate(() => document.fonts.ready);
  await mkdir('screenshots/documents', { recursive: true });
  await page.pdf({
    path: `screenshots/documents/${name}-${phone.language}.pdf`,
    preferCSSPageSize: true,
  });
  await page.close();
}
