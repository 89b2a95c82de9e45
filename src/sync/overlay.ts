/** What screens read: the confirmed records with the queued mutations applied. */
import isEqual from 'fast-deep-equal';
import type { Resource, SyncedRecord } from '../types/records';
import {
  getPartitionName,
  getPrimaryPartitionName,
  type Collection,
  type Entry,
} from './collections';
import { listChangedFields, pickFields, type Mutation } from './mutations';
import type { Queue } from './queueRules';
import type { Replica } from './replica';

export function findConfirmedRecord(
  replica: Replica,
  { resource, record }: Mutation,
): SyncedRecord | undefined {
  const partition = replica.getLoadedPartition(getPrimaryPartitionName(resource, record));
  return partition?.find(entry => entry.id === record.id) as SyncedRecord | undefined;
}

function applyMutation(
  current: SyncedRecord | null | undefined,
  mutation: Mutation,
): SyncedRecord | null {
  if (mutation.action === 'delete' || current === null) {
    return null;
  }
  return current
    ? { ...current, ...pickFields(mutation.record, listChangedFields(mutation)) }
    : mutation.record;
}

/** The queued state of each record of one resource, by id; null for a deleted one. */
type QueuedRecords = Map<string, SyncedRecord | null>;

interface CachedResult {
  /** The objects that `entries` was computed from. */
  inputs: unknown[];
  entries: Entry[];
}

/** Keeps the identity of an unchanged collection, so that the results made from it stay valid. */
function keepIfEqual<Value extends Iterable<unknown>>(
  previous: Value | undefined,
  next: Value,
): Value {
  return previous && isEqual([...previous], [...next]) ? previous : next;
}

export class Overlay {
  private queuedRecords = new Map<Resource, QueuedRecords>();
  private deletedPatientIds = new Set<string>();
  private replica: Replica | null = null;
  private readonly results = new Map<string, CachedResult>();

  /** The primary partition of every mutation in `queue` must be loaded in `replica`. */
  update(replica: Replica, queue: Queue): void {
    const queuedRecords = new Map<Resource, QueuedRecords>();
    for (const mutation of queue) {
      const records = queuedRecords.get(mutation.resource) ?? new Map();
      const { id } = mutation.record;
      const current = records.has(id) ? records.get(id) : findConfirmedRecord(replica, mutation);
      queuedRecords.set(mutation.resource, records.set(id, applyMutation(current, mutation)));
    }
    for (const [resource, records] of queuedRecords) {
      queuedRecords.set(resource, keepIfEqual(this.queuedRecords.get(resource), records));
    }
    const deletedPatients = [...(queuedRecords.get('patients') ?? [])].filter(
      ([, patient]) => patient === null,
    );
    this.deletedPatientIds = keepIfEqual(
      this.deletedPatientIds,
      new Set(deletedPatients.map(([id]) => id)),
    );
    this.queuedRecords = queuedRecords;
    this.replica = replica;
  }

  /**
   * The entries of the given partitions, in no order, or undefined while one is not loaded. The
   * array keeps its identity until its content changes.
   */
  getEntries<E extends Entry>(collection: Collection<E>, keys: readonly string[]): E[] | undefined {
    const partitions = keys.map(key =>
      this.replica?.getLoadedPartition(getPartitionName(collection, key)),
    );
    if (!partitions.every(partition => partition !== undefined)) {
      return undefined;
    }
    const inputs = [
      ...partitions,
      this.queuedRecords.get(collection.resource),
      this.deletedPatientIds,
    ];
    const resultKey = getPartitionName(collection, keys.join());
    const cached = this.results.get(resultKey);
    if (cached?.inputs.every((input, index) => input === inputs[index])) {
      return cached.entries as E[];
    }
    const merged = this.mergeEntries(collection, keys, partitions.flat());
    const entries = keepIfEqual(cached?.entries, merged);
    this.results.set(resultKey, { inputs, entries });
    return entries as E[];
  }

  /** Applies the queue to `confirmed`, the entries of the partitions `keys`. */
  mergeEntries(collection: Collection, keys: readonly string[], confirmed: Entry[]): Entry[] {
    // A record can be listed in several of the partitions.
    const entriesById = new Map(confirmed.map(entry => [entry.id, entry]));
    for (const [id, record] of this.queuedRecords.get(collection.resource) ?? []) {
      if (record && collection.getKeys(record).some(key => keys.includes(key))) {
        entriesById.set(id, collection.toEntry(record));
      } else {
        entriesById.delete(id);
      }
    }
    const entries = [...entriesById.values()];
    return this.deletedPatientIds.size === 0
      ? entries
      : entries.filter(({ patientId = '' }) => !this.deletedPatientIds.has(patientId));
  }
}
