import type { Patient } from '../../types/records';

// PLACEHOLDER
export function PatientExportRow(_props: { patient: Patient }) {
  return null;
}
