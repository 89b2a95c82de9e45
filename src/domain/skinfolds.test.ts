import { buildSkinfolds, estimateBodyFat, SKINFOLD_EQUATIONS } from './skinfolds';

const { jacksonPollock3, jacksonPollock7, durninWomersley } = SKINFOLD_EQUATIONS;

test.each([
  ['Jackson-Pollock 3', jacksonPollock3.F, 60, 24.1],
  ['Jackson-Pollock 7', jacksonPollock7.M, 140, 20],
  ['Durnin-Womersley', durninWomersley.F, 80, 34.3],
])('%s estimates body fat from folds of 20 mm', (_name, equation, sumMm, bodyFatPct) => {
  expect(estimateBodyFat(equation, 30, () => 20)).toEqual({
    status: 'estimated',
    sumMm,
    bodyFatPct,
  });
});

test.each([
  ['F', 19, 1.0193],
  ['F', 20, 1.0165],
  ['F', 30, 1.0159],
  ['F', 40, 1.0109],
  ['F', 50, 1.0049],
  ['M', 19, 1.036],
  ['M', 20, 1.0367],
  ['M', 30, 1.0334],
  ['M', 40, 1.022],
  ['M', 50, 1.0157],
] as const)('Durnin-Womersley for %s at %d gives 100 mm a density of %d', (sex, age, expected) => {
  expect(durninWomersley[sex].calculateDensity(100, age)).toBeCloseTo(expected, 6);
});

test('a missing site gives no estimate', () => {
  const estimate = estimateBodyFat(jacksonPollock3.F, 30, site => (site === 'thighMm' ? null : 20));
  expect(estimate).toEqual({ status: 'incomplete' });
});

test.each([17, 56])('age %d is outside Jackson-Pollock for women', age => {
  expect(estimateBodyFat(jacksonPollock3.F, age, () => 20)).toEqual({
    status: 'outsideAges',
    minimum: 18,
    maximum: 55,
  });
});

test('a sum that would give under 2 % body fat is implausible', () => {
  expect(estimateBodyFat(jacksonPollock3.M, 20, () => 2).status).toBe('implausible');
});

test('a sum past the turning point of the curve is implausible', () => {
  expect(estimateBodyFat(jacksonPollock7.F, 30, () => 90).status).toBe('implausible');
});

test('only the sites of the protocol are stored', () => {
  expect(buildSkinfolds('jacksonPollock3', 'M', () => 12)).toMatchObject({
    chestMm: 12,
    tricepsMm: null,
  });
});

test('a protocol without any value is not stored', () => {
  expect(buildSkinfolds('jacksonPollock3', 'M', () => null)).toBeNull();
});
