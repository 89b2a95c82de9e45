// PLACEHOLDER
export function CreateSheet(_props: { onClose(): void }) {
  return null;
}
