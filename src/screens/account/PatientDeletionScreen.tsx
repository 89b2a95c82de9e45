// PLACEHOLDER
export function PatientDeletionScreen() {
  return null;
}
