import { createStore } from 'zustand/vanilla';
import type { Recording } from '../domain/recording';
import { Mutex } from '../helpers/mutex';
import type { EncryptedStore } from './encryptedStore';

const RECORDINGS_KEY = 'recordings';

/**
 * The list of one user's recordings. A change takes effect in memory even if its write rejects,
 * so that a phone with no free space can still upload.
 */
export class RecordingStore {
  /** `recordings` is undefined until it is loaded. */
  readonly state = createStore<{ recordings?: Recording[] }>(() => ({}));
  private readonly mutex = new Mutex();

  constructor(private readonly store: EncryptedStore) {}

  listRecordings(): Promise<Recording[]> {
    return this.mutex.runExclusive(() => this.loadRecordings());
  }

  addRecording(recording: Recording): Promise<void> {
    return this.editRecordings(recordings => [...recordings, recording]);
  }

  /** Adds those of `candidates` that are not listed, as after a failed write or a storage repair. */
  async addMissingRecordings(candidates: Recording[]): Promise<void> {
    const listedIds = new Set((await this.listRecordings()).map(item => item.consultationId));
    for (const recording of candidates.filter(item => !listedIds.has(item.consultationId))) {
      await this.addRecording(recording);
    }
  }

  /** Does nothing if the recording was removed. */
  setStage(
    consultationId: string,
    stage: Recording['stage'],
    failure: Recording['failure'] = null,
  ): Promise<void> {
    return this.editRecordings(recordings =>
      recordings.map(recording =>
        recording.consultationId === consultationId ? { ...recording, stage, failure } : recording,
      ),
    );
  }

  removeRecording(consultationId: string): Promise<void> {
    return this.editRecordings(recordings =>
      recordings.filter(recording => recording.consultationId !== consultationId),
    );
  }

  private async loadRecordings(): Promise<Recording[]> {
    let { recordings } = this.state.getState();
    if (!recordings) {
      recordings = (await this.store.readValueIfIntact<Recording[]>(RECORDINGS_KEY)) ?? [];
      this.state.setState({ recordings });
    }
    return recordings;
  }

  private editRecordings(transform: (recordings: Recording[]) => Recording[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const recordings = transform(await this.loadRecordings());
      this.state.setState({ recordings });
      await this.store.writeValues({ [RECORDINGS_KEY]: recordings });
    });
  }
}
