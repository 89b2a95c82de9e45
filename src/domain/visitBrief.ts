import { compareText } from '../helpers/text';
import type { Assessment, CalendarDate, Consultation } from '../types/records';
import { sortAssessments } from './assessmentOrder';
import { calculateMeasureChange } from './bodyMeasures';

/** The latest consultation with a summary that started before `current`, or of all without it. */
export function findPreviousConsultation(
  consultations: readonly Consultation[],
  current?: Consultation,
): Consultation | undefined {
  return consultations
    .filter(({ summary, startedAt }) => summary && (!current || startedAt < current.startedAt))
    .sort((left, right) => compareText(left.startedAt, right.startedAt))
    .at(-1);
}

export interface WeightChange {
  baseline: Assessment;
  latest: Assessment;
  differenceKg: number;
}

/**
 * Compares the latest assessment with the one that was current on `lastVisitDate`, or with the
 * preceding one when there is no such earlier assessment. Null with fewer than two assessments.
 */
export function calculateWeightChange(
  assessments: readonly Assessment[],
  lastVisitDate: CalendarDate | undefined,
): WeightChange | null {
  const earlier = sortAssessments(assessments);
  const latest = earlier.pop();
  const baseline =
    earlier.filter(({ date }) => lastVisitDate && date <= lastVisitDate).at(-1) ?? earlier.at(-1);
  if (!latest || !baseline) {
    return null;
  }
  const differenceKg = calculateMeasureChange(baseline.weightKg, latest.weightKg);
  return { baseline, latest, differenceKg };
}
