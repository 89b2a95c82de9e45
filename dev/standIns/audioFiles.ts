/**
 * A file is a localStorage entry that holds its duration, so it survives a reload. Its content is
 * synthesized when it is uploaded.
 */
import type { AudioFiles } from '../../src/adapters/audioFiles';
import { synthesizeWavFile } from './syntheticAudio';

const KEY_PREFIX = 'audio:';

const getKey = (...components: string[]) => KEY_PREFIX + components.join('/');
const listKeys = (pathIds: string[]) =>
  Object.keys(localStorage).filter(key => key.startsWith(getKey(...pathIds, '')));
const readDuration = (pathIds: string[], fileName: string) =>
  Number(localStorage.getItem(getKey(...pathIds, fileName)));

export function writePreviewAudioFile(path: string, milliseconds: number): void {
  localStorage.setItem(getKey(path), String(milliseconds));
}

export function createPreviewAudioFiles(): AudioFiles {
  return {
    createDirectory: async pathIds => pathIds.join('/'),
    listFileNames: async pathIds => [
      ...new Set(listKeys(pathIds).map(key => key.split('/')[pathIds.length] ?? '')),
    ],
    async renameFile(pathIds, fileName, newFileName) {
      const key = getKey(...pathIds, fileName);
      const value = localStorage.getItem(key);
      if (value === null) {
        throw new Error(`No file at ${key}`);
      }
      localStorage.setItem(getKey(...pathIds, newFileName), value);
      localStorage.removeItem(key);
    },
    // As on a phone, a file is decodable up to its last write.
    measureUnfinalizedFile: async (pathIds, fileName) => readDuration(pathIds, fileName),
    getUploadPart: (pathIds, fileName) =>
      synthesizeWavFile(fileName, readDuration(pathIds, fileName)),
    removeDirectory: async pathIds =>
      listKeys(pathIds).forEach(key => localStorage.removeItem(key)),
  };
}
