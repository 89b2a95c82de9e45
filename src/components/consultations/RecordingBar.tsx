// PLACEHOLDER
export function RecordingBar() {
  return null;
}
