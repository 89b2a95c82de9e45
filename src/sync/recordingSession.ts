import { createStore } from 'zustand/vanilla';
import type { RecordingNotification } from '../adapters/recorder';
import type { Adapters } from '../adapters/types';
import {
  MAXIMUM_DURATION_SECONDS,
  type ActiveRecording,
  type PauseReason,
  type Recording,
} from '../domain/recording';
import { Mutex } from '../helpers/mutex';
import type { SegmentFiles } from '../storage/segmentFiles';

export const SEGMENT_DURATION_MILLISECONDS = 5 * 60_000;
export const LEVEL_HISTORY_LENGTH = 40;

const SILENT_LEVELS: readonly number[] = Array(LEVEL_HISTORY_LENGTH).fill(0);

interface OpenSegment {
  recording: Recording;
  fileName: string;
  /** The recording's duration before this segment. */
  offsetMilliseconds: number;
  elapsedMilliseconds: number;
  /** Set once an event has asked for the segment to close, so that later events do not repeat it. */
  isClosing: boolean;
}

export interface RecordingSessionOptions {
  adapters: Pick<Adapters, 'lifecycle' | 'recorder'>;
  segmentFiles: SegmentFiles;
  /** Receives a stopped recording while it is still the active one. */
  onStop(recording: Recording): Promise<void>;
}

/**
 * The microphone's state machine: idle, recording or paused. Transitions run one at a time.
 * Pausing finalizes the segment, because the system may kill a paused app in the background.
 */
export class RecordingSession {
  readonly state = createStore<{ active: ActiveRecording | null }>(() => ({ active: null }));
  /** Changes several times a second, so it is separate from `state`. Levels are oldest first. */
  readonly meter = createStore(() => ({ elapsedMilliseconds: 0, levels: SILENT_LEVELS }));
  private readonly mutex = new Mutex();
  private segment: OpenSegment | null = null;

  constructor(private readonly options: RecordingSessionOptions) {}

  getActive(): ActiveRecording | null {
    return this.state.getState().active;
  }

  /** Starts, resumes or continues `recording`. If the microphone fails, it is left paused. */
  startRecording(recording: Recording, notification: RecordingNotification): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const activeId = this.getActive()?.recording.consultationId;
      if (activeId && activeId !== recording.consultationId) {
        throw new Error(`Cannot record ${recording.consultationId} while ${activeId} is active`);
      }
      if (this.segment) {
        return;
      }
      const elapsedMilliseconds = await this.options.segmentFiles.recoverSegments(recording);
      this.meter.setState({ elapsedMilliseconds, levels: SILENT_LEVELS });
      this.state.setState({ active: { recording, pauseReason: null } });
      try {
        await this.options.adapters.recorder.startForegroundService(notification);
        await this.openSegment(recording);
      } catch {
        await this.enterPause('error');
      }
    });
  }

  pauseRecording(reason: PauseReason = 'user'): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.segment) {
        await this.enterPause(reason);
      }
    });
  }

  stopRecording(): Promise<void> {
    return this.deactivate(recording => this.options.onStop(recording));
  }

  /** Releases the microphone without `onStop`. The segments stay, as after a crash. */
  releaseRecording(): Promise<void> {
    return this.deactivate(async () => undefined);
  }

  private deactivate(afterRelease: (recording: Recording) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const active = this.getActive();
      if (!active) {
        return;
      }
      try {
        await this.releaseMicrophone();
        await afterRelease(active.recording);
      } finally {
        this.state.setState({ active: null });
      }
    });
  }

  private async enterPause(pauseReason: PauseReason): Promise<void> {
    this.state.setState(({ active }) => ({ active: active && { ...active, pauseReason } }));
    await this.releaseMicrophone();
  }

  private async releaseMicrophone(): Promise<void> {
    await this.closeSegment();
    await this.options.adapters.recorder.stopForegroundService();
  }

  private async openSegment(recording: Recording): Promise<void> {
    const { adapters, segmentFiles } = this.options;
    const { recorder } = adapters;
    const { fileName, path } = await segmentFiles.allocateSegment(
      recording,
      recorder.fileExtension,
    );
    const segment: OpenSegment = {
      recording,
      fileName,
      offsetMilliseconds: this.meter.getState().elapsedMilliseconds,
      elapsedMilliseconds: 0,
      isClosing: false,
    };
    await recorder.startSegment(path, {
      onProgress: (milliseconds, level) => this.handleProgress(segment, milliseconds, level),
      onInterruption: () => this.requestClose(segment, () => this.pauseRecording('interruption')),
    });
    this.segment = segment;
  }

  private async closeSegment(): Promise<void> {
    const { segment } = this;
    if (!segment) {
      return;
    }
    this.segment = null;
    segment.isClosing = true;
    const { recording, fileName, elapsedMilliseconds } = segment;
    try {
      await this.options.adapters.recorder.stopSegment();
      await this.options.segmentFiles.markFinalized(recording, fileName, elapsedMilliseconds);
    } catch {
      // The file stays unfinalized, and recoverSegments keeps the part that is decodable.
    }
  }

  private rotateSegment(segment: OpenSegment): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.segment === segment) {
        await this.closeSegment();
        await this.openSegment(segment.recording).catch(() => this.enterPause('error'));
      }
    });
  }

  /** Android suspends timers in the background, so both limits are enforced from this event. */
  private handleProgress(segment: OpenSegment, milliseconds: number, level: number): void {
    if (segment.isClosing) {
      return;
    }
    segment.elapsedMilliseconds = milliseconds;
    const maximumMilliseconds = MAXIMUM_DURATION_SECONDS * 1000;
    const total = Math.min(segment.offsetMilliseconds + milliseconds, maximumMilliseconds);
    this.meter.setState(({ levels }) => ({
      elapsedMilliseconds: total,
      levels: [...levels.slice(1), level],
    }));

    // iOS may refuse to start a segment in the background.
    const canRotate = this.options.adapters.lifecycle.getState() === 'active';
    if (total === maximumMilliseconds) {
      this.requestClose(segment, () => this.stopRecording());
    } else if (milliseconds >= SEGMENT_DURATION_MILLISECONDS && canRotate) {
      this.requestClose(segment, () => this.rotateSegment(segment));
    }
  }

  private requestClose(segment: OpenSegment, runTransition: () => Promise<void>): void {
    if (!segment.isClosing) {
      segment.isClosing = true;
      // An event has no caller to reject to. A failed transition leaves the recording recoverable.
      runTransition().catch(() => undefined);
    }
  }
}
