import {
  calculateBmi,
  calculateLeanMass,
  calculateWaistHipRatio,
  classifyBmi,
  classifyWaistHipRisk,
  classifyWaistRisk,
  findRiskReferenceSex,
} from './anthropometry';

test.each([
  [72, 170, 24.9],
  [72.5, 170, 25.1],
  [30, 130, 17.8],
  [96.6, 200, 24.2],
])('%d kg at %d cm is BMI %d', (weightKg, heightCm, expected) => {
  expect(calculateBmi({ weightKg, heightCm })).toBe(expected);
});

test('a BMI that rounds up to 25.0 is overweight', () => {
  expect(classifyBmi(calculateBmi({ weightKg: 72.14, heightCm: 170 }), 30)).toBe('overweight');
});

test.each([
  [15.9, 'severeThinness'],
  [16, 'moderateThinness'],
  [17, 'mildThinness'],
  [18.5, 'normal'],
  [25, 'overweight'],
  [30, 'obesity1'],
  [35, 'obesity2'],
  [40, 'obesity3'],
])('an adult BMI of %d is %s', (bmi, expected) => {
  expect(classifyBmi(bmi, 30)).toBe(expected);
});

test.each([
  [21.9, 'underweight'],
  [22, 'normal'],
  [27, 'normal'],
  [27.1, 'overweight'],
])('a BMI of %d at age 70 is %s', (bmi, expected) => {
  expect(classifyBmi(bmi, 70)).toBe(expected);
});

test.each([
  [18, null],
  [19, 'overweight'],
  [59, 'overweight'],
  [60, 'normal'],
])('at age %d a BMI of 26 has class %s', (age, expected) => {
  expect(classifyBmi(26, age)).toBe(expected);
});

test.each([
  ['F', 80, 'notIncreased'],
  ['F', 88, 'increased'],
  ['F', 88.1, 'substantiallyIncreased'],
  ['M', 94, 'notIncreased'],
  ['M', 102, 'increased'],
  ['M', 102.1, 'substantiallyIncreased'],
] as const)('for sex %s a waist of %d cm is %s', (sex, waistCm, expected) => {
  expect(classifyWaistRisk(waistCm, sex)).toBe(expected);
});

test('a waist-hip ratio that rounds up to the cut-off is at risk', () => {
  expect(classifyWaistHipRisk(calculateWaistHipRatio(84.5, 100), 'F')).toBe(
    'substantiallyIncreased',
  );
});

test.each([
  ['F', 19, 'F'],
  ['F', 18, null],
  ['other', 40, null],
] as const)('sex %s at age %d uses the risk cut-offs of %s', (sex, age, expected) => {
  expect(findRiskReferenceSex(sex, age)).toBe(expected);
});

test('lean mass is the weight without its fat', () => {
  expect(calculateLeanMass(72, 28.4)).toBe(51.6);
});
