/** One body measure followed through a patient's assessments. */
import Big from 'big.js';
import { roundHalfUp } from '../helpers/decimal';
import type { Assessment, CalendarDate } from '../types/records';
import { calculateBmi } from './anthropometry';
import { sortAssessments } from './assessmentOrder';

export const CHARTED_MEASURES = ['weightKg', 'bmi', 'bodyFatPct', 'waistCm'] as const;
export const UNCHARTED_MEASURES = [
  'leanMassKg',
  'hipCm',
  'armCm',
  'thighCm',
  'calfCm',
  'heightCm',
] as const;

export type BodyMeasure = (typeof CHARTED_MEASURES | typeof UNCHARTED_MEASURES)[number];
/** A measure that is a field of an assessment. */
export type RecordedMeasure = Exclude<BodyMeasure, 'bmi'>;

export interface MeasurePoint {
  assessmentId: string;
  date: CalendarDate;
  value: number;
}

export function getMeasureValue(assessment: Assessment, measure: BodyMeasure): number | null {
  return measure === 'bmi' ? calculateBmi(assessment) : assessment[measure];
}

/** Oldest first. An assessment without the measure has no point. */
export function buildMeasureSeries(
  assessments: readonly Assessment[],
  measure: BodyMeasure,
): MeasurePoint[] {
  return sortAssessments(assessments).flatMap(assessment => {
    const value = getMeasureValue(assessment, measure);
    return value === null ? [] : [{ assessmentId: assessment.id, date: assessment.date, value }];
  });
}

/** The difference of two values as they are displayed, with one decimal. */
export function calculateMeasureChange(earlierValue: number, laterValue: number): number {
  return new Big(roundHalfUp(laterValue, 1)).minus(roundHalfUp(earlierValue, 1)).toNumber();
}

export interface MeasureProgress {
  measure: BodyMeasure;
  series: MeasurePoint[];
  first: MeasurePoint;
  last: MeasurePoint;
  /** From `first` to `last`. Null when the measure was recorded once. */
  change: number | null;
}

/** Null when no assessment has the measure. */
export function calculateMeasureProgress(
  assessments: readonly Assessment[],
  measure: BodyMeasure,
): MeasureProgress | null {
  const series = buildMeasureSeries(assessments, measure);
  const [first, last] = [series.at(0), series.at(-1)];
  if (!first || !last) {
    return null;
  }
  const change = first === last ? null : calculateMeasureChange(first.value, last.value);
  return { measure, series, first, last, change };
}
