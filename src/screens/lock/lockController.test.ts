import { createFakeAdapters } from '../../../tests/fakes';
import { LOCK_TIMEOUT_MILLISECONDS, LockController } from './lockController';

const TEXTS = { title: 'Unlock', cancelLabel: 'Cancel', passcodeLabel: 'Use passcode' };
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function startController(startsLocked: boolean, adapters = createFakeAdapters()) {
  const controller = new LockController(adapters, () => TEXTS, startsLocked);
  controller.watchLifecycle();
  const { deviceLock, device } = adapters;
  return { deviceLock, device, getState: controller.state.getState };
}

test('a cold start stays locked until the prompt succeeds', async () => {
  const { getState } = startController(true);
  expect(getState().isLocked).toBe(true);
  await flushPromises();
  expect(getState().isLocked).toBe(false);
});

test('a start in the background does not prompt', () => {
  const adapters = createFakeAdapters();
  adapters.device.setLifecycleState('background');
  expect(startController(true, adapters).deviceLock.promptCount).toBe(0);
});

test('the timeout counts from the first state that is not active', () => {
  const { deviceLock, device, getState } = startController(false);
  device.setLifecycleState('background');
  deviceLock.elapsedTime += LOCK_TIMEOUT_MILLISECONDS;
  device.setLifecycleState('inactive');
  device.setLifecycleState('active');
  expect(getState().isLocked).toBe(true);
});

test('setting the time back to when the app was left does not skip the lock', () => {
  const { deviceLock, device, getState } = startController(false);
  const readWallClock = jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  device.setLifecycleState('background');
  deviceLock.elapsedTime += LOCK_TIMEOUT_MILLISECONDS;
  device.setLifecycleState('active');
  readWallClock.mockRestore();
  expect(getState().isLocked).toBe(true);
});

test('short visits to the background do not add up', () => {
  const { deviceLock, device, getState } = startController(false);
  for (let visit = 0; visit < 2; visit += 1) {
    device.setLifecycleState('background');
    deviceLock.elapsedTime += LOCK_TIMEOUT_MILLISECONDS - 1;
    device.setLifecycleState('active');
  }
  expect(getState().isLocked).toBe(false);
});

test('a cancelled prompt stays locked and is not shown again by itself', async () => {
  const adapters = createFakeAdapters();
  adapters.deviceLock.promptResult = 'cancelled';
  const { deviceLock, device, getState } = startController(true, adapters);
  device.setLifecycleState('inactive');
  await flushPromises();
  device.setLifecycleState('active');
  expect([getState().isLocked, deviceLock.promptCount]).toEqual([true, 1]);
});

test('time spent on the prompt does not lock the app again', async () => {
  const { deviceLock, device, getState } = startController(true);
  device.setLifecycleState('inactive');
  deviceLock.elapsedTime += LOCK_TIMEOUT_MILLISECONDS;
  await flushPromises();
  device.setLifecycleState('active');
  expect(getState().isLocked).toBe(false);
});
