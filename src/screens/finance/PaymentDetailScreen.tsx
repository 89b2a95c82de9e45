// PLACEHOLDER
export function PaymentDetailScreen() {
  return null;
}
