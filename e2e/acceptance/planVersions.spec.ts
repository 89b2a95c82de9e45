import { buildMeal, buildMealItem } from '../../tests/builders';
import { expect, test } from '../support/fixtures';
import { expectDayTotals, listPlans, openEditor, openPlan, savePlan } from '../support/plans';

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

test('a version saved on another phone during a draft is announced', async ({ phone, account }) => {
  const plan = await savePlan(account);
  await openEditor(phone, account);
  await phone.fillFields({ 'Grams of Rice': '200' });
  await account.saveRecord('plans', { ...plan, kcalTarget: 2000 });
  await phone.expectText(/^Version 2 was saved after this draft began/);
  await expect(phone.getField('Grams of Rice')).toHaveValue('200');
});

test('saving an outdated draft keeps the version that it replaces', async ({ phone, account }) => {
  const plan = await savePlan(account);
  await openEditor(phone, account);
  await phone.fillFields({ 'Grams of Rice': '200' });
  await account.saveRecord('plans', { ...plan, kcalTarget: 2000 });
  await phone.tap('Save as v3');
  await expect
    .poll(() => listPlans(account))
    .toMatchObject([
      { version: 1 },
      { version: 2, kcalTarget: 2000, isActive: false },
      { version: 3, kcalTarget: 1800, isActive: true },
    ]);
});

test('a later weight leaves the g/kg target of a saved plan as it is', async ({
  phone,
  account,
}) => {
  const macroTargets = { unit: 'gramsPerKg', protein: 1.5, carb: null, fat: null } as const;
  const { patientId } = await savePlan(account, { macroTargets });
  for (const [date, weightKg] of Object.entries({ '2024-01-08': 80, '2024-03-04': 70 })) {
    await account.saveRecord('assessments', { patientId, date, weightKg, heightCm: 170 });
  }
  await phone.launch(account);
  await openPlan(phone);
  await phone.expectText('Target 120 g');
});

test('a saved plan flags a food that matches an allergy', async ({ phone, account }) => {
  await savePlan(account, {
    meals: [buildMeal({ items: [buildMealItem({ foodName: 'Cheese' })] })],
  });
  await phone.launch(account);
  await openPlan(phone);
  await phone.expectText('Check restriction: milk');
});

test('leaving the editor withdraws the offer to undo', async ({ phone, account }) => {
  await savePlan(account);
  await openEditor(phone, account);
  await phone.tapRow('Rice');
  await phone.tap('Remove');
  await phone.expectText('Rice removed');
  await phone.tap('Back');
  await phone.tapRow('Keep as draft');
  await phone.expectText('Share PDF');
  expect(await phone.getButton('Undo').count()).toBe(0);
});
