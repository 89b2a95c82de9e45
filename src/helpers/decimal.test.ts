import Big from 'big.js';
import { divideHalfUp } from './decimal';

test.each([
  [1, 8, 2, 0.13],
  [81, 20, 1, 4.1],
  [200, 3, 0, 67],
  [1, 3, 0, 0],
])('%d / %d to %d decimals is %d', (dividend, divisor, fractionDigits, expected) => {
  expect(divideHalfUp(dividend, divisor, fractionDigits)).toBe(expected);
});

test('a Big dividend does not bring its own precision', () => {
  expect(divideHalfUp(new Big(2), 3, 1)).toBe(0.7);
});
