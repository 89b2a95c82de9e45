import type { Consultation } from '../../types/records';

// PLACEHOLDER
export function ConsultationHistoryRow(_props: { consultation: Consultation }) {
  return null;
}
