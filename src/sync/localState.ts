import { createStore } from 'zustand/vanilla';
import { Mutex } from '../helpers/mutex';
import { UnreadableValueError, type EncryptedStore } from '../storage/encryptedStore';
import {
  getPartitionName,
  getPrimaryPartitionName,
  type Collection,
  type Entry,
} from './collections';
import { MutationQueue } from './mutationQueue';
import { Overlay } from './overlay';
import type { Queue } from './queueRules';
import { Replica } from './replica';

const GENERATION_KEY = 'replica-generation';

export interface LocalSnapshot {
  queue: Queue;
  /** Whether a pull has reached the end of the feed since this replica was created. */
  hasSynced: boolean;
}

function listQueuePartitions(queue: Queue): string[] {
  return queue.map(({ resource, record }) => getPrimaryPartitionName(resource, record));
}

/** The replica and the queue of one user, and the overlay that is kept in step with both. */
export class LocalState {
  readonly overlay = new Overlay();
  /** Notifies its subscribers after every change to the replica or the queue. */
  readonly snapshots = createStore<LocalSnapshot>(() => ({ queue: [], hasSynced: false }));
  /** Called when the replica was found damaged and must be downloaded again. */
  onReplicaReset: () => void = () => undefined;
  private readonly replacementMutex = new Mutex();

  private constructor(
    private readonly store: EncryptedStore,
    private readonly queue: MutationQueue,
    public replica: Replica,
  ) {}

  static async load(store: EncryptedStore): Promise<LocalState> {
    const [queue, generation = 0] = await Promise.all([
      MutationQueue.load(store),
      store.readValueIfIntact<number>(GENERATION_KEY),
    ]);
    const state = new LocalState(store, queue, new Replica(store, generation));
    await state.accessReplica(async replica => {
      await replica.loadPosition();
      await replica.loadPartitions(listQueuePartitions(queue.getMutations()));
    });
    state.publishChanges();
    return state;
  }

  getQueue(): Queue {
    return this.queue.getMutations();
  }

  async updateQueue(transform: (queue: Queue) => Queue): Promise<void> {
    await this.queue.updateMutations(transform);
    await this.accessReplica(replica =>
      replica.loadPartitions(listQueuePartitions(this.getQueue())),
    );
    this.publishChanges();
  }

  async loadEntries<E extends Entry>(
    collection: Collection<E>,
    keys: readonly string[],
  ): Promise<E[]> {
    let entries = this.overlay.getEntries(collection, keys);
    // The replica can be replaced while its partitions load.
    while (!entries) {
      const names = keys.map(key => getPartitionName(collection, key));
      await this.accessReplica(replica => replica.loadPartitions(names));
      this.publishChanges();
      entries = this.overlay.getEntries(collection, keys);
    }
    return entries;
  }

  /** Runs `task` on the replica. A damaged replica is only a cache, so it is started again. */
  async accessReplica(task: (replica: Replica) => Promise<void>): Promise<void> {
    const { replica } = this;
    try {
      await task(replica);
    } catch (error) {
      if (!(error instanceof UnreadableValueError)) {
        throw error;
      }
      await this.resetReplica(replica);
    }
  }

  /** An empty replica that is not in use until `replaceReplica` receives it. */
  async createNextReplica(): Promise<Replica> {
    const replica = new Replica(this.store, this.replica.generation + 1);
    await replica.erase();
    return replica;
  }

  /**
   * Switches to `replica` and transforms the queue in one transaction. Does nothing if a reset came
   * first, since `transform` can then be based on a replica that was being erased.
   */
  replaceReplica(replica: Replica, transform: (queue: Queue) => Queue): Promise<void> {
    return this.replacementMutex.runExclusive(async () => {
      if (replica.generation > this.replica.generation) {
        await this.installReplica(replica, transform);
      }
    });
  }

  publishChanges(): void {
    this.overlay.update(this.replica, this.getQueue());
    const hasSynced = this.replica.position.syncedThrough !== null;
    this.snapshots.setState({ queue: this.getQueue(), hasSynced });
  }

  /** Several reads can find the same damage at once; only the first resets. */
  private resetReplica(damaged: Replica): Promise<void> {
    return this.replacementMutex.runExclusive(async () => {
      if (this.replica === damaged) {
        await this.installReplica(await this.createNextReplica(), queue => queue);
        this.onReplicaReset();
      }
    });
  }

  private async installReplica(
    replica: Replica,
    transform: (queue: Queue) => Queue,
  ): Promise<void> {
    const previous = this.replica;
    await this.queue.updateMutations(transform, { [GENERATION_KEY]: replica.generation });
    await replica.loadPartitions(listQueuePartitions(this.getQueue()));
    this.replica = replica;
    this.publishChanges();
    await previous.erase();
  }
}
