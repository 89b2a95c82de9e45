import type { ApiSession } from '../../dev/seed/apiSession';
import type { Patient } from '../../src/types/records';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

/** In the FAO/WHO/UNU band from age 60, whose result does not change as the years pass. */
const LIA = { name: 'Lia Prado', birthDate: '1950-03-15', sex: 'F', heightCm: 160 } as const;

async function openEnergyNeeds(
  phone: Phone,
  account: ApiSession,
  { weightKg, ...overrides }: Partial<Patient> & { weightKg?: number },
) {
  const { id: patientId, heightCm } = await account.saveRecord('patients', {
    ...LIA,
    ...overrides,
  });
  if (weightKg) {
    await account.saveRecord('assessments', { patientId, date: '2025-01-06', weightKg, heightCm });
  }
  await phone.launch(account);
  await phone.openPatient(LIA.name);
  await phone.tapRow('Create meal plan');
  await phone.tap('Estimate energy needs');
}

const chooseFaoEquation = (phone: Phone) => phone.page.getByRole('radio', { name: /^FAO/ }).click();

test('the estimate fills in the kcal target of the plan', async ({ phone, account }) => {
  await openEnergyNeeds(phone, account, { weightKg: 60 });
  await chooseFaoEquation(phone);
  await phone.chooseRadio('1.76');
  await phone.chooseRadio('Lose');
  await phone.tap('Add 50 kcal');
  // (9.082 × 60 + 658.5) × 1.76 − 450
  await phone.tap('Use 1,668 kcal');
  await expect(phone.getField(phone.t('plans.fields.kcalTarget'))).toHaveValue('1668');
});

test('an estimate below the limit of a plan is raised with a warning', async ({
  phone,
  account,
}) => {
  await openEnergyNeeds(phone, account, { weightKg: 40 });
  await phone.chooseRadio('1.2');
  await phone.chooseRadio('Lose');
  await phone.expectText(/so the nearest limit is used/);
  await phone.expectText('Use 800 kcal');
});

test('an equation that lacks an input says which', async ({ phone, account }) => {
  await openEnergyNeeds(phone, account, { weightKg: 60 });
  await phone.expectText('Needs lean mass or body fat in the latest assessment');
});

test('for a child, the adult equations say that they do not apply', async ({ phone, account }) => {
  const birthDate = `${new Date().getFullYear() - 10}-01-01`;
  await openEnergyNeeds(phone, account, { weightKg: 30, birthDate });
  await expect(phone.getText('For adults, from age 19')).toHaveCount(3);
});

test('for sex "other", the nutritionist chooses the coefficients', async ({ phone, account }) => {
  await openEnergyNeeds(phone, account, { weightKg: 60, sex: 'other' });
  await phone.expectText('Choose the coefficients first');
  await phone.chooseRadio('Male');
  await chooseFaoEquation(phone);
  // (11.711 × 60 + 587.7) × 1.53
  await phone.expectText('Use 1,974 kcal');
});

test('without an assessment, one is added and the editor is still open', async ({
  phone,
  account,
}) => {
  await openEnergyNeeds(phone, account, {});
  await phone.tap('New assessment');
  await phone.fillFields({ Weight: '60' });
  await phone.tap('Save assessment');
  await phone.tap('Estimate energy needs');
  await phone.expectText(/^60.0\skg and 160\scm on/);
});
