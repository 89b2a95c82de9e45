import { createStore } from 'zustand/vanilla';
import type { RecordingNotification } from '../adapters/recorder';
import type { Adapters } from '../adapters/types';
import { getConsultationPhase, hasStoredTranscript } from '../domain/consultationPhase';
import { toDurationSeconds, type Recording } from '../domain/recording';
import { Mutex } from '../helpers/mutex';
import type { Language } from '../i18n/languages';
import type { HttpClient } from '../services/httpClient';
import type { EncryptedStore } from '../storage/encryptedStore';
import { RecordingStore } from '../storage/recordingStore';
import { SegmentFiles } from '../storage/segmentFiles';
import type { Consultation } from '../types/records';
import { AudioUploader } from './audioUploader';
import { getPrimaryCollection } from './collections';
import type { NewRecord } from './mutations';
import { RecordingSession } from './recordingSession';
import type { SyncClient } from './syncClient';

export interface RecordingManagerOptions {
  adapters: Pick<Adapters, 'audioFiles' | 'connectivity' | 'lifecycle' | 'recorder'>;
  api: HttpClient;
  store: EncryptedStore;
  sync: SyncClient;
  userId: string;
}

export interface ConsultationTarget {
  patientId: string;
  appointmentId?: string;
}

export interface TranscriptionOutcome {
  recording: Recording;
  result: 'ready' | 'failed';
}

/** The fields of a typed consultation that starts now. */
export function buildConsultationFields(target: ConsultationTarget): NewRecord<'consultations'> {
  return {
    patientId: target.patientId,
    appointmentId: target.appointmentId ?? null,
    startedAt: new Date().toISOString(),
    consentedAt: null,
    durationSec: 0,
    transcript: '',
    summary: '',
    status: 'ready',
    progressPct: 0,
    failureCause: null,
    audioDeleted: false,
  };
}

/** One user's audio, from consent until its transcript is stored or its consultation is deleted. */
export class RecordingManager {
  readonly recordings: RecordingStore;
  readonly segmentFiles: SegmentFiles;
  readonly session: RecordingSession;
  readonly uploader: AudioUploader;
  /** Changes each time an upload or a transcription that was in progress ends. */
  readonly outcomes = createStore<{ latest?: TranscriptionOutcome }>(() => ({}));
  private readonly inProgressIds = new Set<string>();
  private readonly sync: SyncClient;
  private readonly reconcileMutex = new Mutex();
  private unsubscribers: (() => void)[] = [];

  constructor({ adapters, api, store, sync, userId }: RecordingManagerOptions) {
    const recordings = new RecordingStore(store);
    const segmentFiles = new SegmentFiles(adapters.audioFiles, userId);
    this.sync = sync;
    this.recordings = recordings;
    this.segmentFiles = segmentFiles;
    this.uploader = new AudioUploader({ adapters, api, sync, recordings, segmentFiles });
    this.session = new RecordingSession({
      adapters,
      segmentFiles,
      onStop: recording => this.queueRecording(recording),
    });
  }

  start(): void {
    // A failed pass changes nothing, and runs again after the next change to the replica.
    const reconcile = () => void this.reconcileRecordings().catch(() => undefined);
    this.unsubscribers = [
      this.sync.state.snapshots.subscribe(reconcile),
      this.recordings.state.subscribe(reconcile),
    ];
    this.uploader.start();
    reconcile();
  }

  /** An active recording is kept, and is offered as recovered after the next `start`. */
  stop(): Promise<void> {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.uploader.stop();
    return this.session.releaseRecording();
  }

  /** Creates a consultation with consent given now, and starts recording it. */
  async startConsultation(
    target: ConsultationTarget,
    language: Language,
    notification: RecordingNotification,
  ): Promise<void> {
    const fields = buildConsultationFields(target);
    const { id: consultationId, patientId } = await this.sync.createRecord('consultations', {
      ...fields,
      consentedAt: fields.startedAt,
      status: 'recording',
    });
    const recording: Recording = {
      consultationId,
      patientId,
      language,
      stage: 'open',
      failure: null,
    };
    // An open recording that is not active is shown as recovered, so it becomes active first.
    await this.session.startRecording(recording, notification);
    await this.recordings.addRecording(recording);
  }

  /** Queues a stopped or recovered recording for upload. */
  async queueRecording(recording: Recording): Promise<void> {
    const milliseconds = await this.segmentFiles.recoverSegments(recording);
    try {
      const consultation = await this.findConsultation(recording);
      if (consultation && milliseconds > 0) {
        const durationSec = toDurationSeconds(milliseconds);
        await this.sync.updateRecord('consultations', consultation, { durationSec });
      }
    } finally {
      // The audio is uploaded even if the phone has no space to store its duration.
      await this.recordings.setStage(recording.consultationId, 'queued');
    }
  }

  retryUpload(consultationId: string): Promise<void> {
    return this.recordings.setStage(consultationId, 'queued');
  }

  /** Brings each recording in step with its consultation. */
  reconcileRecordings(): Promise<void> {
    return this.reconcileMutex.runExclusive(async () => {
      for (const recording of await this.recordings.listRecordings()) {
        const consultation = await this.findConsultation(recording);
        if (consultation) {
          this.publishOutcome(recording, consultation);
        }
        if (consultation ? hasStoredTranscript(consultation) : this.isDeleted(recording)) {
          await this.removeRecording(recording);
        } else if (consultation?.status === 'transcribing' && recording.stage === 'failed') {
          // The upload arrived and its response was lost.
          await this.recordings.setStage(recording.consultationId, 'uploaded');
        }
      }
    });
  }

  private publishOutcome(recording: Recording, consultation: Consultation): void {
    const phoneState = { recording, isActive: false, isOnline: true };
    const { name } = getConsultationPhase(consultation, phoneState);
    if (name === 'uploading' || name === 'transcribing') {
      this.inProgressIds.add(consultation.id);
    } else if ((name === 'ready' || name === 'failed') && this.inProgressIds.has(consultation.id)) {
      this.inProgressIds.delete(consultation.id);
      this.outcomes.setState({ latest: { recording, result: name } });
    }
  }

  private async findConsultation(recording: Recording): Promise<Consultation | undefined> {
    const consultations = await this.sync.state.loadEntries(getPrimaryCollection('consultations'), [
      recording.patientId,
    ]);
    return consultations.find(({ id }) => id === recording.consultationId);
  }

  /** A consultation is also absent while a damaged replica is being downloaded again. */
  private isDeleted({ consultationId, patientId }: Recording): boolean {
    const { hasSynced, queue } = this.sync.state.snapshots.getState();
    return (
      hasSynced ||
      queue.some(
        ({ action, record }) =>
          action === 'delete' && [consultationId, patientId].includes(record.id),
      )
    );
  }

  private async removeRecording(recording: Recording): Promise<void> {
    const { consultationId } = recording;
    if (this.session.getActive()?.recording.consultationId === consultationId) {
      await this.session.releaseRecording();
    }
    await this.segmentFiles.removeSegments(recording);
    await this.recordings.removeRecording(consultationId);
    this.uploader.cancelUpload(consultationId);
  }
}
