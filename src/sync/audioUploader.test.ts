import { flushPromises, RecordingHarness } from '../../tests/recordingHarness';
import type { Recording } from '../domain/recording';
import { ApiError } from '../services/apiError';
import { UPLOAD_IDLE_TIMEOUT_MILLISECONDS } from './audioUploader';

jest.useFakeTimers();

let harness: RecordingHarness;
beforeEach(async () => {
  harness = await new RecordingHarness().launch();
});

function reportUploadProgress(progress: number) {
  harness.api.uploads[0]?.onUploadProgress?.({
    progress,
    loaded: 1,
    bytes: 1,
    lengthComputable: true,
  });
}

test('an upload waits while the phone is offline', async () => {
  await harness.setOnline(false);
  await harness.recordAndStop();
  expect(harness.getRecording()?.stage).toBe('queued');
  expect(harness.api.uploads).toHaveLength(0);
});

test('a waiting upload is sent after a restart and a reconnect', async () => {
  await harness.setOnline(false);
  await harness.recordAndStop();
  await harness.launch();
  await harness.setOnline(true);
  expect((await harness.getConsultation()).status).toBe('transcribing');
});

test('a refusal while online fails the upload and keeps the audio', async () => {
  harness.api.uploadMode = 'refuse';
  await harness.recordAndStop();
  expect(harness.getRecording()).toMatchObject({ stage: 'failed', failure: 'refused' });
  expect(harness.listFileNames()).toHaveLength(1);
});

test('a retry sends a failed upload again', async () => {
  harness.api.uploadMode = 'refuse';
  await harness.recordAndStop();
  harness.api.uploadMode = 'accept';
  await harness.manager.retryUpload((harness.getRecording() as Recording).consultationId);
  await flushPromises();
  expect(harness.getRecording()).toMatchObject({ stage: 'uploaded', failure: null });
});

test.each([
  [503, 'unreachable'],
  [422, 'unsynced'],
])('status %i for the consultation itself fails the upload as %s', async (status, failure) => {
  harness.api.saveError = new ApiError(status, 'unknown');
  await harness.recordAndStop();
  expect(harness.getRecording()?.failure).toBe(failure);
  expect(harness.api.uploads).toHaveLength(0);
});

test('a recording with no audio fails without a request', async () => {
  await harness.recordAndStop(0);
  expect(harness.getRecording()?.failure).toBe('missing_audio');
  expect(harness.api.uploads).toHaveLength(0);
});

test('a lost response is corrected by the next pull', async () => {
  harness.api.uploadMode = 'dropResponse';
  await harness.recordAndStop();
  await harness.synchronize();
  expect(harness.getRecording()?.stage).toBe('uploaded');
});

describe('during an upload', () => {
  beforeEach(async () => {
    harness.api.uploadMode = 'stall';
    await harness.recordAndStop();
  });

  test('progress is published', () => {
    reportUploadProgress(0.4);
    expect(harness.manager.uploader.progress.getState().fraction).toBe(0.4);
  });

  test('going offline leaves the recording queued', async () => {
    await harness.setOnline(false);
    expect(harness.api.uploads[0]?.signal?.aborted).toBe(true);
    expect(harness.getRecording()?.stage).toBe('queued');
  });

  test('the idle timeout fails it', async () => {
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MILLISECONDS);
    expect(harness.getRecording()?.failure).toBe('unreachable');
  });

  test('progress restarts the idle timeout', async () => {
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MILLISECONDS - 1);
    reportUploadProgress(0.1);
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MILLISECONDS - 1);
    expect(harness.getRecording()?.stage).toBe('queued');
  });

  test('a timeout is retried on return to the foreground', async () => {
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MILLISECONDS);
    harness.api.uploadMode = 'accept';
    harness.adapters.device.setLifecycleState('active');
    await flushPromises();
    expect(harness.getRecording()?.stage).toBe('uploaded');
  });

  test('deleting the consultation aborts it', async () => {
    await harness.sync.deleteRecord('consultations', await harness.getConsultation());
    await flushPromises();
    expect(harness.api.uploads[0]?.signal?.aborted).toBe(true);
  });
});
