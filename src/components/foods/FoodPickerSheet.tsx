import type { FoodPortion, Patient } from '../../types/records';

// PLACEHOLDER
export function FoodPickerSheet(_props: {
  patient: Patient;
  title: string;
  onSelect(portion: FoodPortion): void;
  onClose(): void;
}) {
  return null;
}
