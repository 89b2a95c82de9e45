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
]);

const OFFSET_MINUTES = { real: 0, '4 minutes': 4, '6 minutes': 6 };

export function createPreviewDeviceLock(): DeviceLock {
  return {
    authenticateOwner: async () =>
      screenLock.getValue() === 'none' ? 'unavailable' : unlockPrompt.getValue(),
    getUptimeMilliseconds() {
      // Only the reading on return is shifted, so the offset counts as time in the background.
      const isActive = previewLifecycle.getState() === 'active';
      const offsetMinutes = OFFSET_MINUTES[isActive ? backgroundTime.getValue() : 'real'];
      return performance.now() + offsetMinutes * MILLISECONDS_PER_MINUTE;
    },
  };
}
