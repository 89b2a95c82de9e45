import type { HealthStore } from '../../src/adapters/healthStore';
import { toWallClock } from '../../src/helpers/calendar';
import { defineControl, device } from '../preview/device';
import { toActiveEnergyDays, TYPICAL_FORTNIGHT, type EnergySeries } from '../seed/activeEnergy';
import { previewDeviceLocale } from './system';

const permission = defineControl('healthPermission', 'Health permission', [
  'granted',
  'denied',
  'deniedOrEmpty',
  'unavailable',
]);
const watchData = defineControl('watchData', 'Watch data', [
  'fortnight',
  'afterWorkout',
  'threeDays',
  'none',
  'unreadable',
]);

const SERIES = {
  fortnight: TYPICAL_FORTNIGHT,
  afterWorkout: [...TYPICAL_FORTNIGHT.slice(0, -1), 640],
  threeDays: [450, 500, 560],
  none: [],
} satisfies Record<string, EnergySeries>;

export function createPreviewHealthStore(): HealthStore {
  return {
    source: 'HealthKit',
    // The permission control holds the user's answer.
    requestPermission: async () => undefined,
    async readActiveEnergy(dayCount) {
      const status = permission.getValue();
      const seriesName = watchData.getValue();
      if (status !== 'granted') {
        return { status };
      }
      if (seriesName === 'unreadable') {
        throw new Error('Simulated health store error');
      }
      const today = toWallClock(Date.now(), previewDeviceLocale.getTimeZone()).date;
      return { status, days: toActiveEnergyDays(SERIES[seriesName].slice(-dayCount), today) };
    },
    async openSettings() {
      device.sharedItems.push({ kind: 'url', content: 'health-settings:' });
    },
  };
}
