// PLACEHOLDER
export function AssessmentFormScreen() {
  return null;
}
