// PLACEHOLDER
export function FinanceScreen() {
  return null;
}
