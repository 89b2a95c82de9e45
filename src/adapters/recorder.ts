// PLACEHOLDER
export type Recorder = object;

export function createNativeRecorder(): Recorder {
  return {};
}
