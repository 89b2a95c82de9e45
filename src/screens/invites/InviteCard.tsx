import type { Patient } from '../../types/records';

// PLACEHOLDER
export function InviteCard(_props: { patient: Patient }) {
  return null;
}
