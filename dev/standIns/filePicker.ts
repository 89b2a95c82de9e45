import type { FilePicker } from '../../src/adapters/filePicker';

// PLACEHOLDER
export function createPreviewFilePicker(): FilePicker {
  return {};
}
