import { buildPatient, buildPlan } from '../../tests/builders';
import type { Patient } from '../types/records';
import {
  buildAdherenceDays,
  classifyAdherence,
  findTarget,
  listAlertDates,
  listBelowTargetAlerts,
  listRecentDates,
  summarizeAdherence,
} from './adherence';

const TODAY = '2027-03-10';

/** The last value is today's; null is a day without a record. */
function buildActivity(values: (number | null)[], patientId = '') {
  return listRecentDates(TODAY, values.length).flatMap((date, index) => {
    const activeKcal = values[index];
    return typeof activeKcal === 'number' ? [{ patientId, date, activeKcal }] : [];
  });
}

function buildDays(values: (number | null)[], plans = [buildPlan({ activeKcalTarget: 500 })]) {
  return buildAdherenceDays(listRecentDates(TODAY, values.length), buildActivity(values), plans);
}

describe('classifyAdherence', () => {
  test.each([
    [474, 'below'],
    [475, 'met'],
    [525, 'met'],
    [526, 'exceeded'],
    [0, 'below'],
    [null, 'noData'],
  ])('%p kcal against a target of 500 is %s', (activeKcal, expected) => {
    expect(classifyAdherence(activeKcal, 500)).toBe(expected);
  });

  test.each([474.5, 525.4])('%p kcal is classified as its displayed integer', activeKcal => {
    expect(classifyAdherence(activeKcal, 500)).toBe('met');
  });

  test('a target of 0 is no target', () => {
    expect(classifyAdherence(450, 0)).toBe('noTarget');
  });
});

describe('findTarget', () => {
  const plans = [
    buildPlan({ version: 3, startDate: '2027-03-01', activeKcalTarget: 600 }),
    buildPlan({ version: 1, startDate: '2027-02-01', activeKcalTarget: 400 }),
    buildPlan({ version: 2, startDate: '2027-03-05', activeKcalTarget: 500 }),
  ];

  test('a day uses the highest version that has started', () => {
    expect(findTarget(plans, '2027-03-06')).toBe(600);
  });

  test('a day before every start date uses version 1', () => {
    expect(findTarget(plans, '2027-01-01')).toBe(400);
  });

  test('a patient without a plan has no target', () => {
    expect(findTarget([], TODAY)).toBe(0);
  });
});

describe('summarizeAdherence', () => {
  test('450, 500 and 560 kcal against 500 give 67 %', () => {
    expect(summarizeAdherence(buildDays([450, 500, 560])).ratePercent).toBe(67);
  });

  test('a raised target applies from its start date', () => {
    const days = buildDays(
      [520, 520],
      [
        buildPlan({ version: 1, activeKcalTarget: 500 }),
        buildPlan({ version: 2, activeKcalTarget: 600, startDate: TODAY }),
      ],
    );
    expect(days.map(day => day.status)).toEqual(['met', 'below']);
    expect(summarizeAdherence(days).ratePercent).toBe(50);
  });

  test('a day without data counts in neither the rate nor the average', () => {
    expect(summarizeAdherence(buildDays([500, null, 600]))).toMatchObject({
      ratePercent: 100,
      averageKcal: 550,
    });
  });

  test('there is no rate without a day of data', () => {
    expect(summarizeAdherence(buildDays([null, null])).ratePercent).toBeNull();
  });

  test('there is no rate without a target', () => {
    expect(summarizeAdherence(buildDays([500], [])).ratePercent).toBeNull();
  });
});

describe('listBelowTargetAlerts', () => {
  function listAlertedNames(...entries: [Partial<Patient>, (number | null)[]][]) {
    const records = entries.map(([fields, values]) => ({ patient: buildPatient(fields), values }));
    return listBelowTargetAlerts(
      listAlertDates(TODAY),
      records.map(({ patient }) => patient),
      records.flatMap(({ patient, values }) => buildActivity(values, patient.id)),
      records.map(({ patient }) => buildPlan({ patientId: patient.id, activeKcalTarget: 500 })),
    ).map(alert => alert.patient.name);
  }

  test('three completed days below target raise an alert', () => {
    expect(listAlertedNames([{ name: 'Ana' }, [300, 300, 300, 500]])).toEqual(['Ana']);
  });

  test('today does not count', () => {
    expect(listAlertedNames([{}, [300, 300, 300]])).toEqual([]);
  });

  test('the eighth day back does not count', () => {
    expect(listAlertedNames([{}, [300, 300, 300, 500, 500, 500, 500, 500, 500]])).toEqual([]);
  });

  test('a day without data is not below target', () => {
    expect(listAlertedNames([{}, [300, null, null, 300, 500]])).toEqual([]);
  });

  test('an archived patient raises no alert', () => {
    expect(listAlertedNames([{ archived: true }, [300, 300, 300, 500]])).toEqual([]);
  });

  test('the patient with the most days below target comes first', () => {
    const names = listAlertedNames(
      [{ name: 'Ana' }, [300, 300, 300, 500]],
      [{ name: 'Elisa' }, [300, 300, 300, 300, 500]],
    );
    expect(names).toEqual(['Elisa', 'Ana']);
  });
});
