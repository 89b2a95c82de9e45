import type { Patient } from '../../types/records';

// PLACEHOLDER
export function OverviewTab(_props: { patient: Patient }) {
  return null;
}
