import { buildAssessment } from '../../../tests/builders';
import { findPlanWeight, resolveDailyTargets } from './targets';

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

describe('findPlanWeight', () => {
  const assessments = Object.entries({ '2027-01-04': 80, '2027-02-01': 76, '2027-03-01': 72 }).map(
    ([date, weightKg]) => buildAssessment({ date, weightKg, createdAt: `${date}T12:00:00.000Z` }),
  );

  test('a plan keeps the weight that was the latest when it was saved', () => {
    expect(findPlanWeight({ createdAt: '2027-02-01T12:30:00.000Z' }, assessments)).toBe(76);
  });

  test('a plan saved before any assessment takes the first one', () => {
    expect(findPlanWeight({ createdAt: '2027-01-01T12:00:00.000Z' }, assessments)).toBe(80);
  });
});
