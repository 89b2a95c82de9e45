import { Mutex } from '../helpers/mutex';
import type { EncryptedStore } from '../storage/encryptedStore';
import type { Instant, Resource, Schemas, SyncedRecord } from '../types/records';
import {
  getCollections,
  getPartitionName,
  getPrimaryPartitionName,
  PATIENT_RESOURCES,
  RESOURCES,
  type Entry,
} from './collections';

export type ChangePage = Schemas['ChangePage'];
type Partitions = Map<string, Entry[]>;

export interface FeedPosition {
  epoch: string | null;
  cursor: number;
  /** The server's time at the last pull that reached the end of the feed. */
  syncedThrough: Instant | null;
}

interface RecordChange {
  resource: Resource;
  id: string;
  primaryPartition: string;
  next: SyncedRecord | null;
}

const INITIAL_POSITION: FeedPosition = { epoch: null, cursor: 0, syncedThrough: null };

export function listDeletedPatientIds(page: ChangePage): string[] {
  return page.tombstones.filter(({ resource }) => resource === 'patients').map(({ id }) => id);
}

function listPageChanges(page: ChangePage): RecordChange[] {
  return RESOURCES.flatMap(resource => {
    const describe = (target: Entry | Schemas['Tombstone'], next: SyncedRecord | null) => ({
      resource,
      id: target.id,
      primaryPartition: getPrimaryPartitionName(resource, target),
      next,
    });
    return [
      ...page.records[resource].map(record => describe(record, record)),
      ...page.tombstones
        .filter(tombstone => tombstone.resource === resource)
        .map(tombstone => describe(tombstone, null)),
    ];
  });
}

/** For each partition that `changes` touch, its new entries by id; null removes an entry. */
function planPartitionEdits(changes: RecordChange[], primaries: Partitions) {
  const edits = new Map<string, Map<string, Entry | null>>();
  const addEdit = (name: string, id: string, entry: Entry | null) =>
    edits.set(name, (edits.get(name) ?? new Map()).set(id, entry));

  const storedRecords = new Map<string, Map<string, Entry>>();
  primaries.forEach((entries, name) =>
    storedRecords.set(name, new Map(entries.map(entry => [entry.id, entry]))),
  );

  for (const { resource, id, primaryPartition, next } of changes) {
    const previous = storedRecords.get(primaryPartition)?.get(id);
    for (const collection of getCollections(resource)) {
      for (const key of previous ? collection.getKeys(previous as SyncedRecord) : []) {
        addEdit(getPartitionName(collection, key), id, null);
      }
      for (const key of next ? collection.getKeys(next) : []) {
        addEdit(getPartitionName(collection, key), id, next && collection.toEntry(next));
      }
    }
  }
  return edits;
}

/** The confirmed records. Only `applyPage` writes them, and partitions load on first use. */
export class Replica {
  private readonly mutex = new Mutex();
  private readonly loadedPartitions: Partitions = new Map();
  /** During a download, what the last page wrote; the next page rewrites many of these. */
  private lastWrittenPartitions: Partitions = new Map();
  private readonly prefix: string;
  position = INITIAL_POSITION;

  /** A full download after a restore or a damaged cache goes into the next `generation`. */
  constructor(
    private readonly store: EncryptedStore,
    readonly generation: number,
  ) {
    this.prefix = `replica/${generation}/`;
  }

  async loadPosition(): Promise<void> {
    this.position = (await this.store.readValue(`${this.prefix}position`)) ?? INITIAL_POSITION;
  }

  getLoadedPartition(name: string): Entry[] | undefined {
    return this.loadedPartitions.get(name);
  }

  loadPartitions(names: string[]): Promise<void> {
    if (names.every(name => this.loadedPartitions.has(name))) {
      return Promise.resolve();
    }
    return this.mutex.runExclusive(async () => {
      const partitions = await this.readPartitions(names);
      partitions.forEach((entries, name) => this.loadedPartitions.set(name, entries));
    });
  }

  /** Reads partitions without keeping them in memory. */
  async readPartitions(names: string[]): Promise<Partitions> {
    const { loadedPartitions, lastWrittenPartitions } = this;
    const findInMemory = (name: string) =>
      loadedPartitions.get(name) ?? lastWrittenPartitions.get(name);
    const unloadedNames = [...new Set(names)].filter(name => !findInMemory(name));
    const stored = await this.store.readValues<Entry[]>(
      unloadedNames.map(name => this.prefix + name),
    );
    return new Map(
      names.map(name => [name, findInMemory(name) ?? stored.get(this.prefix + name) ?? []]),
    );
  }

  async listPartitionNames(collectionName: string): Promise<string[]> {
    const keys = await this.store.listKeys(`${this.prefix}${collectionName}/`);
    return keys.map(key => key.slice(this.prefix.length));
  }

  /** Stores the page and its cursor in one transaction. */
  applyPage(page: ChangePage): Promise<void> {
    const isUnchanged =
      page.cursor === this.position.cursor && this.position.syncedThrough !== null;
    if (isUnchanged) {
      return Promise.resolve();
    }
    return this.mutex.runExclusive(async () => {
      const partitions = await this.buildUpdatedPartitions(page);
      const position: FeedPosition = {
        epoch: page.epoch,
        cursor: page.cursor,
        syncedThrough: page.hasMore ? this.position.syncedThrough : page.serverTime,
      };
      const values = [...partitions].map(
        ([name, entries]) => [this.prefix + name, entries] as const,
      );
      await this.store.writeValues({
        ...Object.fromEntries(values),
        [`${this.prefix}position`]: position,
      });

      this.position = position;
      this.lastWrittenPartitions = page.hasMore ? partitions : new Map();
      for (const [name, entries] of partitions) {
        if (this.loadedPartitions.has(name)) {
          this.loadedPartitions.set(name, entries);
        }
      }
      await this.store.removeValues(
        values.filter(([, entries]) => entries.length === 0).map(([key]) => key),
      );
    });
  }

  erase(): Promise<void> {
    return this.mutex.runExclusive(() => this.store.removeByPrefix(this.prefix));
  }

  private async buildUpdatedPartitions(page: ChangePage): Promise<Partitions> {
    const changes = [...listPageChanges(page), ...(await this.listDependentRemovals(page))];
    const primaryNames = new Set(changes.map(change => change.primaryPartition));
    const primaries = await this.readPartitions([...primaryNames]);
    const edits = planPartitionEdits(changes, primaries);
    const others = await this.readPartitions(
      [...edits.keys()].filter(name => !primaries.has(name)),
    );

    const partitions: Partitions = new Map();
    for (const [name, entriesById] of edits) {
      const current = primaries.get(name) ?? others.get(name) ?? [];
      const kept = current.filter(entry => !entriesById.has(entry.id));
      partitions.set(name, [...kept, ...[...entriesById.values()].filter(entry => entry !== null)]);
    }
    return partitions;
  }

  /** A patient's tombstone stands for every record of that patient. */
  private async listDependentRemovals(page: ChangePage): Promise<RecordChange[]> {
    const patientIds = listDeletedPatientIds(page);
    const removals: RecordChange[] = [];
    for (const resource of PATIENT_RESOURCES) {
      const names = patientIds.map(id => getPrimaryPartitionName(resource, { id, patientId: id }));
      for (const [primaryPartition, entries] of await this.readPartitions(names)) {
        removals.push(...entries.map(({ id }) => ({ resource, id, primaryPartition, next: null })));
      }
    }
    return removals;
  }
}
