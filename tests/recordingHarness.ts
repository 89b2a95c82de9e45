/** A `RecordingManager` with the real sync client, fake adapters and an in-memory API. */
import type { AxiosRequestConfig } from 'axios';
import type { ApiClient } from '../src/services/apiClient';
import { ApiError } from '../src/services/apiError';
import { openUserStore } from '../src/storage/userStorage';
import { getPrimaryCollection, RESOURCES } from '../src/sync/collections';
import { LocalState } from '../src/sync/localState';
import { buildConsultationFields, RecordingManager } from '../src/sync/recordingManager';
import { SyncClient } from '../src/sync/syncClient';
import type { Consultation } from '../src/types/records';
import { buildMetadata, buildPatient } from './builders';
import { createFakeAdapters } from './fakes';
import { createFakeRecorder } from './fakes/recorder';

const USER_ID = 'user';

export const NOTIFICATION = { title: 'Recording', body: 'Tap to return' };

export function buildConsultation(overrides: Partial<Consultation> = {}): Consultation {
  return { ...buildMetadata(), ...buildConsultationFields({ patientId: 'patient' }), ...overrides };
}

/** Runs every pending promise callback. Requires Jest's fake timers. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** It holds one consultation. */
class FakeApi {
  consultation: Consultation | null = null;
  /** The audio requests, oldest first. */
  readonly uploads: AxiosRequestConfig[] = [];
  uploadMode: 'accept' | 'refuse' | 'stall' | 'dropResponse' = 'accept';
  /** While set, saving the consultation rejects with it. */
  saveError: ApiError | null = null;
  private revision = 0;

  updateConsultation(changes: Partial<Consultation>): void {
    this.consultation = buildConsultation({ ...this.consultation, ...changes });
    this.revision += 1;
  }

  async sendRequest(request: AxiosRequestConfig): Promise<unknown> {
    if (request.method === 'POST') {
      return this.receiveUpload(request);
    }
    if (request.method === 'PUT') {
      if (this.saveError) {
        throw this.saveError;
      }
      const { patientId, durationSec } = request.data;
      const id = request.url?.split('/').at(-1);
      const status = this.consultation?.status ?? 'recording';
      return this.updateConsultation({ id, patientId, durationSec, status });
    }
    const consultations = this.consultation ? [this.consultation] : [];
    return {
      epoch: 'epoch',
      cursor: this.revision,
      hasMore: false,
      serverTime: new Date().toISOString(),
      records: { ...Object.fromEntries(RESOURCES.map(name => [name, []])), consultations },
      tombstones: [],
    };
  }

  private async receiveUpload(request: AxiosRequestConfig): Promise<void> {
    this.uploads.push(request);
    if (this.uploadMode === 'refuse') {
      throw new ApiError(503, 'unknown');
    }
    if (this.uploadMode === 'stall') {
      await new Promise(resolve => request.signal?.addEventListener?.('abort', resolve));
      throw new ApiError(null, 'unreachable');
    }
    this.updateConsultation({ status: 'transcribing' });
    if (this.uploadMode === 'dropResponse') {
      throw new ApiError(null, 'unreachable');
    }
  }
}

export class RecordingHarness {
  readonly api = new FakeApi();
  readonly patient = buildPatient();
  readonly adapters = createFakeAdapters();
  private readonly recorder = createFakeRecorder(this.adapters.audioFiles);
  readonly microphone = this.recorder.microphone;
  manager!: RecordingManager;
  sync!: SyncClient;

  /** Starts from what is stored, as the app does after a crash. */
  async launch(): Promise<this> {
    this.manager?.uploader.stop();
    await this.recorder.stopSegment();
    const adapters = { ...this.adapters, recorder: this.recorder };
    const api = this.api as unknown as ApiClient;
    const store = await openUserStore(adapters, USER_ID);
    const state = await LocalState.load(store);
    this.sync = new SyncClient({ adapters, api, store, state, userId: USER_ID });
    this.manager = new RecordingManager({ adapters, api, store, sync: this.sync, userId: USER_ID });
    this.manager.start();
    await flushPromises();
    return this;
  }

  startRecording(): Promise<void> {
    return this.manager.startConsultation({ patientId: this.patient.id }, 'en', NOTIFICATION);
  }

  async advanceRecording(milliseconds: number): Promise<void> {
    this.microphone.advanceTime(milliseconds);
    await flushPromises();
  }

  async recordAndStop(milliseconds = 60_000): Promise<void> {
    await this.startRecording();
    await this.advanceRecording(milliseconds);
    await this.manager.session.stopRecording();
    await flushPromises();
  }

  async synchronize(): Promise<void> {
    await this.sync.loop.requestSync();
    await flushPromises();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.adapters.device.setOnline(isOnline);
    await flushPromises();
  }

  getRecording() {
    return this.manager.recordings.state.getState().recordings?.[0];
  }

  async getConsultation(): Promise<Consultation> {
    const collection = getPrimaryCollection('consultations');
    const [consultation] = await this.sync.state.loadEntries(collection, [this.patient.id]);
    return consultation as Consultation;
  }

  listFileNames(): string[] {
    return [...this.adapters.audioFiles.files.keys()].map(path => path.split('/').at(-1) ?? '');
  }
}
