import { createStore } from 'zustand/vanilla';
import type { UploadPart } from '../adapters/audioFiles';
import type { Adapters } from '../adapters/types';
import type { Recording, UploadFailure } from '../domain/recording';
import { ApiError } from '../services/apiError';
import { uploadAudio } from '../services/consultations.service';
import type { HttpClient } from '../services/httpClient';
import type { RecordingStore } from '../storage/recordingStore';
import type { SegmentFiles } from '../storage/segmentFiles';
import { isCreation } from './mutations';
import { listBlockedMutations } from './queueRules';
import type { SyncClient } from './syncClient';

/** A long upload on a slow connection is fine; one that sends nothing for this long is aborted. */
export const UPLOAD_IDLE_TIMEOUT_MILLISECONDS = 60_000;

export interface AudioUploaderOptions {
  adapters: Pick<Adapters, 'connectivity' | 'lifecycle'>;
  api: HttpClient;
  sync: SyncClient;
  recordings: RecordingStore;
  segmentFiles: SegmentFiles;
}

/** Uploads the queued recordings one at a time, outside the mutation queue. */
export class AudioUploader {
  /** `fraction` is from 0 to 1. `consultationId` is null between uploads. */
  readonly progress = createStore<{ consultationId: string | null; fraction: number }>(() => ({
    consultationId: null,
    fraction: 0,
  }));
  private controller: AbortController | null = null;
  private unsubscribers: (() => void)[] = [];
  private isStarted = false;

  constructor(private readonly options: AudioUploaderOptions) {}

  start(): void {
    const { adapters, recordings } = this.options;
    this.isStarted = true;
    this.unsubscribers = [
      recordings.state.subscribe(() => this.startNextUpload()),
      adapters.connectivity.subscribe(() => this.handleDeviceChange()),
      adapters.lifecycle.subscribe(() => this.handleDeviceChange()),
    ];
    this.startNextUpload();
  }

  stop(): void {
    this.isStarted = false;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.controller?.abort();
  }

  /** Aborts the upload of `consultationId` if it is running. */
  cancelUpload(consultationId: string): void {
    if (this.progress.getState().consultationId === consultationId) {
      this.controller?.abort();
    }
  }

  private listRecordings(): Recording[] {
    return this.options.recordings.state.getState().recordings ?? [];
  }

  private setStage(...values: Parameters<RecordingStore['setStage']>): Promise<void> {
    // If the write fails, the stage still applies in memory, and a repeated upload is harmless.
    return this.options.recordings.setStage(...values).catch(() => undefined);
  }

  private handleDeviceChange(): void {
    const { connectivity, lifecycle } = this.options.adapters;
    if (!connectivity.isOnline()) {
      this.controller?.abort();
    } else if (lifecycle.getState() === 'active') {
      // A request fails before the phone reports a lost connection, and when iOS suspends the app.
      this.listRecordings()
        .filter(({ failure }) => failure === 'unreachable')
        .forEach(({ consultationId }) => void this.setStage(consultationId, 'queued'));
    }
    this.startNextUpload();
  }

  private startNextUpload(): void {
    const recording = this.listRecordings().find(({ stage }) => stage === 'queued');
    const isOnline = this.options.adapters.connectivity.isOnline();
    if (recording && this.isStarted && isOnline && !this.controller) {
      void this.runUpload(recording);
    }
  }

  private async runUpload(recording: Recording): Promise<void> {
    const { consultationId } = recording;
    const controller = new AbortController();
    this.controller = controller;
    this.progress.setState({ consultationId, fraction: 0 });

    const failure = await this.sendRecording(recording, controller.signal).catch(classifyError);
    // An aborted upload stays queued.
    if (!controller.signal.aborted) {
      await this.setStage(consultationId, failure ? 'failed' : 'uploaded', failure);
    }
    this.controller = null;
    this.progress.setState({ consultationId: null, fraction: 0 });
    this.startNextUpload();
  }

  /** Resolves to null once the server has the audio. */
  private async sendRecording(
    recording: Recording,
    signal: AbortSignal,
  ): Promise<UploadFailure | null> {
    const { sync, segmentFiles } = this.options;
    // The server needs the consultation first. This also renews an expired access token.
    await sync.loop.requestSync();
    const queue = sync.state.getQueue();
    const creation = queue.find(
      mutation => mutation.record.id === recording.consultationId && isCreation(mutation),
    );
    if (creation) {
      return listBlockedMutations(queue).includes(creation) ? 'unsynced' : 'unreachable';
    }
    const segments = await segmentFiles.listUploadParts(recording);
    if (segments.length === 0) {
      return 'missing_audio';
    }
    if (!signal.aborted) {
      await this.sendSegments(recording, segments, signal);
      // The new status must be in the replica before the recording leaves the queued stage.
      await sync.loop.requestSync();
    }
    return null;
  }

  private async sendSegments(
    { consultationId, language }: Recording,
    segments: UploadPart[],
    signal: AbortSignal,
  ): Promise<void> {
    // A timeout aborts only the request, so that runUpload records it as a failure.
    const requestController = new AbortController();
    const abortRequest = () => requestController.abort();
    signal.addEventListener('abort', abortRequest);
    let idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MILLISECONDS);
    try {
      await uploadAudio(this.options.api, {
        consultationId,
        language,
        segments,
        signal: requestController.signal,
        onProgress: fraction => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MILLISECONDS);
          this.progress.setState({ fraction });
        },
      });
    } finally {
      clearTimeout(idleTimer);
    }
  }
}

function classifyError(error: unknown): UploadFailure {
  if (!(error instanceof ApiError)) {
    return 'missing_audio';
  }
  return error.status === null ? 'unreachable' : 'refused';
}
