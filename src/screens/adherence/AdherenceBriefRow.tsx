import type { Patient } from '../../types/records';

// PLACEHOLDER
export function AdherenceBriefRow(_props: { patient: Patient }) {
  return null;
}
