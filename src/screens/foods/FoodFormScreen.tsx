// PLACEHOLDER
export function FoodFormScreen() {
  return null;
}
