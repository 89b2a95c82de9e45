import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  querySources,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { ActiveEnergyDay, HealthStore } from './healthStore';
import { getRecentLocalDays, type LocalDays } from './localDays';

const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const READ_PERMISSION = { toRead: [ACTIVE_ENERGY] } as const;
/** Apple's devices are `com.apple.health.<id>`, and manual entries are `com.apple.Health`. */
const APPLE_SOURCE_PATTERN = /^com\.apple\.health(\.|$)/i;
const HEALTH_APP_URL = 'x-apple-health://';

type Source = NonNullable<FilterForSamples['sources']>[number];

function toDateFilter({ start, end }: LocalDays) {
  return { startDate: new Date(start), endDate: new Date(end) };
}

/**
 * A source does not name its hardware, so one of its samples is inspected. Another maker's app
 * counts as a wearable, since it writes its watch's data from the phone.
 */
async function isWearableSource(source: Source, localDays: LocalDays): Promise<boolean> {
  if (!APPLE_SOURCE_PATTERN.test(source.bundleIdentifier)) {
    return true;
  }
  const [sample] = await queryQuantitySamples(ACTIVE_ENERGY, {
    limit: 1,
    unit: 'kcal',
    filter: { date: toDateFilter(localDays), sources: [source] },
  });
  return sample?.sourceRevision.productType?.startsWith('Watch') ?? false;
}

/** A statistics query counts overlapping sources once; a sum of samples would not. */
async function sumByDay(sources: Source[], localDays: LocalDays): Promise<ActiveEnergyDay[]> {
  const buckets = await queryStatisticsCollectionForQuantity(
    ACTIVE_ENERGY,
    ['cumulativeSum'],
    new Date(localDays.start),
    { day: 1 },
    { unit: 'kcal', filter: { date: toDateFilter(localDays), sources } },
  );
  return buckets.flatMap(({ startDate, sumQuantity }) => {
    const date = startDate && localDays.findDate(startDate.getTime());
    const activeKcal = sumQuantity?.quantity ?? 0;
    return date && activeKcal > 0 ? [{ date, activeKcal }] : [];
  });
}

export function createHealthKitStore(getTimeZone: () => string): HealthStore {
  return {
    source: 'HealthKit',

    async requestPermission() {
      if (isHealthDataAvailable()) {
        await requestAuthorization(READ_PERMISSION);
      }
    },

    async readActiveEnergy(dayCount) {
      if (!isHealthDataAvailable()) {
        return { status: 'unavailable' };
      }
      // A query before the first authorisation request fails.
      const requestStatus = await getRequestStatusForAuthorization(READ_PERMISSION);
      if (requestStatus !== AuthorizationRequestStatus.unnecessary) {
        return { status: 'denied' };
      }
      const localDays = getRecentLocalDays(dayCount, getTimeZone());
      const sources = await querySources(ACTIVE_ENERGY, { date: toDateFilter(localDays) });
      if (sources.length === 0) {
        return { status: 'deniedOrEmpty' };
      }
      const isWearable = await Promise.all(
        sources.map(source => isWearableSource(source, localDays)),
      );
      const wearables = sources.filter((_, index) => isWearable[index]);
      // The library reads an empty source list as every source.
      const days = wearables.length > 0 ? await sumByDay(wearables, localDays) : [];
      return { status: 'granted', days };
    },

    // Health permissions are in the Health app, not in this app's page of Settings.
    openSettings: () => Linking.openURL(HEALTH_APP_URL).catch(() => Linking.openSettings()),
  };
}
