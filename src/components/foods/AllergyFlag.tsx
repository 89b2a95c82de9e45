// PLACEHOLDER
export function AllergyFlag(_props: { foodName: string; allergies: string }) {
  return null;
}
