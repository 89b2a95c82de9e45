import { createDefaultPortion, detectKilojoules } from './food';

const RICE = {
  id: 'rice',
  name: 'Rice',
  kcal100: 130,
  protein100: 2.7,
  carb100: 28,
  fat100: 0.3,
  measures: [],
};

describe('detectKilojoules', () => {
  test('544 with the macros of rice looks like 130 kcal in kJ', () => {
    expect(detectKilojoules({ ...RICE, kcal100: 544 })).toBe(130);
  });

  test.each([
    ['rice', RICE],
    ['wine', { kcal100: 85, protein100: 0, carb100: 2.6, fat100: 0 }],
    ['water', { kcal100: 0, protein100: 0, carb100: 0, fat100: 0 }],
    ['an unfinished form', { ...RICE, kcal100: 544, fat100: NaN }],
  ])('%s gets no hint', (_, nutrients) => {
    expect(detectKilojoules(nutrients)).toBeNull();
  });
});

describe('createDefaultPortion', () => {
  test('a food without measures is a snapshot of 100 g', () => {
    expect(createDefaultPortion(RICE)).toEqual({
      foodId: 'rice',
      foodName: 'Rice',
      kcal100: 130,
      protein100: 2.7,
      carb100: 28,
      fat100: 0.3,
      grams: 100,
      measure: null,
    });
  });

  test('an energy-dense food without measures is 30 g', () => {
    expect(createDefaultPortion({ ...RICE, kcal100: 884 }).grams).toBe(30);
  });

  test('the first measure that is a plausible portion is used', () => {
    const cup = { name: 'cup', grams: 158 };
    const measures = [{ name: 'grain', grams: 0.1 }, { name: 'pot', grams: 1500 }, cup];

    expect(createDefaultPortion({ ...RICE, measures })).toMatchObject({ grams: 158, measure: cup });
  });
});
