import { buildMeal, buildMealItem } from '../../tests/builders';
import { createPlanFormatter } from '../components/plans/planFormatter';
import { createFormatter } from '../helpers/formatter';
import { createI18n } from '../i18n';
import { calculateDayTotals, calculateKcal, calculateTotals } from './nutrients';

test('150 g of rice gives 195 kcal, P 4.1, C 42.0 and F 0.5', () => {
  expect(calculateTotals([buildMealItem({ grams: 150 })])).toMatchObject({
    kcal: 195,
    protein: 4.1,
    carb: 42,
    fat: 0.5,
  });
});

test('a half rounds up in decimal arithmetic', () => {
  const item = buildMealItem({ grams: 150, protein100: 4.1, fat100: 0.3 });
  expect(calculateTotals([item])).toMatchObject({ protein: 6.2, fat: 0.5 });
});

test.each([
  ['en', '1,235\u00a0kcal'],
  ['pt-BR', '1.235\u00a0kcal'],
] as const)('950 g at 130 kcal per 100 g is shown in %s as %s', (language, expected) => {
  const { t } = createI18n(language);
  const options = { language, t, timeZone: 'UTC', currency: 'BRL', today: '2027-01-11' };
  const { formatKcal } = createPlanFormatter(t, createFormatter(options));
  expect(formatKcal(calculateTotals([buildMealItem({ grams: 950 })]).kcal)).toBe(expected);
});

test("energy comes from the food's kcal value, not from its macros", () => {
  const wine = buildMealItem({ grams: 200, kcal100: 85, protein100: 0, carb100: 2.6, fat100: 0 });
  expect(calculateTotals([wine]).kcal).toBe(170);
});

test('day totals are rounded once, after summing the meals', () => {
  expect(calculateDayTotals([buildMeal(), buildMeal()])).toMatchObject({ protein: 8.1, fat: 0.9 });
});

test('shares divide the energy from macros at 4, 4 and 9 kcal per gram', () => {
  const item = buildMealItem({ kcal100: 900, protein100: 9, carb100: 18, fat100: 4 });
  expect(calculateTotals([item]).energyShares).toEqual({ protein: 25, carb: 50, fat: 25 });
});

test('an empty day has no shares', () => {
  expect(calculateDayTotals([]).energyShares).toEqual({ protein: 0, carb: 0, fat: 0 });
});

test('substitutions are left out of the totals', () => {
  expect(calculateTotals([buildMealItem({ substitutions: [buildMealItem()] })]).kcal).toBe(195);
});

test('energy alone is summed before it is rounded', () => {
  const item = buildMealItem({ grams: 25, kcal100: 130 });
  expect(calculateKcal([item, item])).toBe(65);
});
