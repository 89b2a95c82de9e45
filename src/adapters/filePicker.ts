// PLACEHOLDER
export type FilePicker = object;

export function createNativeFilePicker(): FilePicker {
  return {};
}
