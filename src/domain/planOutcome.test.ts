import { buildAssessment, buildMeal, buildMealItem, buildPlan } from '../../tests/builders';
import {
  comparePlanVersions,
  findPlanPeriod,
  findWeightChange,
  summarizePeriodActivity,
  type PlanPeriod,
} from './planOutcome';

const TODAY = '2027-03-20';
const FEBRUARY: PlanPeriod = {
  status: 'ended',
  start: '2027-02-01',
  end: '2027-03-01',
  dayCount: 28,
};

/** Each argument is a meal, as grams by food name. */
function buildPlanWithMeals(...meals: Record<string, number>[]) {
  const buildItem = ([name, grams]: [string, number]) =>
    buildMealItem({ foodId: name, foodName: name, grams });
  return buildPlan({
    meals: meals.map(meal => buildMeal({ items: Object.entries(meal).map(buildItem) })),
  });
}

describe('comparePlanVersions', () => {
  test('foods are listed as added, removed or adjusted', () => {
    const changes = comparePlanVersions(
      buildPlanWithMeals({ Rice: 150, Beans: 80, Egg: 50 }),
      buildPlanWithMeals({ Rice: 100, Salmon: 120, Egg: 50 }),
    );
    expect(changes).toMatchObject({
      addedFoods: ['Salmon'],
      removedFoods: ['Beans'],
      adjustedFoods: ['Rice'],
    });
  });

  test('a food split across meals is compared by its grams per day', () => {
    const changes = comparePlanVersions(
      buildPlanWithMeals({ Rice: 150 }),
      buildPlanWithMeals({ Rice: 100 }, { Rice: 50 }),
    );
    expect(changes.adjustedFoods).toEqual([]);
  });

  test('only the figures that differ are reported', () => {
    const changes = comparePlanVersions(buildPlanWithMeals({ Rice: 150 }), {
      ...buildPlanWithMeals({ Rice: 200 }),
      activeKcalTarget: 600,
    });
    expect(changes).toMatchObject({
      dayKcal: { from: 195, to: 260 },
      kcalTarget: null,
      activeKcalTarget: { from: 500, to: 600 },
    });
  });
});

describe('findPlanPeriod', () => {
  test.each([
    ['ends when the next version starts', '2027-02-01', ['2027-03-01'], 'ended', 28],
    ['runs until today without a successor', '2027-03-10', [], 'current', 10],
    ['stays in force until its successor starts', '2027-03-10', ['2027-04-01'], 'current', 10],
    ['ends at a backdated later version', '2027-02-01', ['2027-03-01', '2027-02-11'], 'ended', 10],
    ['has no day when replaced on its start date', '2027-03-10', ['2027-03-10'], 'ended', 0],
    ['has no day before its start date', '2027-04-01', [], 'upcoming', 0],
  ])('a version %s', (_behaviour, startDate, laterStartDates, status, dayCount) => {
    const plan = buildPlan({ version: 1, startDate });
    const laterVersions = laterStartDates.map((date, index) =>
      buildPlan({ version: index + 2, startDate: date }),
    );
    expect(findPlanPeriod(plan, [plan, ...laterVersions], TODAY)).toMatchObject({
      status,
      dayCount,
    });
  });
});

describe('summarizePeriodActivity', () => {
  const summarize = (kcalByDate: Record<string, number>) =>
    summarizePeriodActivity(
      FEBRUARY,
      Object.entries(kcalByDate).map(([date, activeKcal]) => ({ date, activeKcal })),
    );

  test('the average covers only the days of the period that have data', () => {
    const summary = summarize({
      '2027-01-31': 900,
      '2027-02-01': 400,
      '2027-02-15': 500,
      '2027-02-28': 600,
      '2027-03-01': 900,
    });
    expect(summary).toEqual({ coveredDayCount: 3, averageKcal: 500 });
  });

  test('two days are too few for an average', () => {
    expect(summarize({ '2027-02-01': 400, '2027-02-02': 500 }).averageKcal).toBeNull();
  });
});

describe('findWeightChange', () => {
  const findChange = (weightsByDate: Record<string, number>) =>
    findWeightChange(
      FEBRUARY,
      Object.entries(weightsByDate).map(([date, weightKg]) => buildAssessment({ date, weightKg })),
    );

  test('it runs from the last weight before the start to the last of the period', () => {
    const change = findChange({
      '2027-01-20': 75,
      '2027-01-30': 73.1,
      '2027-03-01': 72,
      '2027-03-02': 70,
    });
    expect(change).toEqual({ changeKg: -1.1, fromDate: '2027-01-30', toDate: '2027-03-01' });
  });

  test('a weight from more than 14 days before the start is not the baseline', () => {
    const change = findChange({ '2027-01-17': 80, '2027-02-05': 73, '2027-02-25': 72 });
    expect(change?.changeKg).toBe(-1);
  });

  test('one assessment gives no change', () => {
    expect(findChange({ '2027-02-05': 73 })).toBeNull();
  });

  test('assessments that all precede the period give no change', () => {
    expect(findChange({ '2027-01-20': 75, '2027-01-30': 73 })).toBeNull();
  });
});
