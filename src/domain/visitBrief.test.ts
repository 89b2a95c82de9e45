import { buildAssessment } from '../../tests/builders';
import { buildConsultation } from '../../tests/recordingHarness';
import { calculateWeightChange, findPreviousConsultation } from './visitBrief';

const ASSESSMENTS = [
  buildAssessment({ date: '2027-01-04', weightKg: 72 }),
  buildAssessment({ date: '2026-12-07', weightKg: 73.1 }),
  buildAssessment({ date: '2026-12-21', weightKg: 72.4 }),
];

const buildVisit = (date: string, summary: string) =>
  buildConsultation({ startedAt: `${date}T13:00:00.000Z`, summary });

test('the weight change is measured from the assessment of the last visit', () => {
  expect(calculateWeightChange(ASSESSMENTS, '2026-12-07')?.differenceKg).toBe(-1.1);
});

test('with no last visit, the two latest assessments are compared', () => {
  expect(calculateWeightChange(ASSESSMENTS, undefined)?.differenceKg).toBe(-0.4);
});

test('the change is that of the displayed weights, 73.1 and 72.0', () => {
  const assessments = [
    buildAssessment({ date: '2026-12-07', weightKg: 73.05 }),
    buildAssessment({ date: '2027-01-04', weightKg: 72.04 }),
  ];
  expect(calculateWeightChange(assessments, undefined)?.differenceKg).toBe(-1.1);
});

test('one assessment gives no weight change', () => {
  expect(calculateWeightChange(ASSESSMENTS.slice(0, 1), '2026-12-07')).toBeNull();
});

test('a consultation with no summary is not the previous one', () => {
  const visits = [buildVisit('2026-12-07', 'December'), buildVisit('2027-01-04', '')];
  expect(findPreviousConsultation(visits)?.summary).toBe('December');
});

test('a later consultation is not the previous one', () => {
  const current = buildVisit('2026-12-07', 'December');
  const visits = [
    buildVisit('2027-01-04', 'January'),
    current,
    buildVisit('2026-11-09', 'November'),
  ];
  expect(findPreviousConsultation(visits, current)?.summary).toBe('November');
});
