import { buildAppointment, buildMeal, buildPlan } from '../../tests/builders';
import {
  buildCompanionDay,
  findNextMeal,
  listUpcomingAppointments,
  type CompanionSnapshot,
} from './companion';

const DATE = '2027-03-10';
const SNAPSHOT: CompanionSnapshot = {
  epoch: 'epoch',
  patient: { id: 'patient', name: 'Ana Ribeiro' },
  nutritionist: { name: 'Marina Costa', registerNumber: '' },
  plan: buildPlan({ startDate: '2027-03-15', activeKcalTarget: 600 }),
  appointments: [],
  days: [
    { date: DATE, activeKcalTarget: 500, activeKcal: 300, syncedAt: '2027-03-10T12:00:00.000Z' },
  ],
};

test.each([
  ['06:00', 'Breakfast'],
  ['07:30', 'Breakfast'],
  ['07:31', 'Dinner'],
  ['19:31', 'Breakfast'],
])('at %s the next meal is %s', (time, expected) => {
  const meals = [
    buildMeal({ name: 'Dinner', time: '19:30' }),
    buildMeal({ name: 'Breakfast', time: '07:30' }),
  ];
  expect(findNextMeal(meals, time)?.name).toBe(expected);
});

test.each([
  ['2027-03-10T13:59:00Z', 1],
  ['2027-03-10T14:00:00Z', 0],
])('an appointment is upcoming until it ends: at %s the count is %d', (now, expectedCount) => {
  const appointment = buildAppointment({ start: '2027-03-10T13:00:00.000Z', durationMin: 60 });
  expect(listUpcomingAppointments([appointment], Date.parse(now))).toHaveLength(expectedCount);
});

test.each([
  ['2027-03-10T18:00:00.000Z', 520],
  ['2027-03-10T09:00:00.000Z', 300],
])('the later syncedAt wins: a local reading from %s shows %d kcal', (syncedAt, expected) => {
  const reading = { date: DATE, activeKcal: 520, source: 'HealthKit', syncedAt };
  expect(buildCompanionDay(SNAPSHOT, [reading], DATE).activeKcal).toBe(expected);
});

test.each([
  ['2027-03-14', 500],
  ['2027-03-15', 600],
])('%s, after the last downloaded day, has a target of %d', (date, expected) => {
  expect(buildCompanionDay(SNAPSHOT, [], date).target).toBe(expected);
});
