import * as healthKit from '@kingstinct/react-native-healthkit';
import { createHealthKitStore } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  querySources: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = healthKit as unknown as Record<keyof typeof healthKit, jest.Mock>;

const WATCH = { bundleIdentifier: 'com.apple.health.4F1A', productType: 'Watch6,2' };
const PHONE = { bundleIdentifier: 'com.apple.health.9C07', productType: 'iPhone15,2' };
const MANUAL_ENTRY = { bundleIdentifier: 'com.apple.Health', productType: 'iPhone15,2' };
const GARMIN = { bundleIdentifier: 'com.garmin.connect.mobile', productType: 'iPhone15,2' };
const MARCH_10 = '2027-03-10T00:00:00-03:00';

type Source = typeof WATCH;
type Options = { filter: { sources: Source[] } };
/** A source's statistics bucket. Without `kcal` it has no `sumQuantity`. */
type Bucket = [source: Source, start: string, kcal?: number];

function mockBuckets(...buckets: Bucket[]) {
  library.querySources.mockResolvedValue([...new Set(buckets.map(([source]) => source))]);
  library.queryQuantitySamples.mockImplementation(async (_type, { filter }: Options) =>
    filter.sources.map(({ productType }) => ({ sourceRevision: { productType } })),
  );
  library.queryStatisticsCollectionForQuantity.mockImplementation(
    async (_type, _statistics, _anchor, _interval, { filter }: Options) =>
      buckets
        .filter(([source]) => filter.sources.length === 0 || filter.sources.includes(source))
        .map(([, start, quantity]) => ({
          startDate: new Date(start),
          sumQuantity: quantity === undefined ? undefined : { unit: 'kcal', quantity },
        })),
  );
}

function readActiveEnergy(timeZone = 'America/Sao_Paulo') {
  return createHealthKitStore(() => timeZone).readActiveEnergy(14);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-15T22:30:00-03:00'));
  library.isHealthDataAvailable.mockReturnValue(true);
  library.getRequestStatusForAuthorization.mockResolvedValue(2);
});

test('it asks to read active energy and nothing else', async () => {
  await createHealthKitStore(() => 'UTC').requestPermission();
  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierActiveEnergyBurned'],
  });
});

test('it sums kcal over 14 days from local midnight, also when UTC is a day ahead', async () => {
  mockBuckets([WATCH, MARCH_10, 120]);
  await readActiveEnergy();
  const startDate = new Date('2027-03-02T00:00:00-03:00');
  const endDate = new Date('2027-03-16T00:00:00-03:00');
  expect(library.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierActiveEnergyBurned',
    ['cumulativeSum'],
    startDate,
    { day: 1 },
    { unit: 'kcal', filter: { date: { startDate, endDate }, sources: [WATCH] } },
  );
});

test('a missing bucket, a bucket without a sum and a zero are no data', async () => {
  mockBuckets(
    [WATCH, MARCH_10, 450],
    [WATCH, '2027-03-12T00:00:00-03:00'],
    [WATCH, '2027-03-13T00:00:00-03:00', 0],
  );
  expect(await readActiveEnergy()).toEqual({
    status: 'granted',
    days: [{ date: '2027-03-10', activeKcal: 450 }],
  });
});

test('a walk that both the watch and the phone measured counts once', async () => {
  mockBuckets([WATCH, MARCH_10, 300], [PHONE, MARCH_10, 280]);
  expect(await readActiveEnergy()).toMatchObject({ days: [{ activeKcal: 300 }] });
});

test("a day with only the phone's estimate is no data", async () => {
  mockBuckets([WATCH, MARCH_10, 300], [PHONE, '2027-03-11T00:00:00-03:00', 90]);
  expect(await readActiveEnergy()).toMatchObject({ days: [{ date: '2027-03-10' }] });
});

test('a store with only phone estimates and manual entries has no days', async () => {
  mockBuckets([PHONE, MARCH_10, 90], [MANUAL_ENTRY, MARCH_10, 500]);
  expect(await readActiveEnergy()).toEqual({ status: 'granted', days: [] });
});

test("another maker's watch counts", async () => {
  mockBuckets([GARMIN, MARCH_10, 410]);
  expect(await readActiveEnergy()).toMatchObject({ days: [{ activeKcal: 410 }] });
});

test('a bucket before the first day is ignored', async () => {
  mockBuckets([WATCH, '2027-03-01T00:00:00-03:00', 3]);
  expect(await readActiveEnergy()).toEqual({ status: 'granted', days: [] });
});

test('the days around a daylight-saving change keep their dates', async () => {
  mockBuckets([WATCH, '2027-03-14T00:00:00-05:00', 400], [WATCH, '2027-03-15T00:00:00-04:00', 500]);
  expect(await readActiveEnergy('America/New_York')).toMatchObject({
    days: [{ date: '2027-03-14' }, { date: '2027-03-15' }],
  });
});

test('a store without active energy cannot be told from a denied read', async () => {
  mockBuckets();
  expect(await readActiveEnergy()).toEqual({ status: 'deniedOrEmpty' });
});

test('nothing is queried before authorisation was requested', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValue(1);
  expect(await readActiveEnergy()).toEqual({ status: 'denied' });
  expect(library.querySources).not.toHaveBeenCalled();
});

test('a device without HealthKit is unavailable', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);
  expect(await readActiveEnergy()).toEqual({ status: 'unavailable' });
});

test('a failed query rejects instead of reporting no data', async () => {
  library.querySources.mockRejectedValue(new Error('Protected health data is inaccessible'));
  await expect(readActiveEnergy()).rejects.toThrow('inaccessible');
});
