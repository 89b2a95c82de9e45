// PLACEHOLDER
export function PaymentsDueSection() {
  return null;
}
