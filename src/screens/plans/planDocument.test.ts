import {
  buildAccount,
  buildMeal,
  buildMealItem,
  buildPatient,
  buildPlan,
} from '../../../tests/builders';
import { createFormatter } from '../../helpers/formatter';
import { createI18n } from '../../i18n';
import type { Plan } from '../../types/records';
import { renderPlanDocument } from './planDocument';

function renderMarkup(overrides: Partial<Plan> = {}): string {
  const { t } = createI18n('en');
  return renderPlanDocument({
    plan: buildPlan(overrides),
    patient: buildPatient({ notes: 'History of binge eating' }),
    author: buildAccount({ registerNumber: 'CRN-3 12345' }),
    formatter: createFormatter({
      language: 'en',
      timeZone: 'UTC',
      currency: 'BRL',
      today: '2027-01-11',
      t,
    }),
    t,
  }).markup;
}

test('names the nutritionist and the register number', () => {
  expect(renderMarkup()).toMatch(/Marina Costa[^]*CRN-3 12345/);
});

test('lists measures, substitutions and instructions in order', () => {
  const item = buildMealItem({
    measure: { name: 'cup', grams: 75 },
    substitutions: [buildMealItem({ foodName: 'Potato' })],
  });
  const meals = [buildMeal({ items: [item], instructions: 'Add salad' })];
  expect(renderMarkup({ meals, instructions: 'Drink water' })).toMatch(
    /2 cups \(150 g\)[^]*or Potato[^]*Add salad[^]*Drink water/,
  );
});

test('holds no clinical notes', () => {
  expect(renderMarkup()).not.toContain('binge');
});

test('keeps typed markup as text', () => {
  expect(renderMarkup({ name: '<b>Cut</b>' })).toContain('<h1>&lt;b&gt;Cut&lt;/b&gt;</h1>');
});
