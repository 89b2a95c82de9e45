import type { Recorder } from '../../src/adapters/recorder';
import { defineControl } from '../preview/device';
import { writePreviewAudioFile } from './audioFiles';
import { getSyntheticLevel } from './syntheticAudio';

const PROGRESS_INTERVAL_MILLISECONDS = 200;

const microphone = defineControl('microphone', 'Microphone permission', ['granted', 'denied']);
const phoneCall = defineControl('phoneCall', 'Phone call', ['none', 'active']);

/** Records a synthetic tone; it never opens the computer's microphone. */
export function createPreviewRecorder(): Recorder {
  const hasPermission = async () => microphone.getValue() === 'granted';
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    fileExtension: 'wav',
    hasPermission,
    requestPermission: hasPermission,
    startForegroundService: async () => undefined,
    stopForegroundService: async () => undefined,
    async startSegment(path, listener) {
      if (phoneCall.getValue() === 'active' || !(await hasPermission())) {
        throw new Error('Simulated unavailable microphone');
      }
      const startTime = Date.now();
      function reportProgress() {
        if (phoneCall.getValue() === 'active') {
          return listener.onInterruption();
        }
        const milliseconds = Math.max(Date.now() - startTime, 1);
        writePreviewAudioFile(path, milliseconds);
        listener.onProgress(milliseconds, getSyntheticLevel(milliseconds / 1000));
      }
      reportProgress();
      timer = setInterval(reportProgress, PROGRESS_INTERVAL_MILLISECONDS);
    },
    stopSegment: async () => clearInterval(timer),
  };
}
