import * as healthConnect from 'react-native-health-connect';
import { createHealthConnectStore } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  DeviceType: { TYPE_PHONE: 2 },
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = healthConnect as unknown as Record<keyof typeof healthConnect, jest.Mock>;

const PERMISSION = { accessType: 'read', recordType: 'ActiveCaloriesBurned' };
const WATCH = { dataOrigin: 'com.example.watch', device: { type: 1 } };
const PHONE = { dataOrigin: 'com.example.pedometer', device: { type: 2 } };

function buildRecord(metadata: object, localStartTime: string) {
  return { metadata, startTime: new Date(localStartTime).toISOString() };
}

function mockRecords(...records: ReturnType<typeof buildRecord>[]) {
  library.readRecords.mockResolvedValue({ records, pageToken: null });
}

function mockTotals(kcalByDate: Record<string, number>) {
  library.aggregateGroupByPeriod.mockResolvedValue(
    Object.entries(kcalByDate).map(([date, inKilocalories]) => ({
      startTime: `${date}T00:00`,
      result: { ACTIVE_CALORIES_TOTAL: { inKilocalories, inCalories: inKilocalories * 1000 } },
    })),
  );
}

function readActiveEnergy(timeZone = 'America/Sao_Paulo') {
  return createHealthConnectStore(() => timeZone).readActiveEnergy(14);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-15T22:30:00-03:00'));
  library.getSdkStatus.mockResolvedValue(3);
  library.initialize.mockResolvedValue(true);
  library.getGrantedPermissions.mockResolvedValue([PERMISSION]);
});

test('it asks to read active energy and nothing else', async () => {
  await createHealthConnectStore(() => 'UTC').requestPermission();
  expect(library.requestPermission).toHaveBeenCalledWith([PERMISSION]);
});

test('energy burned at 22:30 in UTC−3 counts on that local date', async () => {
  mockRecords(buildRecord(WATCH, '2027-03-10T22:30:00-03:00'));
  mockTotals({ '2027-03-10': 120 });
  expect(await readActiveEnergy()).toEqual({
    status: 'granted',
    days: [{ date: '2027-03-10', activeKcal: 120 }],
  });
});

test('a missing bucket and a zero are no data', async () => {
  mockRecords(
    buildRecord(WATCH, '2027-03-10T09:00:00-03:00'),
    buildRecord(WATCH, '2027-03-11T09:00:00-03:00'),
  );
  mockTotals({ '2027-03-10': 0 });
  expect(await readActiveEnergy()).toEqual({ status: 'granted', days: [] });
});

test("a walk that both the watch and the phone measured uses the watch's total", async () => {
  mockRecords(
    buildRecord(WATCH, '2027-03-10T09:00:00-03:00'),
    buildRecord(PHONE, '2027-03-10T09:00:00-03:00'),
  );
  mockTotals({});
  await readActiveEnergy();
  expect(library.aggregateGroupByPeriod).toHaveBeenCalledWith(
    expect.objectContaining({ dataOriginFilter: [WATCH.dataOrigin] }),
  );
});

test("a day with only the phone's estimate is no data, even from the watch's app", async () => {
  mockRecords(
    buildRecord(WATCH, '2027-03-10T09:00:00-03:00'),
    buildRecord({ ...WATCH, device: PHONE.device }, '2027-03-11T09:00:00-03:00'),
  );
  mockTotals({ '2027-03-10': 300, '2027-03-11': 90 });
  expect(await readActiveEnergy()).toMatchObject({ days: [{ date: '2027-03-10' }] });
});

test('a manual entry is no data', async () => {
  mockRecords(buildRecord({ ...WATCH, recordingMethod: 3 }, '2027-03-10T09:00:00-03:00'));
  mockTotals({ '2027-03-10': 500 });
  expect(await readActiveEnergy()).toEqual({ status: 'granted', days: [] });
});

test('a record that names no device counts', async () => {
  mockRecords(buildRecord({ ...WATCH, device: null }, '2027-03-10T09:00:00-03:00'));
  mockTotals({ '2027-03-10': 410 });
  expect(await readActiveEnergy()).toMatchObject({ days: [{ activeKcal: 410 }] });
});

test('a store with total energy and no active energy has no days', async () => {
  library.readRecords.mockImplementation(async (recordType: string) => ({
    records:
      recordType === 'TotalCaloriesBurned' ? [buildRecord(WATCH, '2027-03-10T09:00:00Z')] : [],
  }));
  expect(await readActiveEnergy()).toEqual({ status: 'granted', days: [] });
});

test('every page of records is read', async () => {
  library.readRecords.mockImplementation(async (_type, { pageToken }: { pageToken?: string }) =>
    pageToken
      ? { records: [buildRecord(WATCH, '2027-03-10T09:00:00-03:00')], pageToken: '' }
      : { records: [], pageToken: 'second' },
  );
  mockTotals({ '2027-03-10': 300 });
  expect(await readActiveEnergy()).toMatchObject({ days: [{ activeKcal: 300 }] });
});

test('a range that spans a daylight-saving change runs between local midnights', async () => {
  mockRecords(buildRecord(WATCH, '2027-03-15T00:30:00-04:00'));
  mockTotals({ '2027-03-15': 500 });
  expect(await readActiveEnergy('America/New_York')).toMatchObject({
    days: [{ date: '2027-03-15' }],
  });
  expect(library.aggregateGroupByPeriod.mock.lastCall[0]).toMatchObject({
    timeRangeFilter: { startTime: '2027-03-02T05:00:00.000Z', endTime: '2027-03-16T04:00:00.000Z' },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
});

test('without the read permission the result is denied', async () => {
  library.getGrantedPermissions.mockResolvedValue([{ ...PERMISSION, accessType: 'write' }]);
  expect(await readActiveEnergy()).toEqual({ status: 'denied' });
});

test.each([
  ['missing', 1],
  ['outdated', 2],
])('a %s Health Connect is unavailable', async (_state, sdkStatus) => {
  library.getSdkStatus.mockResolvedValue(sdkStatus);
  expect(await readActiveEnergy()).toEqual({ status: 'unavailable' });
});
