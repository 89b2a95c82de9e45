// PLACEHOLDER
export function CompanionStack() {
  return null;
}
