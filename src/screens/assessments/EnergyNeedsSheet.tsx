import type { Patient } from '../../types/records';

// PLACEHOLDER
export function EnergyNeedsSheet(_props: {
  patient: Patient;
  onApply(kcalTarget: number): void;
  onClose(): void;
}) {
  return null;
}
