import { Mutex } from '../helpers/mutex';
import type { EncryptedStore } from '../storage/encryptedStore';
import type { Queue } from './queueRules';

const QUEUE_KEY = 'queue';

/** The persisted queue. A change becomes visible only after it is stored. */
export class MutationQueue {
  private readonly mutex = new Mutex();

  private constructor(
    private readonly store: EncryptedStore,
    private mutations: Queue,
  ) {}

  static async load(store: EncryptedStore): Promise<MutationQueue> {
    return new MutationQueue(store, (await store.readValue<Queue>(QUEUE_KEY)) ?? []);
  }

  getMutations(): Queue {
    return this.mutations;
  }

  /** `otherValues` are stored in the same transaction. */
  updateMutations(
    transform: (queue: Queue) => Queue,
    otherValues: Record<string, unknown> = {},
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const mutations = transform(this.mutations);
      await this.store.writeValues({ ...otherValues, [QUEUE_KEY]: mutations });
      this.mutations = mutations;
    });
  }
}
