import { buildMeal, buildPlan } from '../../tests/builders';
import { findActivePlan, isNewVersion } from './planVersions';

const TODAY = '2027-02-01';
const activePlan = buildPlan({ startDate: '2027-01-04' });

test('the highest version is active, before the server has marked it', () => {
  const queuedPlan = buildPlan({ version: 2, isActive: false });
  expect(findActivePlan([queuedPlan, activePlan])).toBe(queuedPlan);
});

test('the same content at the default start date is no new version', () => {
  expect(isNewVersion({ ...activePlan, startDate: TODAY }, activePlan, TODAY)).toBe(false);
});

test('a chosen start date is a new version', () => {
  expect(isNewVersion({ ...activePlan, startDate: '2027-02-08' }, activePlan, TODAY)).toBe(true);
});

test.each([
  { name: 'Phase 2' },
  { kcalTarget: 1700 },
  { activeKcalTarget: 0 },
  { instructions: 'Drink water' },
  { meals: [buildMeal({ name: 'Dinner' })] },
])('a change to %p is a new version', change => {
  expect(isNewVersion({ ...activePlan, ...change }, activePlan, TODAY)).toBe(true);
});
