// PLACEHOLDER
export function FoodsScreen() {
  return null;
}
