import { findIndexesWithSum } from './sumSearch';

const VALUE_LISTS = [
  [100, 140],
  [100, 190],
  [0, 300],
];

test('finds the only choice whose sum is within the tolerance', () => {
  expect(findIndexesWithSum(VALUE_LISTS, 292, 5)).toEqual([0, 1, 0]);
});

test('returns null for a target in a gap between sums', () => {
  expect(findIndexesWithSum(VALUE_LISTS, 265, 5)).toBeNull();
});

test.each([
  [196, [0, 0, 0]],
  [194, null],
  [634, [1, 1, 1]],
  [636, null],
])('the tolerance applies to the target %d, outside the range of sums', (target, expected) => {
  expect(findIndexesWithSum(VALUE_LISTS, target, 5)).toEqual(expected);
});
