import type { DeviceLock } from '../../src/adapters/deviceLock';

// PLACEHOLDER
export function createFakeDeviceLock(): DeviceLock {
  return {};
}
