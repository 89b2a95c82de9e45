import { NOTIFICATION, RecordingHarness, flushPromises } from '../../tests/recordingHarness';
import type { Recording } from '../domain/recording';

const MINUTE = 60_000;

jest.useFakeTimers();

let harness: RecordingHarness;
beforeEach(async () => {
  harness = await new RecordingHarness().launch();
  await harness.setOnline(false);
  await harness.startRecording();
});

const getSession = () => harness.manager.session;
const getElapsedMilliseconds = () => getSession().meter.getState().elapsedMilliseconds;
const resumeRecording = () =>
  getSession().startRecording(harness.getRecording() as Recording, NOTIFICATION);

test('pausing finalizes the segment and stops the foreground service', async () => {
  await harness.advanceRecording(MINUTE);
  await getSession().pauseRecording();
  expect(harness.listFileNames()).toEqual(['1.60000.m4a']);
  expect(harness.microphone.isServiceRunning).toBe(false);
});

test('the elapsed time continues after a pause', async () => {
  await harness.advanceRecording(MINUTE);
  await getSession().pauseRecording();
  await resumeRecording();
  await harness.advanceRecording(2 * MINUTE);
  expect(getElapsedMilliseconds()).toBe(3 * MINUTE);
});

test('resuming twice opens one segment', async () => {
  await harness.advanceRecording(MINUTE);
  await getSession().pauseRecording();
  await Promise.all([resumeRecording(), resumeRecording()]);
  expect(harness.listFileNames()).toEqual(['1.60000.m4a', '2.open.m4a']);
});

test('an interruption finalizes the segment and pauses', async () => {
  await harness.advanceRecording(MINUTE);
  harness.microphone.interruptSegment();
  await flushPromises();
  expect(getSession().getActive()?.pauseReason).toBe('interruption');
  expect(harness.listFileNames()).toEqual(['1.60000.m4a']);
});

test('a microphone that does not start leaves the recording paused', async () => {
  await getSession().pauseRecording();
  harness.microphone.isAvailable = false;
  await resumeRecording();
  expect(getSession().getActive()?.pauseReason).toBe('error');
});

test('a new segment starts after five minutes in the foreground', async () => {
  await harness.advanceRecording(5 * MINUTE);
  expect(harness.listFileNames()).toEqual(['1.300000.m4a', '2.open.m4a']);
});

test('no new segment starts in the background', async () => {
  harness.adapters.device.setLifecycleState('background');
  await harness.advanceRecording(20 * MINUTE);
  expect(harness.listFileNames()).toEqual(['1.open.m4a']);
});

test('a failed segment rotation pauses the recording', async () => {
  harness.microphone.isAvailable = false;
  await harness.advanceRecording(5 * MINUTE);
  expect(getSession().getActive()?.pauseReason).toBe('error');
});

test('the recording stops at 90 minutes in the background', async () => {
  harness.adapters.device.setLifecycleState('background');
  await harness.advanceRecording(90 * MINUTE + 150);
  expect(harness.microphone.isRecording()).toBe(false);
  expect(harness.getRecording()?.stage).toBe('queued');
  expect((await harness.getConsultation()).durationSec).toBe(5400);
});

test('the 90 minutes count every segment', async () => {
  await harness.advanceRecording(89 * MINUTE);
  expect(getSession().getActive()).not.toBeNull();
  await harness.advanceRecording(MINUTE);
  expect(getSession().getActive()).toBeNull();
});

test('a second recording cannot start while one is active', async () => {
  const other = { ...(harness.getRecording() as Recording), consultationId: 'other' };
  await expect(getSession().startRecording(other, NOTIFICATION)).rejects.toThrow('is active');
});
