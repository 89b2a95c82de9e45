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
