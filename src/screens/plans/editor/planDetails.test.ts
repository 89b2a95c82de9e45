import { buildPlan } from '../../../../tests/builders';
import { createFormatter } from '../../../helpers/formatter';
import { createValidators } from '../../../helpers/validation';
import { createI18n } from '../../../i18n';
import {
  createDetailsSchema,
  createPlanDetails,
  fillEmptyDetails,
  readDailyTargets,
  toPlanFields,
} from './planDetails';

const { t } = createI18n('en');
const formatter = createFormatter({
  language: 'en',
  timeZone: 'UTC',
  currency: 'BRL',
  today: '2027-02-01',
  t,
});
const schema = createDetailsSchema(t, createValidators(t, formatter));
const details = createPlanDetails(buildPlan({ startDate: '2027-01-04' }), formatter);

test('a new version starts today', () => {
  expect(details.startDate).toBe('2027-02-01');
});

test.each(['1800', '1.800', '1,800'])('the target %s is 1800 kcal', kcalTarget => {
  expect(schema.validateSync({ ...details, kcalTarget }).kcalTarget).toBe(1800);
});

test('an empty active-energy target is 0', () => {
  const output = schema.validateSync({ ...details, activeKcalTarget: '' });
  expect(toPlanFields(output).activeKcalTarget).toBe(0);
});

test('percent targets above 100 in sum are refused', () => {
  expect(() => schema.validateSync({ ...details, protein: '30', carb: '50', fat: '20,5' })).toThrow(
    'The three add up to more than 100%',
  );
});

test('a target that is still being typed counts as none', () => {
  expect(readDailyTargets({ ...details, kcalTarget: '18' }, schema, 72).kcal).toBeNull();
});

test('a template fills only the empty details', () => {
  const typedDetails = { ...createPlanDetails(undefined, formatter), kcalTarget: '2100' };
  expect(fillEmptyDetails(typedDetails, details)).toMatchObject({
    name: 'Weight loss',
    kcalTarget: '2100',
    activeKcalTarget: '500',
  });
});
