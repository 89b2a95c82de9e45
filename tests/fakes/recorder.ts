import type { Recorder, SegmentListener } from '../../src/adapters/recorder';
import { createFakeAudioFiles } from './audioFiles';

/** Creates its segments in `audioFiles`. The test drives it through `microphone`. */
export function createFakeRecorder(audioFiles = createFakeAudioFiles()) {
  let segment: { path: string; listener: SegmentListener; milliseconds: number } | null = null;

  const microphone = {
    isPermissionGranted: true,
    /** While false, starting a segment rejects. */
    isAvailable: true,
    /** True for Android's ADTS files, false for the MP4 files of iOS. */
    isUnfinalizedFileDecodable: false,
    isServiceRunning: false,
    isRecording: () => segment !== null,
    advanceTime(milliseconds: number, level = 0.5) {
      if (segment) {
        segment.milliseconds += milliseconds;
        if (microphone.isUnfinalizedFileDecodable) {
          audioFiles.files.set(segment.path, segment.milliseconds);
        }
        segment.listener.onProgress(segment.milliseconds, level);
      }
    },
    interruptSegment: () => segment?.listener.onInterruption(),
  };

  const recorder: Recorder = {
    fileExtension: 'm4a',
    hasPermission: async () => microphone.isPermissionGranted,
    requestPermission: async () => microphone.isPermissionGranted,
    async startForegroundService() {
      microphone.isServiceRunning = true;
    },
    async stopForegroundService() {
      microphone.isServiceRunning = false;
    },
    async startSegment(path, listener) {
      if (!microphone.isAvailable) {
        throw new Error('Simulated busy microphone');
      }
      audioFiles.files.set(path, 0);
      segment = { path, listener, milliseconds: 0 };
    },
    async stopSegment() {
      segment = null;
    },
  };
  return { ...recorder, microphone };
}
