import type { FilePicker, PickedFile } from '../../src/adapters/filePicker';

/** Each pick takes the next of `queuedFiles`; with none left, the user cancels. */
export function createFakeFilePicker(): FilePicker & { queuedFiles: PickedFile[] } {
  const queuedFiles: PickedFile[] = [];
  return { queuedFiles, pickSpreadsheet: async () => queuedFiles.shift() ?? null };
}
