import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { colors, fonts } from '../constants/theme';
import type { Html } from '../helpers/html';

const A4_POINTS = { width: 595, height: 842 };
/** The 16 mm of the document's `@page` rule. Only iOS applies it. */
const PAGE_MARGIN_POINTS = 45;
/** On iOS the library always resolves URLs against the app bundle, which holds the fonts. */
const ANDROID_FONT_DIRECTORY = 'file:///android_asset/fonts/';
/** On Android the library logs its options. A log entry ends at 4 kB, within this blank prefix. */
const ANDROID_LOG_PADDING = ' '.repeat(4096);

/** A web view does not see the fonts that the app registers. */
function addFontFaces(markup: string): string {
  const rules = Object.values(fonts).map(
    font => `@font-face{font-family:'${font}';src:url('${font}.ttf');font-display:swap}`,
  );
  return markup.replace('<style>', `<style>${rules.join('')}`);
}

/** Older WebKit ignores the rule's margins, and newer WebKit would add them to the native ones. */
function removePageRule(markup: string): string {
  return markup.replace(/(<style>[^<]*?)@page\s*\{[^}]*\}/, '$1');
}

/** Resolves to the path of a temporary A4 file. */
export async function renderPdf(document: Html): Promise<string> {
  const markup = addFontFaces(document.markup);
  // The document's CSS prints backgrounds; `shouldPrintBackgrounds` calls WebKit off its thread.
  const { filePath } = await generatePDF({
    ...A4_POINTS,
    ...(Platform.OS === 'ios'
      ? { html: removePageRule(markup), padding: PAGE_MARGIN_POINTS, bgColor: colors.card }
      : { html: ANDROID_LOG_PADDING + markup, baseURL: ANDROID_FONT_DIRECTORY }),
  });
  return filePath;
}
