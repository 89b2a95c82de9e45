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

export class Overlay {
  /** The queued state of each record by id; null for a deleted one. */
  private queuedRecords = new Map<Resource, Map<string, SyncedRecord | null>>();
  private replica: Replica | null = null;
  private version = 0;
  private readonly results = new Map<string, { version: number; entries: Entry[] }>();

  /** The primary partition of every mutation in `queue` must be loaded in `replica`. */
  update(replica: Replica, queue: Queue): void {
    this.replica = replica;
    this.version += 1;
    this.queuedRecords = new Map();
    for (const mutation of queue) {
      const records = this.queuedRecords.get(mutation.resource) ?? new Map();
      const { id } = mutation.record;
      const current = records.has(id) ? records.get(id) : findConfirmedRecord(replica, mutation);
      this.queuedRecords.set(mutation.resource, records.set(id, applyMutation(current, mutation)));
    }
  }

  /**
   * The entries of the given partitions, in no order, or undefined while one is not loaded. The
   * array keeps its identity until its content changes.
   */
  getEntries<E extends Entry>(collection: Collection<E>, keys: readonly string[]): E[] | undefined {
    const resultKey = getPartitionName(collection, keys.join());
    const cached = this.results.get(resultKey);
    if (cached?.version === this.version) {
      return cached.entries as E[];
    }
    const partitions = keys.map(key =>
      this.replica?.getLoadedPartition(getPartitionName(collection, key)),
    );
    if (!partitions.every(partition => partition !== undefined)) {
      return undefined;
    }
    const merged = this.mergeEntries(collection, keys, partitions.flat());
    const entries = cached && isEqual(cached.entries, merged) ? cached.entries : merged;
    this.results.set(resultKey, { version: this.version, entries });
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
    const patients = this.queuedRecords.get('patients');
    return [...entriesById.values()].filter(
      ({ patientId }) => !patientId || patients?.get(patientId) !== null,
    );
  }
}
