import type { Patient } from '../../types/records';

// PLACEHOLDER
export function HistoryTab(_props: { patient: Patient }) {
  return null;
}
