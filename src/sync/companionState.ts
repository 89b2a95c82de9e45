/** What a patient's phone stores, and its transitions. */
import type { ActiveEnergyDay } from '../adapters/healthStore';
import { findLastSyncTime } from '../domain/adherence';
import type { CompanionSnapshot, DatedReading } from '../domain/companion';
import { roundHalfUp } from '../helpers/decimal';
import { compareText } from '../helpers/text';
import type { Instant } from '../types/records';

/** Sent days are kept so that a server restored from a backup can receive them again. */
const RETAINED_SENT_DAY_COUNT = 90;

export interface StoredReading extends DatedReading {
  delivery: 'queued' | 'sent' | 'refused';
}

export interface CompanionState {
  /** Undefined before the first download, and null while the account is not linked. */
  snapshot?: CompanionSnapshot | null;
  /** The patient's consent on this phone, for the linked practice. */
  isSharing: boolean;
  /** At most one per date, oldest first. */
  readings: StoredReading[];
}

export const INITIAL_COMPANION_STATE: CompanionState = { isSharing: false, readings: [] };

export function listReadings(
  { readings }: CompanionState,
  delivery: StoredReading['delivery'],
): StoredReading[] {
  return readings.filter(reading => reading.delivery === delivery);
}

/** The time of the latest reading that the server has received. */
export function findLastDeliveryTime(state: CompanionState): Instant | null {
  return findLastSyncTime([...(state.snapshot?.days ?? []), ...listReadings(state, 'sent')]);
}

export function applySnapshot(
  state: CompanionState,
  snapshot: CompanionSnapshot | null,
): CompanionState {
  const previous = state.snapshot;
  // Consent and readings belong to one link, so neither carries over to another practice.
  if (!previous || !snapshot || previous.patient.id !== snapshot.patient.id) {
    return { ...INITIAL_COMPANION_STATE, snapshot };
  }
  const isRestored = previous.epoch !== snapshot.epoch;
  const readings = isRestored
    ? state.readings.map<StoredReading>(reading => ({ ...reading, delivery: 'queued' }))
    : state.readings;
  return { ...state, snapshot, readings };
}

/** Queues each day that the server lacks, and always the newest, which carries the sync time. */
export function applyHealthDays(
  state: CompanionState,
  days: readonly ActiveEnergyDay[],
  origin: Pick<DatedReading, 'source' | 'syncedAt'>,
): CompanionState {
  if (!state.isSharing) {
    return state;
  }
  const newestDate = days.reduce((newest, { date }) => (date > newest ? date : newest), '');
  const readingsByDate = new Map(state.readings.map(reading => [reading.date, reading]));
  for (const { date, activeKcal: exactKcal } of days) {
    const activeKcal = roundHalfUp(exactKcal);
    const serverDay = state.snapshot?.days.find(day => day.date === date);
    const deliveredAt = serverDay?.activeKcal === activeKcal ? serverDay.syncedAt : null;
    const reading = { date, activeKcal, ...origin };
    readingsByDate.set(
      date,
      deliveredAt && date !== newestDate
        ? { ...reading, syncedAt: deliveredAt, delivery: 'sent' }
        : { ...reading, delivery: 'queued' },
    );
  }
  const readings = [...readingsByDate.values()]
    // A refused day that this read no longer returns cannot be corrected.
    .filter(reading => reading.delivery !== 'refused')
    .sort((left, right) => compareText(left.date, right.date))
    .filter(
      (reading, index, all) =>
        reading.delivery === 'queued' || all.length - index <= RETAINED_SENT_DAY_COUNT,
    );
  return { ...state, readings };
}

/** A newer reading of the same date, stored while `uploaded` was in flight, stays queued. */
export function applyDelivery(
  state: CompanionState,
  uploaded: StoredReading,
  delivery: 'sent' | 'refused',
): CompanionState {
  const readings = state.readings.map(reading =>
    reading === uploaded ? { ...reading, delivery } : reading,
  );
  return { ...state, readings };
}
