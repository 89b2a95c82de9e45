// PLACEHOLDER
export function UnsentChangesScreen() {
  return null;
}
