// PLACEHOLDER
export function ConsultationScreen() {
  return null;
}
