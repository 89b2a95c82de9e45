/** The readable exports: a patient's record for a PDF, and the practice as one web page. */
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../helpers/formatter';
import { html, splitAtSlot, type Html } from '../../../helpers/html';
import { renderPrintDocument, type PrintDocument } from '../../../helpers/printDocument';
import type { PatientRecord } from '../../../sync/exportReader';
import type { Profile } from '../../../types/records';
import { createDocumentContext, type DocumentContext } from './documentContext';
import { EXPORT_STYLES } from './documentParts';
import { writeFoods, writeTemplates } from './librarySection';
import { renderPatientRecord } from './patientSection';
import { readSortedPatients, writePatientRecords, type PracticeExport } from './practiceExport';

function renderDocument(
  { t, formatter }: DocumentContext,
  document: Omit<PrintDocument, 'language' | 'styles'>,
): Html {
  const date = formatter.formatDate(formatter.today, 'long');
  return renderPrintDocument({
    ...document,
    language: formatter.language,
    styles: EXPORT_STYLES,
    body: html`<p class="secondary">${t('account.document.exportedOn', { date })}</p>
      ${document.body}`,
  });
}

function renderChapter(context: DocumentContext, record: PatientRecord): Html {
  return html`<section class="chapter" id="${record.patient.id}">
    ${renderPatientRecord(context, record)}
  </section>`;
}

export function renderPatientDocument(
  t: TFunction,
  formatter: Formatter,
  profile: Profile,
  record: PatientRecord,
): Html {
  const context = createDocumentContext(t, formatter);
  const body = renderPatientRecord(context, record);
  return renderDocument(context, { author: profile, title: record.patient.name, body });
}

export async function writePracticeDocument(
  t: TFunction,
  formatter: Formatter,
  practiceExport: PracticeExport,
): Promise<void> {
  const { state, profile, appendText } = practiceExport;
  const context = createDocumentContext(t, formatter);
  const title = t('account.document.practiceTitle');
  const [opening, closing] = splitAtSlot(body =>
    renderDocument(context, { author: profile, title, body, isResponsive: true }),
  );
  const patients = await readSortedPatients(state);
  await appendText(opening);

  const index = html`<h1>${title}</h1>
    <h2>${t('patients.title')}</h2>
    <nav class="columns">
      ${patients.map(({ id, name }) => html`<p><a href="#${id}">${name}</a></p>`)}
    </nav>`;
  await appendText(index.markup);
  await writePatientRecords(
    practiceExport,
    patients,
    record => renderChapter(context, record).markup,
  );
  await writeFoods(context, practiceExport);
  await writeTemplates(context, practiceExport);
  await appendText(closing);
}
