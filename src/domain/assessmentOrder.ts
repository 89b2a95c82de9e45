import { compareText } from '../helpers/text';
import type { Assessment } from '../types/records';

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
