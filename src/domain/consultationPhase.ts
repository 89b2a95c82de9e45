import type { Consultation } from '../types/records';
import type { Recording, UploadFailure } from './recording';

export type FailureCause = UploadFailure | NonNullable<Consultation['failureCause']>;

/** What the user sees: the server's status combined with this phone's audio. */
export type ConsultationPhase =
  | { name: 'recording' | 'recovered' | 'waiting' | 'uploading' | 'transcribing' | 'ready' }
  /** The audio was not uploaded, and this phone does not have it. */
  | { name: 'remote' }
  | { name: 'failed'; cause: FailureCause; canRetry: boolean };

interface PhoneState {
  recording: Recording | null;
  /** Whether `recording` is the active one. */
  isActive: boolean;
  isOnline: boolean;
}

export function getConsultationPhase(
  { status, failureCause }: Consultation,
  { recording, isActive, isOnline }: PhoneState,
): ConsultationPhase {
  if (isActive) {
    return { name: 'recording' };
  }
  if (status === 'ready' || status === 'transcribing') {
    return { name: status };
  }
  const serverCause = status === 'failed' ? (failureCause ?? 'engine_error') : null;
  switch (recording?.stage) {
    case undefined:
      return serverCause
        ? { name: 'failed', cause: serverCause, canRetry: false }
        : { name: 'remote' };
    case 'open':
      return { name: 'recovered' };
    case 'queued':
      return { name: isOnline ? 'uploading' : 'waiting' };
    case 'uploaded':
    case 'failed':
      // No cause on either side means that the pull after the upload failed.
      return {
        name: 'failed',
        cause: recording.failure ?? serverCause ?? 'unreachable',
        canRetry: true,
      };
  }
}

/** The condition for deleting the phone's audio. */
export function hasStoredTranscript({ status, transcript }: Consultation): boolean {
  return status === 'ready' && transcript.trim() !== '';
}
