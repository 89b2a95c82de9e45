/** One body measure followed through a patient's assessments. */
import Big from 'big.js';
import { roundHalfUp } from '../helpers/decimal';
import type { Assessment, CalendarDate } from '../types/records';
import { calculateBmi } from './anthropometry';
import { sortAssessments } from './assessmentOrder';

export const RECORDED_MEASURES = [
  'weightKg',
  'heightCm',
  'waistCm',
  'hipCm',
  'armCm',
  'thighCm',
  'calfCm',
  'bodyFatPct',
  'leanMassKg',
] as const satisfies readonly (keyof Assessment)[];

export type RecordedMeasure = (typeof RECORDED_MEASURES)[number];
export type BodyMeasure = RecordedMeasure | 'bmi';

export const CHARTED_MEASURES = ['weightKg', 'bmi', 'bodyFatPct', 'waistCm'] as const;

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
