import { parseNumber } from './parseNumber';

const WEIGHT = { maximum: 400 };
const GRAMS = { maximum: 2000 };
const KCAL = { maximum: 6000, fractionDigits: 0 };
const MONEY = { maximum: 1_000_000, fractionDigits: 2 };

test.each([
  ['72,5', WEIGHT, 72.5],
  ['72.5', WEIGHT, 72.5],
  [' 72 ', WEIGHT, 72],
  ['72,', WEIGHT, 72],
  [',5', WEIGHT, 0.5],
  ['72,500', WEIGHT, 72.5],
  ['0.500', GRAMS, 0.5],
  ['1.800', KCAL, 1800],
  ['1,800', KCAL, 1800],
  ['1 800', KCAL, 1800],
  ['1\u00a0800', KCAL, 1800],
  ['1.200', MONEY, 1200],
  ['1,200.50', MONEY, 1200.5],
  ['1.200,50', MONEY, 1200.5],
  ['1.000.000', MONEY, 1_000_000],
])('%j in %j is %d', (text, context, expected) => {
  expect(parseNumber(text, context)).toBe(expected);
});

test('a text that could be 1.5 or 1500 is ambiguous', () => {
  expect(parseNumber('1.500', GRAMS)).toBe('ambiguous');
});

test.each(['abc', '1e3', '1.2.3', '1,200,50', '12 34', '.', '0x10', 'Infinity'])(
  '%j is invalid',
  text => {
    expect(parseNumber(text, MONEY)).toBe('invalid');
  },
);
