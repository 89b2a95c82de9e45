import type { ApiSession } from '../../dev/seed/apiSession';
import type { Plan } from '../../src/types/records';
import { buildFood, buildMeal, buildMealItem, buildPatient } from '../../tests/builders';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const SLICE = { name: 'slice', grams: 25 };

/** Ana Ribeiro's plan "Weight loss", with 150 g of her nutritionist's "Rice" at lunch. */
async function savePlan(account: ApiSession, overrides: Partial<Plan> = {}) {
  const patient = await account.saveRecord('patients', buildPatient({ allergies: 'milk' }));
  const food = await account.saveRecord('foods', buildFood({ measures: [SLICE] }));
  return account.saveRecord('plans', {
    patientId: patient.id,
    name: 'Weight loss',
    startDate: '2024-01-08',
    kcalTarget: 1800,
    activeKcalTarget: 500,
    meals: [buildMeal({ items: [buildMealItem({ foodId: food.id })] })],
    ...overrides,
  });
}

async function openPlan(phone: Phone) {
  await phone.openPatient('Ana Ribeiro');
  await phone.tapRow('Weight loss');
}

async function openEditor(phone: Phone, account: ApiSession) {
  await phone.launch(account);
  await openPlan(phone);
  await phone.tap('Edit');
}

async function listPlans(account: ApiSession): Promise<Plan[]> {
  const { items } = await account.sendRequest<{ items: Plan[] }>({ url: '/plans' });
  return items.sort((left, right) => left.version - right.version);
}

async function expectDayTotals(phone: Phone, ...figures: string[]) {
  const summary = phone.page.getByRole('group', { name: 'Day total' }).last();
  for (const figure of figures) {
    await expect(summary.getByText(figure, { exact: true })).toBeVisible();
  }
}

test('check 3: 150 g of a food gives the day totals', async ({ phone, account }) => {
  await account.saveRecord('patients', buildPatient());
  await account.saveRecord('foods', buildFood({ name: 'House rice' }));
  await phone.launch(account);
  await phone.openPatient('Ana Ribeiro');
  await phone.tapRow('Create meal plan');
  await phone.tap('Add meal');
  await phone.tapRow('Lunch');
  await phone.tap('Add food to Lunch');
  await phone.tapRow('House rice');
  await phone.fillFields({ 'Grams of House rice': '150' });
  await expectDayTotals(phone, '195', '4.1 g', '42.0 g', '0.5 g');
});

test('check 4: editing a food leaves a saved plan as it is', async ({ phone, account }) => {
  await savePlan(account);
  await phone.launch(account);
  await phone.tap('Foods');
  await phone.tapRow('Rice');
  await phone.fillFields({ Energy: '200' });
  await phone.tap('Save food');
  await phone.expectText('Food saved');
  await phone.tap('Back');
  await openPlan(phone);
  await expectDayTotals(phone, '195');
});

test('check 5: saving an edit activates version 2 and locks version 1', async ({
  phone,
  account,
}) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.fillFields({ 'Grams of Rice': '200' });
  await phone.getButton('Save as v2').dblclick();
  await phone.expectText('Version 2');
  await phone.expectText('Active');
  await expect
    .poll(() => listPlans(account))
    .toMatchObject([
      { version: 1, isActive: false },
      { version: 2, isActive: true },
    ]);

  await phone.tapRow('Version 2');
  await phone.tapRow('Version 1');
  await phone.expectText('Read-only');
  await expectDayTotals(phone, '195');
  await expect(phone.getButton('Edit')).toHaveCount(0);
});

test('saving without a change creates no version', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.tap('Save as v2');
  await phone.expectText('Nothing changed, so no new version was created');
  await phone.expectText('Version 1');
});

test('an unsaved plan survives a restart', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.fillFields({ 'Grams of Rice': '200' });
  await phone.expectText(/draft saved/);
  await phone.restart();
  await openPlan(phone);
  await phone.tap('Edit');
  await expect(phone.getField('Grams of Rice')).toHaveValue('200');
});

for (const [choice, expectedGrams] of [
  ['Keep as draft', '200'],
  ['Discard changes', '150'],
] as const) {
  test(`leaving with "${choice}" reopens at ${expectedGrams} g`, async ({ phone, account }) => {
    await savePlan(account);
    await openEditor(phone, account);
    await phone.fillFields({ 'Grams of Rice': '200' });
    await phone.tap('Back');
    await phone.tapRow(choice);
    await phone.tap('Edit');
    await expect(phone.getField('Grams of Rice')).toHaveValue(expectedGrams);
  });
}

test('grams out of range are explained, kept and not saved', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.getField('Grams of Rice').clear();
  await phone.getField('Grams of Rice').pressSequentially('2500');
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

test('fit to target can be applied and undone', async ({ phone, account }) => {
  const meals = [buildMeal({ items: [buildMealItem({ grams: 500 })] })];
  await savePlan(account, { kcalTarget: 1040, meals });
  await openEditor(phone, account);
  await phone.tap('Fit to target');
  await phone.expectText('500 → 800 g');
  await phone.tap('Apply changes');
  await expectDayTotals(phone, '1,040');
  await phone.tap('Undo');
  await expectDayTotals(phone, '650');
});

test('fit to target says when locks keep the target out of reach', async ({ phone, account }) => {
  const meals = [buildMeal({ items: [buildMealItem({ grams: 1000 })] })];
  await savePlan(account, { meals });
  await openEditor(phone, account);
  await phone.tapRow('Rice');
  await phone.tapRow('Lock amount');
  await phone.tap('Done');
  await phone.tap('Fit to target');
  await phone.expectText('The target cannot be reached.');
});

test('the editor flags a food that matches an allergy', async ({ phone, account }) => {
  await savePlan(account, {
    meals: [buildMeal({ items: [buildMealItem({ foodName: 'Cheese' })] })],
  });
  await openEditor(phone, account);
  await phone.expectText('Check restriction: milk');
});

test("another patient's plan is copied without its instructions", async ({ phone, account }) => {
  const meals = [buildMeal({ instructions: 'Take with metformin' })];
  await savePlan(account, { meals, instructions: 'Ana, skip this on night shifts' });
  const bruno = await account.saveRecord('patients', buildPatient({ name: 'Bruno Lima' }));
  await phone.launch(account);
  await phone.openPatient('Bruno Lima');
  await phone.tapRow('Create meal plan');
  await phone.tapRow('Copy from another patient');
  await phone.tapRow('Ana Ribeiro');
  await expectDayTotals(phone, '195');
  await phone.fillFields({ 'Plan name': 'Muscle gain', 'Daily target': '2500' });
  await phone.tap('Save plan');
  await expect
    .poll(async () => (await listPlans(account)).find(plan => plan.patientId === bruno.id))
    .toMatchObject({ instructions: '', meals: [{ instructions: '', items: [{ grams: 150 }] }] });
});

test('a plan can be saved as a template', async ({ phone, account }) => {
  await savePlan(account);
  await phone.launch(account);
  await openPlan(phone);
  await phone.tap('More');
  await phone.tapRow('Save as template');
  await phone.fillFields({ 'Template name': 'Rice lunch' });
  await phone.tap('Save template');
  await expect
    .poll(() => account.sendRequest({ url: '/plan-templates' }))
    .toMatchObject({
      items: [{ name: 'Rice lunch', kcalTarget: 1800, meals: [{ name: 'Lunch' }] }],
    });
});

test('a template can be deleted', async ({ phone, account }) => {
  const plan = await savePlan(account);
  await account.saveRecord('planTemplates', { ...plan, name: 'Rice lunch' });
  await openEditor(phone, account);
  await phone.tap('More');
  await phone.tapRow('Start from a template');
  await phone.tap('Delete Rice lunch');
  await phone.tap('Delete');
  await expect
    .poll(() => account.sendRequest({ url: '/plan-templates' }))
    .toMatchObject({ items: [] });
});

test('offline, a new patient gets a five-meal PDF in at most 20 taps', async ({ phone, demo }) => {
  await phone.launch(demo.api);
  await phone.openTab('Patients');
  await phone.expectText('Ana Ribeiro');
  await phone.openTab('Home');
  await phone.setControl('connection', 'offline');
  let tapCount = 0;
  await phone.page.exposeFunction('countTap', () => (tapCount += 1));
  await phone.page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await phone.openTab('Patients');
  await phone.tap('New patient');
  for (const [label, text] of Object.entries({ Name: 'João Conceição', Height: '178' })) {
    await phone.getField(label).click();
    await phone.page.keyboard.type(text);
  }
  await phone.pickDateOrTime('Birth date', '1990-03-15');
  await phone.chooseRadio('Male');
  await phone.tap('Save patient');
  await phone.tapRow('Create meal plan');
  await phone.tapRow('Start from a template');
  await phone.tapRow('Balanced, five meals');
  await phone.tap('Save plan');
  await phone.tap('Share PDF');

  const document = await phone.takeSharedItem();
  expect(document).toMatchObject({ kind: 'pdf', fileName: 'meal-plan-joao-conceicao.pdf' });
  expect(document.content.match(/<section class="meal">/g)).toHaveLength(5);
  expect(tapCount).toBeLessThanOrEqual(20);
});
