import type { DeviceLock } from '../../src/adapters/deviceLock';
import { MILLISECONDS_PER_MINUTE } from '../../src/helpers/calendar';
import { defineControl } from '../preview/device';
import { previewLifecycle } from './system';

const screenLock = defineControl('screenLock', 'Screen lock', ['set', 'none']);
const unlockPrompt = defineControl('unlockPrompt', 'Unlock prompt', [
  'success',
  'cancelled',
  'failed',
]);
const backgroundTime = defineControl('backgroundTime', 'Time in background', [
  'real',
  '4 minutes',
  '6 minutes',
  'clock set back',
]);

const CLOCK_OFFSET_MINUTES = {
  real: { wall: 0, monotonic: 0 },
  '4 minutes': { wall: 4, monotonic: 4 },
  '6 minutes': { wall: 6, monotonic: 6 },
  'clock set back': { wall: -60, monotonic: 0 },
};

export function createPreviewDeviceLock(): DeviceLock {
  return {
    authenticateOwner: async () =>
      screenLock.getValue() === 'none' ? 'unavailable' : unlockPrompt.getValue(),
    readClocks() {
      // Only the reading on return is shifted, so the offset counts as time in the background.
      const isActive = previewLifecycle.getState() === 'active';
      const offset = CLOCK_OFFSET_MINUTES[isActive ? backgroundTime.getValue() : 'real'];
      return {
        wallTime: Date.now() + offset.wall * MILLISECONDS_PER_MINUTE,
        monotonicTime: performance.now() + offset.monotonic * MILLISECONDS_PER_MINUTE,
      };
    },
  };
}
