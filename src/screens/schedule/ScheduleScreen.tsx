// PLACEHOLDER
export function ScheduleScreen() {
  return null;
}
