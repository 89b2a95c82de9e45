/** The progress report that a patient receives. It holds measurements and no free text. */
import type { TFunction } from 'i18next';
import {
  createMeasureFormatter,
  MISSING_VALUE,
} from '../../components/assessments/measureFormatter';
import { createChartFormatters } from '../../components/evolution/chartAppearance';
import { colors } from '../../constants/theme';
import { sortAssessments } from '../../domain/assessmentOrder';
import {
  calculateMeasureProgress,
  CHARTED_MEASURES,
  getMeasureValue,
  UNCHARTED_MEASURES,
  type BodyMeasure,
} from '../../domain/bodyMeasures';
import { calculateChartLayout, type MarkedPlan } from '../../domain/chartLayout';
import type { Formatter } from '../../helpers/formatter';
import { html, type Html } from '../../helpers/html';
import { renderPrintDocument, type PrintDocument } from '../../helpers/printDocument';
import type { Assessment } from '../../types/records';
import { renderChartMarkup } from './chartMarkup';

const CHART_SIZE = { width: 320, height: 132, fontSize: 10 };
const TABLE_MEASURES = [...CHARTED_MEASURES, 'hipCm', 'leanMassKg'] as const;

const STYLES = `
  .patient { margin-top: 2pt; font-size: 13pt; }
  .charts { display: flex; flex-wrap: wrap; justify-content: space-between; }
  figure { width: 48.5%; margin: 12pt 0 0; padding: 8pt 10pt; border: 1px solid ${colors.cardBorder}; border-radius: 8pt; break-inside: avoid; }
  figcaption { display: flex; justify-content: space-between; align-items: baseline; }
  svg { display: block; width: 100%; margin-top: 4pt; }
  table { table-layout: fixed; font-size: 9.5pt; }
  th, td { padding: 2.5pt 0; }
  h2 { margin: 14pt 0 3pt; }
`;

export interface ProgressReport {
  author: PrintDocument['author'];
  patientName: string;
  assessments: readonly Assessment[];
  plans: readonly MarkedPlan[];
}

function renderTable(title: string, headings: string[], rows: string[][]): Html {
  const getClass = (columnIndex: number) => (columnIndex > 0 ? 'number' : '');
  const renderRow = (cells: string[]) =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${getClass(index)}">${cell}</td>`)}
    </tr>`;
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings.map((heading, index) => html`<th class="${getClass(index)}">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>`;
}

export function renderProgressReport(
  { author, patientName, assessments, plans }: ProgressReport,
  t: TFunction,
  formatter: Formatter,
): Html {
  const { formatDate, language, today } = formatter;
  const { getLabel, formatValue, formatChange } = createMeasureFormatter(t, formatter);
  const listProgress = (measures: readonly BodyMeasure[]) =>
    measures.flatMap(measure => calculateMeasureProgress(assessments, measure) ?? []);

  function renderCharts(): Html[] {
    const chartOptions = { plans, ...CHART_SIZE, ...createChartFormatters(t, formatter) };
    return listProgress(CHARTED_MEASURES)
      .filter(({ change }) => change !== null)
      .map(
        ({ measure, series, last }) =>
          html`<figure>
            <figcaption>
              <strong>${getLabel(measure)}</strong>
              <span>${formatValue(measure, last.value)}</span>
            </figcaption>
            ${renderChartMarkup(calculateChartLayout({ series, ...chartOptions }))}
          </figure>`,
      );
  }

  function renderChanges(): Html {
    const columns = ['measure', 'first', 'latest', 'change'] as const;
    return renderTable(
      t('evolution.report.changes'),
      columns.map(column => t(`evolution.report.columns.${column}`)),
      listProgress([...CHARTED_MEASURES, ...UNCHARTED_MEASURES]).map(
        ({ measure, first, last, change }) => [
          getLabel(measure),
          change === null ? MISSING_VALUE : formatValue(measure, first.value),
          formatValue(measure, last.value),
          change === null ? MISSING_VALUE : formatChange(measure, change),
        ],
      ),
    );
  }

  function renderAssessments(): Html {
    const measures = listProgress(TABLE_MEASURES).map(({ measure }) => measure);
    return renderTable(
      t('evolution.report.assessments'),
      [t('assessments.fields.date'), ...measures.map(getLabel)],
      sortAssessments(assessments).map(assessment => [
        formatDate(assessment.date, 'medium'),
        ...measures.map(measure => {
          const value = getMeasureValue(assessment, measure);
          return value === null ? MISSING_VALUE : formatValue(measure, value);
        }),
      ]),
    );
  }

  const title = t('evolution.report.title');
  const body = html`<h1>${title}</h1>
    <p class="patient">${patientName}</p>
    <p class="secondary">${t('evolution.report.issuedOn', { date: formatDate(today, 'long') })}</p>
    <section class="charts">${renderCharts()}</section>
    ${renderChanges()} ${renderAssessments()}`;
  return renderPrintDocument({ language, title, author, body, styles: STYLES });
}
