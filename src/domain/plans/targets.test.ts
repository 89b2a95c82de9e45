import { resolveDailyTargets } from './targets';

const PER_KG = { unit: 'gramsPerKg', protein: 1.5, carb: null, fat: null } as const;

test('percent targets become grams of the energy target', () => {
  const percent = { unit: 'percent', protein: 20, carb: 50, fat: 30 } as const;
  expect(resolveDailyTargets(1800, percent, undefined)).toEqual({
    kcal: 1800,
    protein: 90,
    carb: 225,
    fat: 60,
  });
});

test('g/kg targets become grams of the weight', () => {
  expect(resolveDailyTargets(1800, PER_KG, 72)).toMatchObject({ protein: 108, carb: null });
});

test('g/kg targets are absent without a weight', () => {
  expect(resolveDailyTargets(1800, PER_KG, undefined).protein).toBeNull();
});
