import { requiresLock } from './lockTimeout';

test.each([
  ['just under 5 minutes', 299, 299, false],
  ['exactly 5 minutes', 300, 300, true],
  ['an hour asleep', 3600, 20, true],
  ['4 minutes asleep', 240, 20, false],
  ['6 minutes with the clock set back by 5', 60, 360, true],
  ['the clock set to before the app was left', -3600, 20, true],
  ['an hour asleep with the clock set back to when the app was left', 0, 20, true],
  ['a network time correction', 58, 60, false],
])('%s', (_description, wallSeconds, monotonicSeconds, expected) => {
  const start = { wallTime: 1_800_000_000_000, monotonicTime: 5000 };
  const end = {
    wallTime: start.wallTime + wallSeconds * 1000,
    monotonicTime: start.monotonicTime + monotonicSeconds * 1000,
  };
  expect(requiresLock(start, end)).toBe(expected);
});
