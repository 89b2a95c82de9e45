// PLACEHOLDER
export function AppointmentFormScreen() {
  return null;
}
