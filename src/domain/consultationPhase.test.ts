import { buildConsultation } from '../../tests/recordingHarness';
import type { Consultation } from '../types/records';
import { getConsultationPhase } from './consultationPhase';
import type { Recording } from './recording';

const SERVER_FAILURE = { status: 'failed', failureCause: 'no_speech' } as const;

function getPhase(
  server: Partial<Consultation>,
  local: Partial<Recording> | null,
  isOnline = true,
) {
  const recording: Recording | null = local && {
    consultationId: 'consultation',
    patientId: 'patient',
    language: 'en',
    stage: 'open',
    failure: null,
    ...local,
  };
  return getConsultationPhase(buildConsultation(server), { recording, isActive: false, isOnline });
}

test('an open recording that is not active is recovered', () => {
  expect(getPhase({ status: 'recording' }, { stage: 'open' }).name).toBe('recovered');
});

test('a queued recording waits while offline', () => {
  expect(getPhase({ status: 'recording' }, { stage: 'queued' }, false).name).toBe('waiting');
});

test('a retry replaces the server’s earlier failure', () => {
  expect(getPhase(SERVER_FAILURE, { stage: 'queued' }).name).toBe('uploading');
});

test('a server failure can be retried on the phone that has the audio', () => {
  expect(getPhase(SERVER_FAILURE, { stage: 'uploaded' })).toEqual({
    name: 'failed',
    cause: 'no_speech',
    canRetry: true,
  });
});

test('a server failure cannot be retried on another phone', () => {
  expect(getPhase(SERVER_FAILURE, null)).toMatchObject({ name: 'failed', canRetry: false });
});

test('a failed retry shows its own cause', () => {
  expect(getPhase(SERVER_FAILURE, { stage: 'failed', failure: 'refused' })).toMatchObject({
    cause: 'refused',
  });
});

test('a running transcription overrides a failed upload', () => {
  const local = { stage: 'failed', failure: 'unreachable' } as const;
  expect(getPhase({ status: 'transcribing' }, local).name).toBe('transcribing');
});

test('audio that neither the server nor this phone has is remote', () => {
  expect(getPhase({ status: 'recording' }, null).name).toBe('remote');
});
