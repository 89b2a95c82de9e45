/** The page that every PDF shares: letterhead, type and table styles. */
import { colors, fonts } from '../constants/theme';
import type { Language } from '../i18n/languages';
import { Html, html } from './html';

const BASE_STYLES = `
  @page { size: A4; margin: 16mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; font: 11pt/1.45 '${fonts.regular}', Georgia, serif; overflow-wrap: anywhere; }
  h1, h2, h3, strong, th { font-family: '${fonts.bold}', Georgia, serif; }
  h1 { margin: 0; font-size: 22pt; line-height: 1.25; }
  h2 { margin: 18pt 0 6pt; font-size: 13pt; color: ${colors.primary}; break-after: avoid; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 5pt 0; border-bottom: 1px solid ${colors.divider}; text-align: left; vertical-align: top; }
  tr { break-inside: avoid; }
  .letterhead { margin-bottom: 18pt; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
  .letterhead strong { font-size: 14pt; color: ${colors.primary}; }
  .secondary { color: ${colors.secondaryText}; font-size: 9.5pt; }
  .number { text-align: right; white-space: nowrap; }
  .multiline { white-space: pre-wrap; }
`;

export interface PrintDocument {
  language: Language;
  title: string;
  author: { name: string; registerNumber: string };
  body: Html;
  /** Additional CSS. It is not escaped, so it must not contain user text. */
  styles?: string;
  /** For a page that a phone's browser opens, which would otherwise zoom out. */
  isResponsive?: boolean;
}

export function renderPrintDocument({
  language,
  title,
  author,
  body,
  styles,
  isResponsive,
}: PrintDocument): Html {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        ${isResponsive && html`<meta name="viewport" content="width=device-width" />`}
        <title>${title}</title>
        ${new Html(`<style>${BASE_STYLES}${styles ?? ''}</style>`)}
      </head>
      <body>
        <header class="letterhead">
          <strong>${author.name}</strong>
          <p class="secondary">${author.registerNumber}</p>
        </header>
        ${body}
      </body>
    </html>`;
}
