/** The building blocks of the readable exports. */
import { colors, tones } from '../../../constants/theme';
import { toWallClock } from '../../../helpers/calendar';
import type { Formatter } from '../../../helpers/formatter';
import { html, type Html } from '../../../helpers/html';
import { compareText } from '../../../helpers/text';
import type { Instant } from '../../../types/records';

export const EXPORT_STYLES = `
  @media screen { body { max-width: 760px; margin: 0 auto; padding: 24px 16px; } }
  h3 { margin: 14pt 0 3pt; font-size: 11.5pt; break-after: avoid; }
  th, td { padding: 3pt 8pt 3pt 0; font-size: 10pt; }
  a { color: ${colors.primary}; }
  .facts td:first-child { width: 32%; color: ${colors.secondaryText}; }
  .facts tr { break-inside: auto; }
  .columns { columns: 120pt 3; column-gap: 18pt; font-size: 10pt; }
  .chapter { margin-top: 32pt; break-before: page; }
  .group td { padding-left: 4pt; background: ${tones.success.tint}; }
`;

type Fact = readonly [label: string, value: string | false | null | undefined];

/** A table of labels and values, without the rows that have no value. */
export function renderFacts(facts: readonly Fact[]): Html {
  const rows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<tr>
          <td>${label}</td>
          <td class="multiline">${value}</td>
        </tr>`,
    );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

export function renderRows(rows: string[][]): Html {
  return html`${rows.map(
    row =>
      html`<tr>
        ${row.map(cell => html`<td>${cell}</td>`)}
      </tr>`,
  )}`;
}

export function renderTableFrame(headings: string[], body: Html): Html {
  return html`<table>
    <thead>
      <tr>
        ${headings.map(heading => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    ${body}
  </table>`;
}

/** Empty when there are no rows. */
export function renderTable(headings: string[], rows: string[][]): Html[] {
  return rows.length > 0 ? [renderTableFrame(headings, renderRows(rows))] : [];
}

/** Left out when `parts` is empty. */
export function renderSection(title: string, parts: Html[]): Html | false {
  return (
    parts.length > 0 &&
    html`<h2>${title}</h2>
      ${parts}`
  );
}

export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...items].sort((left, right) => compareText(getKey(left), getKey(right)));
}

/** Always with the year, since an export is read years later. */
export function formatInstant(formatter: Formatter, instant: Instant): string {
  const { date, time } = toWallClock(instant, formatter.timeZone);
  return `${formatter.formatDate(date, 'medium')}, ${time}`;
}
