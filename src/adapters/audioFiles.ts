import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { AUDIO_BITS_PER_SECOND } from '../constants/audio';

/** A value that `FormData.append` sends as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Recordings on the phone. `pathIds` are path components: `[userId, patientId, …]`. */
export interface AudioFiles {
  /** Creates the directory, excluded from backup, and resolves to its absolute path. */
  createDirectory(pathIds: string[]): Promise<string>;
  /** Files and subdirectories, in no order. Empty when the directory does not exist. */
  listFileNames(pathIds: string[]): Promise<string[]>;
  renameFile(pathIds: string[], fileName: string, newFileName: string): Promise<void>;
  /** The decodable milliseconds of a file that the recorder did not finalize. */
  measureUnfinalizedFile(pathIds: string[], fileName: string): Promise<number>;
  getUploadPart(pathIds: string[], fileName: string): UploadPart;
  /** Deletes the directory recursively. Does nothing when it does not exist. */
  removeDirectory(pathIds: string[]): Promise<void>;
}

// The container's path changes when iOS updates the app, so absolute paths are never stored.
const getPath = (...components: string[]) =>
  [DocumentDirectoryPath, 'audio', ...components].join('/');
const isAdtsFile = (fileName: string) => fileName.endsWith('.aac');

export function createNativeAudioFiles(): AudioFiles {
  return {
    async createDirectory(pathIds) {
      const path = getPath(...pathIds);
      // The option is for iOS. Android's manifest disables backup for the whole app.
      await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
      return path;
    },
    async listFileNames(pathIds) {
      const path = getPath(...pathIds);
      return (await exists(path)) ? (await readDir(path)).map(({ name }) => name) : [];
    },
    renameFile: (pathIds, fileName, newFileName) =>
      moveFile(getPath(...pathIds, fileName), getPath(...pathIds, newFileName)),
    async measureUnfinalizedFile(pathIds, fileName) {
      // ADTS frames decode on their own. An MP4 file needs the index that finalizing writes.
      if (!isAdtsFile(fileName)) {
        return 0;
      }
      const { size } = await stat(getPath(...pathIds, fileName));
      return (size * 8 * 1000) / AUDIO_BITS_PER_SECOND;
    },
    getUploadPart: (pathIds, fileName) => ({
      uri: `file://${getPath(...pathIds, fileName)}`,
      name: fileName,
      type: isAdtsFile(fileName) ? 'audio/aac' : 'audio/mp4',
    }),
    async removeDirectory(pathIds) {
      const path = getPath(...pathIds);
      if (await exists(path)) {
        await unlink(path);
      }
    },
  };
}
