import type { Patient } from '../../types/records';

// PLACEHOLDER
export function NextAppointmentRow(_props: { patient: Patient }) {
  return null;
}
