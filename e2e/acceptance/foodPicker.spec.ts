import { buildFood } from '../../tests/builders';
import { expect, test } from '../support/fixtures';
import { openFoodPicker } from '../support/foods';
import type { Phone } from '../support/phone';

function getFirstResult(phone: Phone) {
  const sheet = phone.page.getByRole('group', { name: 'Add food to Lunch' });
  return sheet.getByRole('button', { name: /per 100 g/ }).first();
}

test('an own food comes before the reference foods', async ({ phone, account }) => {
  await account.saveRecord('foods', buildFood({ name: 'House fried rice' }));
  await openFoodPicker(phone, account);
  await phone.fillFields({ 'Search foods': 'rice' });

  await expect(getFirstResult(phone)).toContainText('House fried rice');
});

test('the food picked last comes first', async ({ phone, account }) => {
  await openFoodPicker(phone, account);
  await phone.fillFields({ 'Search foods': 'egg' });
  await phone.tapRow('Egg, whole, raw, fresh');
  await phone.getField('Grams of Egg, whole, raw, fresh').waitFor();
  await phone.tap('Add food to Lunch');

  await expect(getFirstResult(phone)).toContainText('Egg, whole, raw, fresh');
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('an everyday reference food enters the plan in Portuguese', async ({ phone, account }) => {
    await openFoodPicker(phone, account);
    await phone.fillFields({ 'Buscar alimentos': 'pao frances' });
    await phone.tapRow('Pão francês');

    await phone.expectText('1 unidade · 136 kcal');
  });
});

test('a food that matches an allergy is flagged', async ({ phone, account }) => {
  await openFoodPicker(phone, account);
  await phone.fillFields({ 'Search foods': 'yogurt' });

  await expect(getFirstResult(phone)).toContainText('Check restriction: milk');
});

test('a food created in the picker is added to the meal', async ({ phone, account }) => {
  await openFoodPicker(phone, account);
  await phone.fillFields({ 'Search foods': 'Farofa' });
  await phone.tap('Create food');
  await phone.fillFields({ Energy: '406', Protein: '2', Carbohydrate: '80', Fat: '9' });
  await phone.tap('Save food');

  await expect(phone.getField('Grams of Farofa')).toHaveValue('100');
});

test('closing the new food keeps what was typed until it is discarded', async ({
  phone,
  account,
}) => {
  await openFoodPicker(phone, account);
  await phone.tap('New food');
  await phone.fillFields({ Energy: '406' });
  await phone.tap('Close');
  await phone.tap('Keep editing');

  await expect(phone.getField('Energy')).toHaveValue('406');
});
