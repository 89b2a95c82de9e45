import { buildAssessment } from '../../tests/builders';
import {
  calculateEnergyTarget,
  calculateRestingEnergy,
  findActivityFactor,
  findLeanMass,
  type EnergyInputs,
} from './energyNeeds';

const inputs: EnergyInputs = { sex: 'F', age: 34, weightKg: 72, heightCm: 170, leanMassKg: 50 };

test.each([
  ['mifflinStJeor', 1451.5],
  ['harrisBenedict', 1492.817],
  ['faoWhoUnu', 1430.672],
  ['cunningham', 1600],
] as const)('%s gives %d kcal at rest', (equation, kcal) => {
  expect(calculateRestingEnergy(equation, inputs)).toEqual({ status: 'calculated', kcal });
});

test.each([
  ['mifflinStJeor', 'outsideAges'],
  ['harrisBenedict', 'outsideAges'],
  ['cunningham', 'outsideAges'],
  ['faoWhoUnu', 'calculated'],
] as const)('for a child, %s is %s', (equation, expected) => {
  expect(calculateRestingEnergy(equation, { ...inputs, age: 9 }).status).toBe(expected);
});

test.each([
  ['mifflinStJeor', 'needsSex'],
  ['cunningham', 'calculated'],
] as const)('without coefficients for a sex, %s is %s', (equation, expected) => {
  expect(calculateRestingEnergy(equation, { ...inputs, sex: null }).status).toBe(expected);
});

test('an equation outside its ages does not ask for coefficients', () => {
  const { status } = calculateRestingEnergy('mifflinStJeor', { ...inputs, age: 9, sex: null });
  expect(status).toBe('outsideAges');
});

test('Cunningham needs a lean mass', () => {
  const { status } = calculateRestingEnergy('cunningham', { ...inputs, leanMassKg: null });
  expect(status).toBe('needsLeanMass');
});

test.each([
  [55, 25, 55],
  [null, 25, 54],
  [null, null, null],
])('lean mass %s and body fat %s give a lean mass of %s', (leanMassKg, bodyFatPct, expected) => {
  expect(findLeanMass(buildAssessment({ weightKg: 72, leanMassKg, bodyFatPct }))).toBe(expected);
});

test.each([
  ['sedentary', 1.53],
  ['moderate', 1.76],
  ['extreme', 2.25],
] as const)('level %s has the FAO factor %d', (level, expected) => {
  expect(findActivityFactor('faoWhoUnu', level).factor).toBe(expected);
});

test('the target is the expenditure plus the adjustment', () => {
  expect(calculateEnergyTarget(1451.5, 1.55, -500)).toEqual({
    expenditureKcal: 2250,
    neededKcal: 1750,
    kcalTarget: 1750,
  });
});

test.each([
  [1000, 1.2, -500, 800],
  [3000, 2.25, 0, 6000],
])('%d kcal × %d with %d kcal is clamped to %d', (restingKcal, factor, adjustment, expected) => {
  expect(calculateEnergyTarget(restingKcal, factor, adjustment).kcalTarget).toBe(expected);
});
