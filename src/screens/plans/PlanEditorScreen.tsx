// PLACEHOLDER
export function PlanEditorScreen() {
  return null;
}
