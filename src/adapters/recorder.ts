import { Platform } from 'react-native';
import Sound, {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { AUDIO_BITS_PER_SECOND, AUDIO_SAMPLES_PER_SECOND } from '../constants/audio';

export interface SegmentListener {
  /** Called several times a second, also in the background. `level` is from 0 to 1. */
  onProgress(elapsedMilliseconds: number, level: number): void;
  /** A call or another app took the microphone. The segment still has to be stopped. */
  onInterruption(): void;
}

export interface RecordingNotification {
  title: string;
  body: string;
}

/** The microphone. It writes one file, a segment, at a time. */
export interface Recorder {
  fileExtension: string;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Keeps the microphone available with the screen off. Call it in the foreground. */
  startForegroundService(notification: RecordingNotification): Promise<void>;
  stopForegroundService(): Promise<void>;
  startSegment(path: string, listener: SegmentListener): Promise<void>;
  /** Finalizes the file. */
  stopSegment(): Promise<void>;
}

const PROGRESS_INTERVAL_SECONDS = 0.2;
const WATCHDOG_INTERVAL_MILLISECONDS = 2000;
const MINIMUM_LEVEL_DECIBELS = -55;
/** What the library reports on Android when every sample is zero. */
const DIGITAL_SILENCE_DECIBELS = -160;
const DIGITAL_SILENCE_TIMEOUT_MILLISECONDS = 10_000;

/** AAC in ADTS frames, which unlike MP4 stay decodable when the process is killed. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: AUDIO_SAMPLES_PER_SECOND,
  AudioEncodingBitRate: AUDIO_BITS_PER_SECOND,
  AVFormatIDKeyIOS: 'aac',
  AudioSourceAndroid: AudioSourceAndroidType.MIC,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};

function toLevel(decibels: number): number {
  return Math.min(Math.max(1 - decibels / MINIMUM_LEVEL_DECIBELS, 0), 1);
}

/**
 * On iOS, progress events stop during a call, but also while the user scrolls. The library has no
 * status query; `pauseRecorder` rejects exactly when the native recorder is not recording.
 */
async function probeIosRecorder(): Promise<void> {
  await Sound.pauseRecorder();
  await Sound.resumeRecorder();
}

export function createNativeRecorder(): Recorder {
  const isAndroid = Platform.OS === 'android';
  const permission = isAndroid ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE;
  let watchdog: ReturnType<typeof setInterval> | undefined;
  let pendingProbe: Promise<void> | undefined;

  // The service runs until stopForegroundService, so its task never settles.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  // The library warns without a handler. A tap on the notification only opens the app.
  notifee.onBackgroundEvent(async () => undefined);

  return {
    // iOS chooses the container from the extension.
    fileExtension: 'aac',
    hasPermission: async () => (await check(permission)) === RESULTS.GRANTED,
    async requestPermission() {
      const isGranted = (await request(permission)) === RESULTS.GRANTED;
      if (isGranted && isAndroid) {
        // If this is denied, the service still runs and its notification is hidden.
        await notifee.requestPermission();
      }
      return isGranted;
    },
    async startForegroundService({ title, body }) {
      // iOS needs only the audio background mode in Info.plist.
      if (!isAndroid) {
        return;
      }
      const channelId = await notifee.createChannel({
        id: 'recording',
        name: title,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: 'recording',
        title,
        body,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
          pressAction: { id: 'default' },
        },
      });
    },
    stopForegroundService: () => notifee.stopForegroundService(),
    async startSegment(path, listener) {
      let hasProgressed = true;
      let lastSoundPosition = 0;
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      await Sound.startRecorder(path, AUDIO_SETTINGS, true);

      Sound.addRecordBackListener(({ currentPosition, currentMetering = 0 }) => {
        hasProgressed = true;
        if (currentMetering > DIGITAL_SILENCE_DECIBELS) {
          lastSoundPosition = currentPosition;
        }
        listener.onProgress(currentPosition, toLevel(currentMetering));
        // During a call, Android keeps the recorder running and feeds it zeros.
        const silenceDuration = currentPosition - lastSoundPosition;
        if (isAndroid && silenceDuration >= DIGITAL_SILENCE_TIMEOUT_MILLISECONDS) {
          listener.onInterruption();
        }
      });
      if (!isAndroid) {
        watchdog = setInterval(() => {
          if (!hasProgressed) {
            pendingProbe = probeIosRecorder().catch(() => listener.onInterruption());
          }
          hasProgressed = false;
        }, WATCHDOG_INTERVAL_MILLISECONDS);
      }
    },
    async stopSegment() {
      clearInterval(watchdog);
      // Resuming a recorder that has stopped would overwrite its file.
      await pendingProbe;
      Sound.removeRecordBackListener();
      await Sound.stopRecorder();
    },
  };
}
