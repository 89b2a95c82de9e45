import { listRecentDates } from '../domain/adherence';
import type { CompanionSnapshot } from '../domain/companion';
import {
  applyDelivery,
  applyHealthDays,
  applySnapshot,
  listReadings,
  type CompanionState,
  type StoredReading,
} from './companionState';

const EARLIER = '2027-03-10T09:00:00.000Z';
const ORIGIN = { source: 'HealthKit', syncedAt: '2027-03-10T21:00:00.000Z' };
const SNAPSHOT: CompanionSnapshot = {
  epoch: 'epoch',
  patient: { id: 'patient', name: 'Ana Ribeiro' },
  nutritionist: { name: 'Marina Costa', registerNumber: '' },
  plan: null,
  appointments: [],
  days: ['2027-03-08', '2027-03-09', '2027-03-10'].map(date => ({
    date,
    activeKcalTarget: 500,
    activeKcal: 450,
    syncedAt: EARLIER,
  })),
};

function buildReading(overrides: Partial<StoredReading> = {}): StoredReading {
  return { date: '2027-03-10', activeKcal: 450, ...ORIGIN, delivery: 'queued', ...overrides };
}

function buildState(readings: StoredReading[] = []): CompanionState {
  return { snapshot: SNAPSHOT, isSharing: true, readings };
}

test('a read queues the changed days and the newest one', () => {
  const days = [
    { date: '2027-03-08', activeKcal: 470 },
    { date: '2027-03-09', activeKcal: 450.2 },
    { date: '2027-03-10', activeKcal: 450 },
  ];
  const queued = listReadings(applyHealthDays(buildState(), days, ORIGIN), 'queued');
  expect(queued.map(reading => reading.date)).toEqual(['2027-03-08', '2027-03-10']);
});

test('a read that ends after sharing was stopped queues nothing', () => {
  const state = { ...buildState(), isSharing: false };
  expect(applyHealthDays(state, [buildReading()], ORIGIN).readings).toEqual([]);
});

test('a reading that replaced the uploaded one stays queued', () => {
  const uploaded = buildReading({ syncedAt: EARLIER });
  const state = applyHealthDays(
    buildState([uploaded]),
    [buildReading({ activeKcal: 600 })],
    ORIGIN,
  );
  expect(listReadings(applyDelivery(state, uploaded, 'sent'), 'queued')).toHaveLength(1);
});

test.each([
  ['sent', 90],
  ['queued', 120],
] as const)('of 120 %s days, %d are kept', (delivery, expectedCount) => {
  const readings = listRecentDates('2027-03-10', 120).map(date => buildReading({ date, delivery }));
  expect(applyHealthDays(buildState(readings), [], ORIGIN).readings).toHaveLength(expectedCount);
});

test('consent and queued days do not carry over to another patient record', () => {
  const snapshot = { ...SNAPSHOT, patient: { id: 'other', name: 'Ana' } };
  expect(applySnapshot(buildState([buildReading()]), snapshot)).toEqual({
    snapshot,
    isSharing: false,
    readings: [],
  });
});
