import type { ApiSession } from '../../dev/seed/apiSession';
import type { Plan } from '../../src/types/records';
import { buildFood, buildMeal, buildMealItem, buildPatient } from '../../tests/builders';
import { expect } from './fixtures';
import type { Phone } from './phone';

const SLICE = { name: 'slice', grams: 25 };

/** Ana Ribeiro's plan "Weight loss", with 150 g of her nutritionist's "Rice" at lunch. */
export async function savePlan(account: ApiSession, overrides: Partial<Plan> = {}) {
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

export async function openPlan(phone: Phone) {
  await phone.openPatient('Ana Ribeiro');
  await phone.tapRow('Weight loss');
}

export async function openEditor(phone: Phone, account: ApiSession) {
  await phone.launch(account);
  await openPlan(phone);
  await phone.tap('Edit');
}

export async function listPlans(account: ApiSession): Promise<Plan[]> {
  const { items } = await account.sendRequest<{ items: Plan[] }>({ url: '/plans' });
  return items.sort((left, right) => left.version - right.version);
}

export async function expectDayTotals(phone: Phone, ...figures: string[]) {
  const summary = phone.page.getByRole('group', { name: 'Day total' }).last();
  for (const figure of figures) {
    await expect(summary.getByText(figure, { exact: true })).toBeVisible();
  }
}
