import type { Patient } from '../../types/records';

// PLACEHOLDER
export function PatientPaymentsTab(_props: { patient: Patient }) {
  return null;
}
