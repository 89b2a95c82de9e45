import { toWallClock } from '../helpers/calendar';
import { compareText } from '../helpers/text';
import type { Assessment, CalendarDate, Consultation, Instant, Plan } from '../types/records';

export type HistoryEntry = { date: CalendarDate; recordedAt: Instant } & (
  | { kind: 'consultation'; record: Consultation }
  | { kind: 'assessment'; record: Assessment }
  | { kind: 'plan'; record: Plan }
);

interface PatientRecords {
  consultations: readonly Consultation[];
  assessments: readonly Assessment[];
  plans: readonly Plan[];
}

/**
 * Newest first, by date and then by recording time. A consultation's date is its day in
 * `timeZone`, and a plan version's is its start date.
 */
export function buildPatientHistory(
  { consultations, assessments, plans }: PatientRecords,
  timeZone: string,
): HistoryEntry[] {
  const entries = [
    ...consultations.map((record): HistoryEntry => ({
      kind: 'consultation',
      record,
      date: toWallClock(record.startedAt, timeZone).date,
      recordedAt: record.startedAt,
    })),
    ...assessments.map((record): HistoryEntry => ({
      kind: 'assessment',
      record,
      date: record.date,
      recordedAt: record.createdAt,
    })),
    ...plans.map((record): HistoryEntry => ({
      kind: 'plan',
      record,
      date: record.startDate,
      recordedAt: record.createdAt,
    })),
  ];
  return entries.sort(
    (left, right) =>
      compareText(right.date, left.date) || compareText(right.recordedAt, left.recordedAt),
  );
}
