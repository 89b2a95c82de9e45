// PLACEHOLDER
export function AccountSecurityRows() {
  return null;
}
