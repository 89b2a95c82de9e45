import type { Patient } from '../../types/records';

// PLACEHOLDER
export function AdherenceTab(_props: { patient: Patient }) {
  return null;
}
