import type { AudioFiles } from '../../src/adapters/audioFiles';

const getPath = (...components: string[]) => components.join('/');

/** `files` maps each path to the milliseconds of it that are decodable without finalizing. */
export function createFakeAudioFiles() {
  const files = new Map<string, number>();
  const listPaths = (pathIds: string[]) =>
    [...files.keys()].filter(path => path.startsWith(getPath(...pathIds, '')));

  const audioFiles: AudioFiles = {
    createDirectory: async pathIds => getPath(...pathIds),
    listFileNames: async pathIds => [
      ...new Set(listPaths(pathIds).map(path => path.split('/')[pathIds.length] ?? '')),
    ],
    async renameFile(pathIds, fileName, newFileName) {
      const path = getPath(...pathIds, fileName);
      const milliseconds = files.get(path);
      if (milliseconds === undefined) {
        throw new Error(`No file at ${path}`);
      }
      files.delete(path);
      files.set(getPath(...pathIds, newFileName), milliseconds);
    },
    measureUnfinalizedFile: async (pathIds, fileName) =>
      files.get(getPath(...pathIds, fileName)) ?? 0,
    getUploadPart: (pathIds, fileName) => ({
      uri: `file://${getPath(...pathIds, fileName)}`,
      name: fileName,
      type: 'audio/mp4',
    }),
    removeDirectory: async pathIds => listPaths(pathIds).forEach(path => files.delete(path)),
  };
  return { ...audioFiles, files };
}
