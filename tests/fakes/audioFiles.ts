import type { AudioFiles } from '../../src/adapters/audioFiles';

// PLACEHOLDER
export function createFakeAudioFiles(): AudioFiles {
  return { removeDirectory: async () => undefined };
}
