/** Draws the app icon and the launch mark of both platforms from the sprig: `npm run generate:icons`. */
import { chromium } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { findChromium } from '../dev/stack/executables';
import { SPRIG_PATH } from '../src/constants/sprig';
import { colors } from '../src/constants/theme';

const IOS_ASSETS = 'ios/Alecrim/Images.xcassets';
// Android's adaptive icon is 108 units wide, and shows at least the middle 66.
const SPRIGS = [
  { x: 55, y: 80, rotation: 15, scale: 0.54, color: colors.summaryText },
  { x: 50, y: 80, rotation: -33, scale: 0.36, color: colors.primaryOutline },
];

function drawSvg(background: string): string {
  const paths = SPRIGS.map(
    ({ x, y, rotation, scale, color }) =>
      `<path fill="${color}" transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})" d="${SPRIG_PATH}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72"><rect width="108" height="108" fill="${background}"/>${paths.join('')}</svg>\n`;
}

/** `inset` crops that many units from each side. */
function drawAndroidVector(inset: number): string {
  const size = 108 - 2 * inset;
  const groups = SPRIGS.map(
    ({ x, y, rotation, scale, color }) => `
    <group android:translateX="${x - inset}" android:translateY="${y - inset}" android:rotation="${rotation}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="${color}" android:pathData="${SPRIG_PATH}" />
    </group>`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="${size}" android:viewportHeight="${size}">${groups.join('')}\n</vector>\n`;
}

async function generateIcons(): Promise<void> {
  await writeFile('assets/icon.svg', drawSvg(colors.primary));
  await writeFile('android/app/src/main/res/drawable/sprig.xml', drawAndroidVector(0));
  await writeFile('android/app/src/main/res/drawable/ic_notification.xml', drawAndroidVector(24));

  const browser = await chromium.launch({ executablePath: findChromium() });
  const images = [
    { path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, size: 1024, background: colors.primary },
    { path: `${IOS_ASSETS}/Sprig.imageset/sprig.png`, size: 480, background: 'none' },
  ];
  for (const { path, size, background } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${drawSvg(background)}</body>`);
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
  await browser.close();
}

void generateIcons();
