import type { DeviceLock } from '../../src/adapters/deviceLock';

// PLACEHOLDER
export function createPreviewDeviceLock(): DeviceLock {
  return {};
}
