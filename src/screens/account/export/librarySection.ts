/** The practice's own foods and plan templates. */
import { MACROS } from '../../../domain/nutrients';
import { html, splitAtSlot } from '../../../helpers/html';
import { joinCaption, sortByName } from '../../../helpers/text';
import { readRecords } from '../../../sync/exportReader';
import type { Food } from '../../../types/records';
import type { DocumentContext } from './documentContext';
import { renderRows, renderTableFrame } from './documentParts';
import { renderPlan } from './planSection';
import type { PracticeExport } from './practiceExport';

const FOOD_COLUMNS = ['name', 'kcal100', 'protein100', 'carb100', 'fat100', 'measures'] as const;
/** An imported library has thousands of foods, too many to format without yielding. */
const FOODS_PER_APPEND = 50;

function listFoodCells({ t, formatter }: DocumentContext, food: Food): string[] {
  const formatGrams = (grams: number) =>
    t('plans.grams', { grams: formatter.formatDecimal(grams, 2) });
  return [
    food.name,
    t('plans.kcal', { kcal: formatter.formatDecimal(food.kcal100) }),
    ...MACROS.map(macro => formatGrams(food[`${macro}100`])),
    joinCaption(...food.measures.map(({ name, grams }) => `${name} (${formatGrams(grams)})`)),
  ];
}

export async function writeFoods(context: DocumentContext, { state, appendText }: PracticeExport) {
  const { t } = context;
  const foods = sortByName(await readRecords(state, 'foods'));
  if (foods.length === 0) {
    return;
  }
  const headings = FOOD_COLUMNS.map(column => t(`foods.fields.${column}`));
  const [opening, closing] = splitAtSlot(
    slot =>
      html`<h2 class="chapter">${t('account.document.sections.foods')}</h2>
        ${renderTableFrame(headings, slot)}`,
  );
  await appendText(opening);
  for (let start = 0; start < foods.length; start += FOODS_PER_APPEND) {
    const batch = foods.slice(start, start + FOODS_PER_APPEND);
    await appendText(renderRows(batch.map(food => listFoodCells(context, food))).markup);
  }
  await appendText(closing);
}

export async function writeTemplates(
  context: DocumentContext,
  { state, appendText }: PracticeExport,
) {
  const templates = sortByName(await readRecords(state, 'planTemplates'));
  if (templates.length > 0) {
    const title = context.t('account.document.sections.templates');
    await appendText(html`<h2 class="chapter">${title}</h2>`.markup);
  }
  for (const template of templates) {
    await appendText(renderPlan(context, template).markup);
  }
}
