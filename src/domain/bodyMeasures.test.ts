import { buildAssessment } from '../../tests/builders';
import {
  buildMeasureSeries,
  calculateMeasureChange,
  calculateMeasureProgress,
} from './bodyMeasures';

const assessments = [
  buildAssessment({ date: '2027-01-04', weightKg: 33, heightCm: 140, waistCm: 60 }),
  buildAssessment({ date: '2026-01-04', weightKg: 30, heightCm: 130 }),
];

test('each BMI uses the height of its own assessment', () => {
  expect(buildMeasureSeries(assessments, 'bmi').map(({ value }) => value)).toEqual([17.8, 16.8]);
});

test('an assessment without the measure has no point', () => {
  expect(buildMeasureSeries(assessments, 'waistCm')).toMatchObject([{ date: '2027-01-04' }]);
});

test('a change is the difference of the displayed values', () => {
  expect(calculateMeasureChange(73.14, 72.05)).toBe(-1);
});

test('progress runs from the first value to the last', () => {
  expect(calculateMeasureProgress(assessments, 'weightKg')?.change).toBe(3);
});

test('a measure recorded once has no change', () => {
  expect(calculateMeasureProgress(assessments, 'waistCm')?.change).toBeNull();
});

test('a measure never recorded has no progress', () => {
  expect(calculateMeasureProgress(assessments, 'hipCm')).toBeNull();
});
