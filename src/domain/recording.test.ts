import { formatElapsedTime, toDurationSeconds } from './recording';

test.each([
  [0, '00:00'],
  [59.9, '00:59'],
  [1421, '23:41'],
  [5400, '90:00'],
])('%d seconds are formatted as %s', (seconds, expected) => {
  expect(formatElapsedTime(seconds)).toBe(expected);
});

test.each([
  [200, 1],
  [61_900, 61],
  [5_403_000, 5400],
])('%i milliseconds are stored as %i seconds', (milliseconds, expected) => {
  expect(toDurationSeconds(milliseconds)).toBe(expected);
});
