import { buildMeal, buildMealItem, buildPatient } from '../../tests/builders';
import { expect, test } from '../support/fixtures';
import { expectDayTotals, listPlans, openEditor, openPlan, savePlan } from '../support/plans';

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
    // The preview selects a focused field's text in a timer, which would erase instant keystrokes.
    await phone.getField(label).fill(text);
  }
  await phone.pickDateOrTime('Birth date', '1990-03-15');
  await phone.chooseRadio('Male');
  await phone.tap('Save patient');
  await phone.tapRow('Create meal plan');
  await phone.tapRow('Start from a template');
  await phone.tapRow('Balanced, five meals');
  await phone.expectText('Breakfast');
  await phone.tap('Save plan');
  await phone.tap('Share PDF');

  const document = await phone.takeSharedItem();
  expect(document).toMatchObject({ kind: 'pdf', fileName: 'meal-plan-joao-conceicao.pdf' });
  expect(document.content.match(/<section class="meal">/g)).toHaveLength(5);
  expect(tapCount).toBeLessThanOrEqual(20);
});
