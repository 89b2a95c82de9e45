import { buildFood, buildMeal, buildMealItem, buildPatient } from '../../tests/builders';
import { expect, test } from '../support/fixtures';
import { expectDayTotals, listPlans, openEditor, savePlan } from '../support/plans';

test('check 3: 150 g of a food gives the day totals', async ({ phone, account }) => {
  await account.saveRecord('patients', buildPatient());
  await account.saveRecord('foods', buildFood({ name: 'House rice' }));
  await phone.launch(account);
  await phone.openPatient('Ana Ribeiro');
  await phone.tapRow('Create meal plan');
  await phone.tap('Add meal');
  await phone.tapRow('Lunch');
  await phone.tapRow('House rice');
  await phone.fillFields({ 'Grams of House rice': '150' });
  await expectDayTotals(phone, '195', '4.1 g', '42.0 g', '0.5 g');
});

test('grams out of range are explained, kept and not saved', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  for (const text of ['2', '25', '250', '2500']) {
    await phone.fillFields({ 'Grams of Rice': text });
  }
  await phone.tap('Save as v2');
  await phone.expectText('Check the marked fields');
  await phone.expectText('Enter 1 to 2,000 g');
  await expect(phone.getField('Grams of Rice')).toHaveValue('2500');
  await expectDayTotals(phone, '195');
});

test('targets out of range are explained', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.tapRow('Plan details');
  await phone.fillFields({ 'Daily target': '799', 'Active energy': '3.001' });
  await phone.tap('Save as v2');
  await phone.expectText('Enter 800 to 6,000 kcal');
  await phone.expectText('Enter 0 to 3,000 kcal');
});

test('an amount entered as 2 slices shows as a measure and in grams', async ({
  phone,
  account,
}) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.tapRow('Rice');
  await phone.chooseRadio('slice');
  await phone.fillFields({ Amount: '2' });
  await phone.tap('Done');
  await phone.tap('Save as v2');
  await phone.expectText('Version 2');
  await phone.expectText('2 slices (50 g)');
});

test('a substitution has equal energy and stays out of the totals', async ({ phone, account }) => {
  await savePlan(account);
  await account.saveRecord('foods', buildFood({ name: 'House potato', kcal100: 65 }));
  await openEditor(phone, account);
  await phone.tapRow('Rice');
  await phone.tap('Add substitution');
  await phone.tapRow('House potato');
  await expect(phone.getField('Grams of House potato')).toHaveValue('300');
  await phone.tap('Done');
  await expectDayTotals(phone, '195');
});

test('a duplicated meal counts in the day totals', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.tapRow('Lunch');
  await phone.tap('Duplicate');
  await expectDayTotals(phone, '390');
});

test('a moved item is saved in its new order', async ({ phone, account }) => {
  const items = [buildMealItem(), buildMealItem({ foodName: 'Beans' })];
  await savePlan(account, { meals: [buildMeal({ items })] });
  await openEditor(phone, account);
  await phone.tapRow('Beans');
  await phone.tap('Move up');
  await phone.tap('Save as v2');
  await expect
    .poll(async () => (await listPlans(account))[1]?.meals[0]?.items.map(item => item.foodName))
    .toEqual(['Beans', 'Rice']);
});

test('removing an item can be undone', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.tapRow('Rice');
  await phone.tap('Remove');
  await expectDayTotals(phone, '0');
  await phone.tap('Undo');
  await expectDayTotals(phone, '195');
});

test('the editor flags a food that matches an allergy', async ({ phone, account }) => {
  await savePlan(account, {
    meals: [buildMeal({ items: [buildMealItem({ foodName: 'Cheese' })] })],
  });
  await openEditor(phone, account);
  await phone.expectText('Check restriction: milk');
});

test('a meal whose time changes is sorted by its new time', async ({ phone, account }) => {
  const meals = [buildMeal(), buildMeal({ name: 'Dinner', time: '19:30' })];
  await savePlan(account, { meals });
  await openEditor(phone, account);
  await phone.tapRow('Lunch');
  await phone.pickDateOrTime('Time', '21:15');
  await phone.expectText(/^21:15/);
  await phone.tap('Save as v2');
  await expect
    .poll(async () => (await listPlans(account))[1]?.meals)
    .toMatchObject([
      { name: 'Dinner', time: '19:30' },
      { name: 'Lunch', time: '21:15' },
    ]);
});

test("a meal shows each macro's share of its energy", async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.expectText('Energy: P 9% · C 89% · F 2%');
});

test('a food can be renamed for the patient', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.tapRow('Rice');
  await phone.fillFields({ 'Name for the patient': 'Arroz branco' });
  await phone.tap('Done');
  await phone.tap('Save as v2');
  await expect
    .poll(async () => (await listPlans(account))[1]?.meals[0]?.items)
    .toMatchObject([{ foodName: 'Arroz branco', kcal100: 130 }]);
});
