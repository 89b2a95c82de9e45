// PLACEHOLDER
export function FoodImportScreen() {
  return null;
}
