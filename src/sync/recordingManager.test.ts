import { flushPromises, RecordingHarness } from '../../tests/recordingHarness';
import type { Recording } from '../domain/recording';

const MINUTE = 60_000;

jest.useFakeTimers();

let harness: RecordingHarness;
beforeEach(async () => {
  harness = await new RecordingHarness().launch();
});

async function queueRecoveredRecording() {
  await harness.manager.queueRecording(harness.getRecording() as Recording);
  await flushPromises();
}

test('the consultation stores the time of consent', async () => {
  jest.setSystemTime(new Date('2027-01-11T13:02:00Z'));
  await harness.startRecording();
  expect((await harness.getConsultation()).consentedAt).toBe('2027-01-11T13:02:00.000Z');
});

describe('the audio', () => {
  test('is deleted once a transcript is stored on the phone', async () => {
    await harness.recordAndStop();
    harness.api.updateConsultation({ status: 'ready', transcript: 'Hello' });
    await harness.synchronize();
    expect(harness.listFileNames()).toEqual([]);
    expect(harness.getRecording()).toBeUndefined();
  });

  test.each([
    { status: 'transcribing' },
    { status: 'failed', failureCause: 'no_speech' },
    { status: 'ready', transcript: ' ' },
  ] as const)('is kept for %j', async changes => {
    await harness.recordAndStop();
    harness.api.updateConsultation(changes);
    await harness.synchronize();
    expect(harness.listFileNames()).toHaveLength(1);
  });

  test('is kept when the phone cannot store the transcript', async () => {
    await harness.recordAndStop();
    harness.adapters.device.isStorageFull = true;
    harness.api.updateConsultation({ status: 'ready', transcript: 'Hello' });
    await harness.synchronize();
    expect(harness.listFileNames()).toHaveLength(1);
  });

  test('is kept while the replica is downloaded again', async () => {
    await harness.recordAndStop();
    const { state } = harness.sync;
    await state.replaceReplica(await state.createNextReplica(), queue => queue);
    await flushPromises();
    expect(await harness.getConsultation()).toBeUndefined();
    expect(harness.listFileNames()).toHaveLength(1);
  });
});

test('a transcription that fails publishes its outcome once', async () => {
  const listener = jest.fn();
  harness.manager.outcomes.subscribe(({ latest }) => listener(latest?.result));
  await harness.recordAndStop();
  harness.api.updateConsultation({ status: 'failed', failureCause: 'no_speech' });
  await harness.synchronize();
  await harness.manager.reconcileRecordings();
  expect(listener.mock.calls).toEqual([['failed']]);
});

test('deleting the patient stops the recording and deletes its audio', async () => {
  await harness.startRecording();
  await harness.advanceRecording(MINUTE);
  await harness.sync.deleteRecord('patients', harness.patient);
  await flushPromises();
  expect(harness.microphone.isRecording()).toBe(false);
  expect(harness.listFileNames()).toEqual([]);
});

test('stopping the manager releases the microphone and keeps the audio', async () => {
  await harness.startRecording();
  await harness.advanceRecording(MINUTE);
  await harness.manager.stop();
  expect(harness.microphone.isRecording()).toBe(false);
  expect(harness.listFileNames()).toEqual(['1.60000.m4a']);
});

describe('after a crash seven minutes into a recording', () => {
  async function recordAndCrash() {
    await harness.startRecording();
    await harness.advanceRecording(5 * MINUTE);
    await harness.advanceRecording(2 * MINUTE);
    await harness.launch();
  }

  test('nothing is uploaded until the user asks', async () => {
    await recordAndCrash();
    expect(harness.getRecording()?.stage).toBe('open');
    expect(harness.api.uploads).toHaveLength(0);
  });

  test('an undecodable last segment is left out', async () => {
    await recordAndCrash();
    await queueRecoveredRecording();
    expect((await harness.getConsultation()).durationSec).toBe(300);
  });

  test('a decodable last segment is recovered', async () => {
    harness.microphone.isUnfinalizedFileDecodable = true;
    await recordAndCrash();
    await queueRecoveredRecording();
    expect((await harness.getConsultation()).durationSec).toBe(420);
  });
});
