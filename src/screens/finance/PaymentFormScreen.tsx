// PLACEHOLDER
export function PaymentFormScreen() {
  return null;
}
