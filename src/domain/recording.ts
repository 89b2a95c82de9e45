import type { Language } from '../i18n/languages';
import { LIMITS } from '../types/generated/limits';

export const MAXIMUM_DURATION_SECONDS = LIMITS.ConsultationValues.durationSec.maximum;

/** Why the audio did not reach the server while the phone was online. */
export type UploadFailure = 'unreachable' | 'refused' | 'unsynced' | 'missing_audio';

/** A consultation's audio on this phone. */
export interface Recording {
  consultationId: string;
  patientId: string;
  language: Language;
  /** `open` lasts until the user stops the recording, so it is also the stage after a crash. */
  stage: 'open' | 'queued' | 'uploaded' | 'failed';
  /** Set in the `failed` stage. */
  failure: UploadFailure | null;
}

/** `interruption` is a call or another app taking the microphone; `error` is a failed start. */
export type PauseReason = 'user' | 'interruption' | 'error';

/** The recording that holds the microphone, or is paused. */
export interface ActiveRecording {
  recording: Recording;
  pauseReason: PauseReason | null;
}

/** `mm:ss`. Minutes continue past 59, as in `90:00`. */
export function formatElapsedTime(totalSeconds: number): string {
  const padDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');
  return `${padDigits(totalSeconds / 60)}:${padDigits(totalSeconds % 60)}`;
}

/** Whole seconds, from 1 to the maximum that the API accepts. */
export function toDurationSeconds(milliseconds: number): number {
  return Math.min(Math.max(Math.floor(milliseconds / 1000), 1), MAXIMUM_DURATION_SECONDS);
}
