import { Platform } from 'react-native';
import Sound from 'react-native-nitro-sound';
import notifee from 'react-native-notify-kit';
import { request } from 'react-native-permissions';
import { createNativeRecorder } from './recorder';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_MICROPHONE: 128 },
  AndroidImportance: { LOW: 2 },
  default: {
    createChannel: jest.fn(async () => 'recording'),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    requestPermission: jest.fn(),
  },
}));
jest.mock('react-native-nitro-sound', () => ({
  __esModule: true,
  AudioEncoderAndroidType: { AAC: 3 },
  AudioSourceAndroidType: { MIC: 1 },
  OutputFormatAndroidType: { AAC_ADTS: 6 },
  default: {
    addRecordBackListener: jest.fn(),
    pauseRecorder: jest.fn(),
    removeRecordBackListener: jest.fn(),
    resumeRecorder: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  },
}));
jest.useFakeTimers();

const sound = jest.mocked(Sound);

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

function createRecorder(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeRecorder();
}

async function startSegment(platform: 'android' | 'ios') {
  const recorder = createRecorder(platform);
  const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };
  await recorder.startSegment('/audio/1.open.aac', listener);
  const emitProgress = (currentPosition: number, currentMetering: number) =>
    sound.addRecordBackListener.mock.calls[0]?.[0]({ currentPosition, currentMetering });
  return { recorder, listener, emitProgress };
}

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('the permission result %s resolves to %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValueOnce(result);
  expect(await createRecorder('ios').requestPermission()).toBe(expected);
});

test('segments are 16 kHz mono at 32 kbit/s, with metering', async () => {
  await startSegment('ios');
  const settings = { AudioChannels: 1, AudioSamplingRate: 16_000, AudioEncodingBitRate: 32_000 };
  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/audio/1.open.aac',
    expect.objectContaining(settings),
    true,
  );
});

test.each(['android', 'ios'] as const)('%s records ADTS files', platform => {
  expect(createRecorder(platform).fileExtension).toBe('aac');
});

test.each([
  [-160, 0],
  [-27.5, 0.5],
  [0, 1],
])('%d dB is reported as level %d', async (decibels, level) => {
  const { listener, emitProgress } = await startSegment('ios');
  emitProgress(200, decibels);
  expect(listener.onProgress).toHaveBeenCalledWith(200, level);
});

describe('on iOS, when progress events stop', () => {
  test('a native recorder that is not recording is an interruption', async () => {
    sound.pauseRecorder.mockRejectedValueOnce(new Error('Recorder is not recording'));
    const { listener } = await startSegment('ios');
    await jest.advanceTimersByTimeAsync(4000);
    expect(listener.onInterruption).toHaveBeenCalled();
  });

  test('a native recorder that is still recording continues', async () => {
    const { listener } = await startSegment('ios');
    await jest.advanceTimersByTimeAsync(4000);
    expect(sound.resumeRecorder).toHaveBeenCalled();
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('a stopped segment is not probed', async () => {
    const { recorder } = await startSegment('ios');
    await recorder.stopSegment();
    await jest.advanceTimersByTimeAsync(4000);
    expect(sound.pauseRecorder).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  test('ten seconds of digital silence are an interruption', async () => {
    const { listener, emitProgress } = await startSegment('android');
    emitProgress(1000, -30);
    emitProgress(11_000, -160);
    expect(listener.onInterruption).toHaveBeenCalled();
  });

  test('a quiet room is not an interruption', async () => {
    const { listener, emitProgress } = await startSegment('android');
    emitProgress(60_000, -90);
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('the foreground service has the microphone type', async () => {
    await createRecorder('android').startForegroundService({ title: 'Recording', body: 'Return' });
    expect(jest.mocked(notifee.displayNotification).mock.calls[0]?.[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [128],
    });
  });
});
