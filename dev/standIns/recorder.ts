import type { Recorder } from '../../src/adapters/recorder';

// PLACEHOLDER
export function createPreviewRecorder(): Recorder {
  return {};
}
