import asset from '../../../assets/foods/usdaSr28.json';
import { LIMITS } from '../../types/generated/limits';
import { createDefaultPortion } from './food';
import { decodeReferenceCatalog, type ReferenceFoodAsset } from './referenceFoods';
import { searchFoods } from './search';

const { foods, prefixIndex } = decodeReferenceCatalog(asset as unknown as ReferenceFoodAsset);

function isWithin(value: number, limits: { minimum: number; maximum: number }): boolean {
  return value >= limits.minimum && value <= limits.maximum;
}

test('the catalog has every SR28 food once', () => {
  expect(new Set(foods.map(food => food.id)).size).toBe(8789);
});

test('a food has its published values and measures', () => {
  expect(foods.find(food => food.id === 'usda:01123')).toMatchObject({
    name: 'Egg, whole, raw, fresh',
    kcal100: 143,
    protein100: 12.56,
    carb100: 0.72,
    fat100: 9.51,
    measures: [
      { name: 'large', grams: 50 },
      { name: 'extra large', grams: 56 },
    ],
  });
});

test('every default portion is within the limits of the API', () => {
  const fields = ['grams', 'kcal100', 'protein100', 'carb100', 'fat100'] as const;
  const invalidPortions = foods
    .map(createDefaultPortion)
    .filter(
      portion =>
        portion.foodName.length > LIMITS.FoodPortion.foodName.maxLength ||
        !fields.every(field => isWithin(portion[field], LIMITS.FoodPortion[field])),
    );

  expect(invalidPortions).toEqual([]);
});

test('every measure is within the limits of the API', () => {
  const invalidMeasures = foods
    .flatMap(food => food.measures)
    .filter(({ name, grams }) => !name || !isWithin(grams, LIMITS.HouseholdMeasure.grams));

  expect(invalidMeasures).toEqual([]);
});

test.each([
  ['egg', 'Egg, whole, raw, fresh'],
  ['rice', 'Rice, white, long-grain, regular, enriched, cooked'],
  ['banana', 'Bananas, raw'],
  ['milk', 'Milk, whole, 3.25% milkfat, with added vitamin D'],
  ['chicken breast', 'Chicken, broilers or fryers, breast, meat only, cooked, roasted'],
  ['apple', 'Apples, raw, with skin'],
  ['almonds', 'Nuts, almonds'],
  ['azeite', 'Oil, olive, salad or cooking'],
  ['ovo', 'Egg, whole, raw, fresh'],
  ['feijão preto', 'Beans, black, mature seeds, cooked, boiled, without salt'],
])('%s puts %s in the top five', (query, name) => {
  const topFive = searchFoods(foods, query, prefixIndex).slice(0, 5);

  expect(topFive.map(food => food.name)).toContain(name);
});

test.each(['c', 'ch b', 'berry', 'couve', 'peito de frango', '2% milk', 'zzz'])(
  'the prefix index does not change the results of %s',
  query => {
    expect(searchFoods(foods, query, prefixIndex)).toEqual(searchFoods(foods, query));
  },
);
