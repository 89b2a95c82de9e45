import {
  aggregateGroupByPeriod,
  DeviceType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type Metadata,
} from 'react-native-health-connect';
import type { CalendarDate } from '../types/records';
import type { ActiveEnergyDay, HealthStore } from './healthStore';
import { getRecentLocalDays, type LocalDays } from './localDays';

const RECORD_TYPE = 'ActiveCaloriesBurned';
const MAXIMUM_PAGE_SIZE = 5000;

interface WearableCoverage {
  /** The package names of the apps that wrote wearable records. */
  origins: Set<string>;
  dates: Set<CalendarDate>;
}

function toTimeRangeFilter({ start, end }: LocalDays) {
  return { operator: 'between', startTime: start, endTime: end } as const;
}

async function initializeIfAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function hasReadPermission(): Promise<boolean> {
  return (await getGrantedPermissions()).some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPE,
  );
}

/** Many watch apps name no device, so only a phone's record and a manual entry are excluded. */
function isWearableRecord({ device, recordingMethod }: Metadata): boolean {
  return (
    device?.type !== DeviceType.TYPE_PHONE &&
    recordingMethod !== RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
  );
}

/** An aggregate names no device, so the records tell which apps and days have wearable data. */
async function findWearableCoverage(localDays: LocalDays): Promise<WearableCoverage> {
  const coverage: WearableCoverage = { origins: new Set(), dates: new Set() };
  const options = { timeRangeFilter: toTimeRangeFilter(localDays), pageSize: MAXIMUM_PAGE_SIZE };
  let pageToken: string | undefined;
  do {
    const page = await readRecords(RECORD_TYPE, pageToken ? { ...options, pageToken } : options);
    for (const { startTime, metadata } of page.records) {
      const date = localDays.findDate(Date.parse(startTime));
      if (date && metadata?.dataOrigin && isWearableRecord(metadata)) {
        coverage.origins.add(metadata.dataOrigin);
        coverage.dates.add(date);
      }
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return coverage;
}

/** An aggregate counts overlapping records once; a sum of records would not. */
async function sumByDay(
  { origins, dates }: WearableCoverage,
  localDays: LocalDays,
): Promise<ActiveEnergyDay[]> {
  const buckets = await aggregateGroupByPeriod({
    recordType: RECORD_TYPE,
    timeRangeFilter: toTimeRangeFilter(localDays),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
    dataOriginFilter: [...origins],
  });
  // startTime is a local date-time without an offset, and a day without data arrives as 0.
  return buckets
    .map(({ startTime, result }) => ({
      date: startTime.slice(0, 10),
      activeKcal: result.ACTIVE_CALORIES_TOTAL.inKilocalories,
    }))
    .filter(({ date, activeKcal }) => activeKcal > 0 && dates.has(date));
}

export function createHealthConnectStore(getTimeZone: () => string): HealthStore {
  return {
    source: 'HealthConnect',

    async requestPermission() {
      if (await initializeIfAvailable()) {
        await requestPermission([{ accessType: 'read', recordType: RECORD_TYPE }]);
      }
    },

    async readActiveEnergy(dayCount) {
      if (!(await initializeIfAvailable())) {
        return { status: 'unavailable' };
      }
      if (!(await hasReadPermission())) {
        return { status: 'denied' };
      }
      const localDays = getRecentLocalDays(dayCount, getTimeZone());
      const coverage = await findWearableCoverage(localDays);
      const days = coverage.origins.size > 0 ? await sumByDay(coverage, localDays) : [];
      return { status: 'granted', days };
    },

    openSettings: async () => openHealthConnectSettings(),
  };
}
