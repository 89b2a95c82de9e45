import type { AudioFiles } from '../../src/adapters/audioFiles';

// PLACEHOLDER
export function createPreviewAudioFiles(): AudioFiles {
  return { removeDirectory: async () => undefined };
}
