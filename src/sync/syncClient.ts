import type { Adapters } from '../adapters/types';
import type { ApiClient } from '../services/apiClient';
import { removePatientDrafts } from '../storage/drafts';
import type { EncryptedStore } from '../storage/encryptedStore';
import type { RecordOf, WritableResource } from '../types/records';
import type { LocalState } from './localState';
import {
  buildCreation,
  buildDeletion,
  buildRecord,
  buildUpdate,
  listChangedFields,
  type Mutation,
  type NewRecord,
} from './mutations';
import { pullChanges } from './pull';
import { pushMutations } from './push';
import { appendMutation, type Queue } from './queueRules';
import { SyncLoop, type LoopAdapters } from './syncLoop';

export interface SyncClientOptions {
  adapters: LoopAdapters & Pick<Adapters, 'audioFiles'>;
  api: ApiClient;
  store: EncryptedStore;
  state: LocalState;
  userId: string;
}

/** The one write path of a practice. Each save resolves once it is stored on the phone. */
export class SyncClient {
  readonly state: LocalState;
  readonly loop: SyncLoop;
  private readonly acceptedIds = new Set<string>();

  constructor(private readonly options: SyncClientOptions) {
    this.state = options.state;
    this.loop = new SyncLoop(options.adapters, options.api, () => this.runCycle());
    this.state.onReplicaReset = () => this.loop.scheduleSync();
  }

  async createRecord<R extends WritableResource>(
    resource: R,
    fields: NewRecord<R>,
  ): Promise<RecordOf<R>> {
    const record = buildRecord(fields);
    await this.enqueueMutations([buildCreation(resource, record)]);
    return record;
  }

  /** `original` is the record as the form opened it, not as it is now. */
  async updateRecord<R extends WritableResource>(
    resource: R,
    original: RecordOf<R>,
    changes: Partial<NewRecord<R>>,
  ): Promise<void> {
    const mutation = buildUpdate(resource, original, changes);
    if (listChangedFields(mutation).length > 0) {
      await this.enqueueMutations([mutation]);
    }
  }

  deleteRecord<R extends WritableResource>(resource: R, record: RecordOf<R>): Promise<void> {
    return this.enqueueMutations([buildDeletion(resource, record)]);
  }

  /** Stores all of `mutations` or none. */
  enqueueMutations(mutations: Mutation[]): Promise<void> {
    return this.editQueue(queue => mutations.reduce(appendMutation, queue));
  }

  /** Applies a transformation from `queueRules`, then syncs. */
  async editQueue(transform: (queue: Queue) => Queue): Promise<void> {
    await this.state.updateQueue(transform);
    this.loop.scheduleSync();
  }

  private async runCycle(): Promise<void> {
    try {
      await pushMutations(this.options.api, this.state, this.acceptedIds);
    } finally {
      // A write that the server keeps failing must not stop this phone from reading.
      await this.pullAndSettle();
    }
  }

  /** A pull that starts after a mutation was accepted passes its revision, so it can leave the queue. */
  private async pullAndSettle(): Promise<void> {
    const { api, state } = this.options;
    const isComplete = await pullChanges({
      api,
      state,
      erasePatientFiles: id => this.erasePatientFiles(id),
    });
    if (!isComplete) {
      void this.loop.requestSync();
    } else if (this.acceptedIds.size > 0) {
      await this.removeAcceptedMutations();
    }
    this.acceptedIds.clear();
  }

  private async removeAcceptedMutations(): Promise<void> {
    const isAccepted = (mutation: Mutation) => this.acceptedIds.has(mutation.id);
    for (const { action, resource, record } of this.state.getQueue().filter(isAccepted)) {
      // A patient that never reached the server gets no tombstone.
      if (action === 'delete' && resource === 'patients') {
        await this.erasePatientFiles(record.id);
      }
    }
    await this.state.updateQueue(queue => queue.filter(mutation => !isAccepted(mutation)));
  }

  private async erasePatientFiles(patientId: string): Promise<void> {
    const { adapters, store, userId } = this.options;
    await removePatientDrafts(store, patientId);
    await adapters.audioFiles.removeDirectory([userId, patientId]);
  }
}
