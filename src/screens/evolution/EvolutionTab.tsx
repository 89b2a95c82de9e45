import type { Patient } from '../../types/records';

// PLACEHOLDER
export function EvolutionTab(_props: { patient: Patient }) {
  return null;
}
