import fc from 'fast-check';
import { createFakeAdapters } from '../../tests/fakes';
import { ApiError } from '../services/apiError';
import { calculateRetryDelay, SyncLoop } from './syncLoop';

jest.mock('../services/liveUpdates.service', () => ({ connectLiveUpdates: () => () => undefined }));
jest.useFakeTimers();

function setUp() {
  const adapters = createFakeAdapters();
  const runCycle = jest.fn().mockResolvedValue(undefined);
  return { device: adapters.device, runCycle, loop: new SyncLoop(adapters, null, runCycle) };
}

afterEach(() => jest.clearAllTimers());

test('the retry delay is positive and capped at one minute', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), failureCount => {
      const delay = calculateRetryDelay(failureCount);
      return delay >= 500 && delay <= 60_000;
    }),
  );
});

test('requests during a cycle share one more cycle', async () => {
  const { loop, runCycle } = setUp();
  await Promise.all([loop.requestSync(), loop.requestSync(), loop.requestSync()]);
  expect(runCycle).toHaveBeenCalledTimes(2);
});

test('a failed cycle is retried without a request', async () => {
  const { loop, runCycle } = setUp();
  runCycle.mockRejectedValueOnce(new ApiError(503, 'unavailable'));
  loop.start();
  await jest.advanceTimersByTimeAsync(1000);
  expect(runCycle).toHaveBeenCalledTimes(2);
});

test('the first cycle waits for a connection', async () => {
  const { loop, runCycle, device } = setUp();
  device.setOnline(false);
  loop.start();
  await jest.advanceTimersByTimeAsync(120_000);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(runCycle).toHaveBeenCalledTimes(1);
});

test.each([
  [null, true],
  [408, true],
  [429, true],
  [500, true],
  [404, false],
  [409, false],
  [422, false],
])('status %s is retryable: %s', (status, expected) => {
  expect(new ApiError(status, 'code').isRetryable).toBe(expected);
});
