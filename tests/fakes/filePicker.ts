import type { FilePicker } from '../../src/adapters/filePicker';

// PLACEHOLDER
export function createFakeFilePicker(): FilePicker {
  return {};
}
