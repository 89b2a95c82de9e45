import { compareText } from '../helpers/text';
import type { Assessment, CalendarDate } from '../types/records';

/** Oldest first: by assessment date, then by creation time. */
export function sortAssessments(assessments: readonly Assessment[]): Assessment[] {
  return [...assessments].sort(
    (left, right) =>
      compareText(left.date, right.date) || compareText(left.createdAt, right.createdAt),
  );
}

export function findLatestAssessment(assessments: readonly Assessment[]): Assessment | undefined {
  return sortAssessments(assessments).at(-1);
}

/** The assessments that precede one dated `date`, oldest first. `edited` is null for a new one. */
export function listEarlierAssessments(
  assessments: readonly Assessment[],
  date: CalendarDate,
  edited: Assessment | null,
): Assessment[] {
  const wasCreatedEarlier = (other: Assessment) => !edited || other.createdAt < edited.createdAt;
  return sortAssessments(assessments).filter(
    other =>
      other.id !== edited?.id &&
      (other.date < date || (other.date === date && wasCreatedEarlier(other))),
  );
}

/** Whether an assessment dated `date` is the patient's latest. `edited` is null for a new one. */
export function isLatestAssessment(
  assessments: readonly Assessment[],
  date: CalendarDate,
  edited: Assessment | null,
): boolean {
  const others = assessments.filter(other => other.id !== edited?.id);
  return listEarlierAssessments(others, date, edited).length === others.length;
}
