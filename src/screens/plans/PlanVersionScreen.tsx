// PLACEHOLDER
export function PlanVersionScreen() {
  return null;
}
