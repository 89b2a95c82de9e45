// PLACEHOLDER
export function ChangePasswordScreen() {
  return null;
}
