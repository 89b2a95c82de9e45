import fc from 'fast-check';
import { buildMeal, buildMealItem } from '../../../tests/builders';
import type { MealItem } from '../../types/records';
import { calculateTotals } from '../nutrients';
import { fitToTarget, type FitTargets } from './fitToTarget';
import { applyChanges, listItems } from './mealEdits';

const PARAMETERS = { seed: 20, numRuns: 300 };
const NO_MACROS = { protein: null, carb: null, fat: null };
const ALL_STEPS = Array.from({ length: 2000 }, (_, index) => index + 1).filter(
  grams => grams < 20 || grams % 5 === 0,
);

const CHICKEN = { kcal100: 165, protein100: 31, carb100: 0, fat100: 3.6 };
const OIL = { kcal100: 884, protein100: 0, carb100: 0, fat100: 100 };

function fitItems(items: MealItem[], targets: Partial<FitTargets> & { kcal: number }) {
  const meals = [buildMeal({ items })];
  const result = fitToTarget(meals, { ...NO_MACROS, ...targets });
  return { ...result, items: listItems(applyChanges(meals, result.changes)) };
}

const sumKcal = (items: MealItem[]) =>
  items.reduce((sum, item) => sum + (item.grams * item.kcal100) / 100, 0);

function listAllowedGrams({ grams, isLocked }: MealItem): number[] {
  return isLocked ? [grams] : ALL_STEPS.filter(step => step >= grams / 2 && step <= grams * 2);
}

const itemArbitrary = fc
  .record({
    grams: fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 2000 })),
    kcal100: fc.integer({ min: 0, max: 950 }),
    protein100: fc.integer({ min: 0, max: 100 }),
    carb100: fc.integer({ min: 0, max: 100 }),
    fat100: fc.integer({ min: 0, max: 100 }),
    isLocked: fc.boolean(),
  })
  .map(buildMealItem);
const macroArbitrary = fc.option(fc.integer({ min: 0, max: 400 }), { freq: 2 });

/** A plan with a target that some choice of allowed amounts meets within 2%. */
const reachableCaseArbitrary = fc
  .record({
    choices: fc.array(fc.tuple(itemArbitrary, fc.nat()), { minLength: 1, maxLength: 12 }),
    errorPerMille: fc.integer({ min: -20, max: 20 }),
    macros: fc.record({ protein: macroArbitrary, carb: macroArbitrary, fat: macroArbitrary }),
  })
  .map(({ choices, errorPerMille, macros }) => {
    const solution = choices.map(([item, index]) => {
      const allowedGrams = listAllowedGrams(item);
      return { ...item, grams: allowedGrams[index % allowedGrams.length] as number };
    });
    const kcal = sumKcal(solution) / (1 + errorPerMille / 1000);
    return { items: choices.map(([item]) => item), targets: { ...macros, kcal } };
  })
  .filter(({ targets }) => targets.kcal > 0);

test('lands within 2% of an energy target that the bounds and steps can reach', () => {
  const property = fc.property(reachableCaseArbitrary, ({ items, targets }) => {
    const errorKcal = Math.abs(sumKcal(fitItems(items, targets).items) - targets.kcal);
    expect(errorKcal).toBeLessThanOrEqual(targets.kcal * 0.02 + 1e-5);
  });
  fc.assert(property, PARAMETERS);
});

test('never moves a locked item', () => {
  const property = fc.property(reachableCaseArbitrary, ({ items, targets }) => {
    const fittedItems = fitItems(items, targets).items;
    expect(fittedItems.filter(item => item.isLocked)).toEqual(items.filter(item => item.isLocked));
  });
  fc.assert(property, PARAMETERS);
});

test('moves an item only to a practical step between half and double its amount', () => {
  const property = fc.property(reachableCaseArbitrary, ({ items, targets }) => {
    for (const { before, after } of fitItems(items, targets).changes) {
      expect(listAllowedGrams(before)).toContain(after.grams);
    }
  });
  fc.assert(property, PARAMETERS);
});

test('keeps the proportions when only energy has a target', () => {
  const items = [buildMealItem({ grams: 400 }), buildMealItem({ ...CHICKEN, grams: 200 })];
  expect(fitItems(items, { kcal: 1275 }).items.map(item => item.grams)).toEqual([600, 300]);
});

test('changes nothing in a plan that meets its target', () => {
  const items = [buildMealItem({ grams: 618 }), buildMealItem({ ...OIL, grams: 13 })];
  expect(fitItems(items, { kcal: 918 }).changes).toEqual([]);
});

test('meets macro targets that the foods allow', () => {
  const items = [
    buildMealItem({ grams: 700 }),
    buildMealItem({ ...CHICKEN, grams: 200 }),
    buildMealItem({ ...OIL, grams: 30 }),
  ];
  const result = fitItems(items, { kcal: 1500, protein: 110, fat: 45 });
  const totals = calculateTotals(result.items);
  expect(Math.abs(totals.protein - 110)).toBeLessThan(5);
  expect(Math.abs(totals.fat - 45)).toBeLessThan(3);
});

test('reports macro targets that the foods do not allow', () => {
  const result = fitItems([buildMealItem({ grams: 1000 })], { kcal: 1500, protein: 120 });
  expect(result).toMatchObject({ reachesEnergy: true, reachesMacros: false });
});

test('reports an unreachable target and goes as close as the bounds allow', () => {
  const result = fitItems([buildMealItem({ grams: 150 })], { kcal: 1800 });
  expect(result).toMatchObject({ reachesEnergy: false, items: [{ grams: 300 }] });
});
