import { buildAssessment, buildPlan } from '../../tests/builders';
import type { Consultation } from '../types/records';
import { buildPatientHistory } from './patientHistory';

const TIME_ZONE = 'America/Sao_Paulo';
// 22:30 on 10 March in São Paulo.
const consultation = { startedAt: '2027-03-11T01:30:00.000Z' } as Consultation;

test('records of every kind are listed newest first', () => {
  const assessments = [buildAssessment({ date: '2027-03-01' })];
  const plans = [buildPlan({ startDate: '2027-03-11' })];
  const history = buildPatientHistory(
    { consultations: [consultation], assessments, plans },
    TIME_ZONE,
  );
  expect(history.map(({ kind }) => kind)).toEqual(['plan', 'consultation', 'assessment']);
});

test('a consultation is dated in the practice time zone', () => {
  const records = { consultations: [consultation], assessments: [], plans: [] };
  expect(buildPatientHistory(records, TIME_ZONE)).toMatchObject([{ date: '2027-03-10' }]);
});

test('on one date, the record made last comes first', () => {
  const assessments = [
    buildAssessment({ date: '2027-03-10', createdAt: '2027-03-10T12:00:00.000Z' }),
  ];
  const plans = [buildPlan({ startDate: '2027-03-10', createdAt: '2027-03-10T12:20:00.000Z' })];
  const history = buildPatientHistory({ consultations: [], assessments, plans }, TIME_ZONE);
  expect(history.map(({ kind }) => kind)).toEqual(['plan', 'assessment']);
});
