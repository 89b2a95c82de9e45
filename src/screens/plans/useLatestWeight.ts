import { findLatestAssessment } from '../../domain/assessmentOrder';
import { usePatientRecords } from '../../hooks/useRecords';

/** In kg. Undefined while the assessments load, and for a patient who has none. */
export function useLatestWeight(patientId: string): number | undefined {
  return findLatestAssessment(usePatientRecords('assessments', patientId) ?? [])?.weightKg;
}
