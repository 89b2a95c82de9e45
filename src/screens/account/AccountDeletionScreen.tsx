// PLACEHOLDER
export function AccountDeletionScreen() {
  return null;
}
