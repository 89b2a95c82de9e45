import asset from '../../../assets/foods/usdaSr28.json';
import type { Language } from '../../i18n/languages';
import { LIMITS } from '../../types/generated/limits';
import { findAllergyMatches } from './allergies';
import { createDefaultPortion } from './food';
import { decodeReferenceCatalog, type ReferenceFoodAsset } from './referenceFoods';
import { searchFoods } from './search';

const decodeCatalog = (language: Language) =>
  decodeReferenceCatalog(asset as unknown as ReferenceFoodAsset, language);
const { foods, prefixIndex } = decodeCatalog('en');
const portugueseFoods = decodeCatalog('pt-BR').foods;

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
  ['bread', 'Bread, whole-wheat, commercially prepared'],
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
    for (const catalogFoods of [foods, portugueseFoods]) {
      expect(searchFoods(catalogFoods, query, prefixIndex)).toEqual(
        searchFoods(catalogFoods, query),
      );
    }
  },
);

test('a banana starts as one fruit, not as a cup of slices', () => {
  const [banana] = searchFoods(foods, 'banana', prefixIndex).map(createDefaultPortion);

  expect(banana).toMatchObject({ grams: 118, measure: { name: 'medium' } });
});

describe('in Portuguese', () => {
  test('an everyday food has a Portuguese name and measures, and its published values', () => {
    expect(portugueseFoods.find(food => food.id === 'usda:20045')).toMatchObject({
      name: 'Arroz branco, cozido',
      sourceName: 'Rice, white, long-grain, regular, enriched, cooked',
      kcal100: 130,
      measures: [{ name: 'xícara', grams: 158 }],
    });
  });

  test.each([
    ['feijao carioca', 'Feijão carioca ou rajado, cozido'],
    ['azeite de oliva', 'Azeite de oliva'],
    ['castanha do pará', 'Castanha-do-pará'],
    ['leite em pó', 'Leite em pó integral'],
    ['iogurte natural', 'Iogurte natural, integral'],
    ['couve', 'Couve, crua'],
    ['oats', 'Aveia em flocos'],
    ['pato cru', 'Duck, domesticated, meat only, raw'],
  ])('%s finds %s first', (query, name) => {
    expect(searchFoods(portugueseFoods, query, prefixIndex)[0]?.name).toBe(name);
  });

  test.each(['milk', 'egg', 'gluten', 'peanut', 'soy', 'seafood', 'sesame', 'pork', 'vegan'])(
    'a translation keeps the flag of an allergy to %s',
    allergy => {
      const isFlagged = (name: string) => findAllergyMatches(name, allergy).length > 0;
      const unflaggedNames = portugueseFoods
        .filter(({ name, sourceName }) => name !== sourceName)
        .filter(({ name, sourceName }) => isFlagged(sourceName) && !isFlagged(name))
        .map(food => food.name);

      expect(unflaggedNames).toEqual([]);
    },
  );
});
