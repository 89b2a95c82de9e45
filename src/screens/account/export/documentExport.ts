/** The readable exports: a patient's record for a PDF, and the practice as one web page. */
import { MACROS } from '../../../domain/nutrients';
import { html, type Html } from '../../../helpers/html';
import { renderPrintDocument } from '../../../helpers/printDocument';
import { joinCaption, sortByName } from '../../../helpers/text';
import {
  mapPatientRecords,
  readRecords,
  type PatientRecord,
  type ProgressListener,
} from '../../../sync/exportReader';
import type { LocalState } from '../../../sync/localState';
import type { Food, Profile } from '../../../types/records';
import { EXPORT_STYLES, renderSection, renderTable, type DocumentContext } from './documentParts';
import { renderPatientRecord } from './patientSection';
import { renderPlan } from './planSection';

function renderDocument(context: DocumentContext, author: Profile, title: string, body: Html) {
  const { t, formatter } = context;
  const date = formatter.formatDate(formatter.today, 'long');
  return renderPrintDocument({
    language: formatter.language,
    title,
    author,
    styles: EXPORT_STYLES,
    body: html`<p class="secondary">${t('account.document.exportedOn', { date })}</p>
      ${body}`,
  });
}

export function renderPatientDocument(
  context: DocumentContext,
  profile: Profile,
  record: PatientRecord,
): Html {
  const body = renderPatientRecord(context, record);
  return renderDocument(context, profile, record.patient.name, body);
}

function renderFoods({ t, formatter }: DocumentContext, foods: Food[]): Html[] {
  const columns = ['name', 'kcal100', 'protein100', 'carb100', 'fat100', 'measures'] as const;
  const formatGrams = (grams: number) =>
    t('plans.grams', { grams: formatter.formatDecimal(grams, 2) });
  return renderTable(
    columns.map(column => t(`foods.fields.${column}`)),
    sortByName(foods).map(food => [
      food.name,
      t('plans.kcal', { kcal: formatter.formatDecimal(food.kcal100) }),
      ...MACROS.map(macro => formatGrams(food[`${macro}100`])),
      joinCaption(...food.measures.map(({ name, grams }) => `${name} (${formatGrams(grams)})`)),
    ]),
  );
}

export async function renderPracticeDocument(
  context: DocumentContext,
  profile: Profile,
  state: LocalState,
  onProgress?: ProgressListener,
): Promise<Html> {
  const { t } = context;
  const renderChapter = (record: PatientRecord) => ({
    link: html`<p><a href="#${record.patient.id}">${record.patient.name}</a></p>`,
    content: html`<section class="chapter" id="${record.patient.id}">
      ${renderPatientRecord(context, record)}
    </section>`,
  });
  const chapters = await mapPatientRecords(state, renderChapter, onProgress);
  const foods = renderFoods(context, await readRecords(state, 'foods'));
  const templates = sortByName(await readRecords(state, 'planTemplates')).map(template =>
    renderPlan(context, template),
  );
  const title = t('account.document.practiceTitle');
  const body = html`<h1>${title}</h1>
    <h2>${t('patients.title')}</h2>
    <nav class="columns">${chapters.map(({ link }) => link)}</nav>
    ${chapters.map(({ content }) => content)}
    <section class="chapter">
      ${renderSection(t('account.document.sections.foods'), foods)}
      ${renderSection(t('account.document.sections.templates'), templates)}
    </section>`;
  return renderDocument(context, profile, title, body);
}
