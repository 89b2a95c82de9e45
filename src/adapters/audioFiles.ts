import { DocumentDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';

/** Recordings on the phone, stored under `<userId>/<patientId>/`. */
export interface AudioFiles {
  /** Deletes everything under the path that `pathIds` spell, starting with the user id. */
  removeDirectory(pathIds: string[]): Promise<void>;
}

const AUDIO_DIRECTORY = `${DocumentDirectoryPath}/audio`;

export function createNativeAudioFiles(): AudioFiles {
  return {
    async removeDirectory(pathIds) {
      const path = [AUDIO_DIRECTORY, ...pathIds].join('/');
      if (await exists(path)) {
        await unlink(path);
      }
    },
  };
}
