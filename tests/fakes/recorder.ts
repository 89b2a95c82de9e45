import type { Recorder } from '../../src/adapters/recorder';

// PLACEHOLDER
export function createFakeRecorder(): Recorder {
  return {};
}
