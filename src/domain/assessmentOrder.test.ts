import { buildAssessment } from '../../tests/builders';
import { findLatestAssessment, listEarlierAssessments } from './assessmentOrder';

const december = buildAssessment({ date: '2026-12-01', createdAt: '2027-01-05T09:00:00.000Z' });
const morning = buildAssessment({ date: '2027-01-04', createdAt: '2027-01-04T09:00:00.000Z' });
const evening = buildAssessment({ date: '2027-01-04', createdAt: '2027-01-04T18:00:00.000Z' });
const assessments = [evening, december, morning];

test('a backdated assessment is not the latest', () => {
  expect(findLatestAssessment([morning, december])).toBe(morning);
});

test('of two on one date, the one created later is the latest', () => {
  expect(findLatestAssessment([evening, morning])).toBe(evening);
});

test('a new assessment follows every assessment of its date', () => {
  expect(listEarlierAssessments(assessments, '2027-01-04', null)).toEqual([
    december,
    morning,
    evening,
  ]);
});

test('an edited assessment follows only those created before it on its date', () => {
  expect(listEarlierAssessments(assessments, morning.date, morning)).toEqual([december]);
});

test('an assessment moved to a later date does not precede itself', () => {
  expect(listEarlierAssessments([december], '2027-01-10', december)).toEqual([]);
});
