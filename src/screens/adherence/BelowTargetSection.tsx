// PLACEHOLDER
export function BelowTargetSection() {
  return null;
}
