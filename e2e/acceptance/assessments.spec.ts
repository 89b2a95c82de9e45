import type { ApiSession } from '../../dev/seed/apiSession';
import { buildSkinfolds } from '../../src/domain/skinfolds';
import type { Assessment, Patient } from '../../src/types/records';
import { createEmail, expect, PASSWORD, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const ANA = { name: 'Ana Ribeiro', birthDate: '1990-03-15', sex: 'F', heightCm: 170 } as const;
const TREND_HINT = 'Add another assessment to see a trend';

/** Opens Ana's overview, with one assessment for each element of `assessments`. */
async function openAna(
  phone: Phone,
  account: ApiSession,
  assessments: Partial<Assessment>[] = [],
  overrides: Partial<Patient> = {},
) {
  const { id: patientId, heightCm } = await account.saveRecord('patients', {
    ...ANA,
    ...overrides,
  });
  for (const fields of assessments) {
    const defaults = { patientId, heightCm, date: '2025-01-06', weightKg: 72 };
    await account.saveRecord('assessments', { ...defaults, ...fields });
  }
  await phone.launch(account);
  await phone.openPatient(ANA.name);
}

async function chooseProtocol(phone: Phone, protocol: string) {
  await phone.tapRow('Protocol, ');
  await phone.tapRow(protocol);
  await expect(phone.getButton(`Protocol, ${protocol}`)).toBeVisible();
}

/** Jackson-Pollock 3 for a woman of 34: 24.4 % body fat. */
async function enterSkinfolds(phone: Phone) {
  await phone.pickDateOrTime('Date', '2025-01-06');
  await chooseProtocol(phone, 'Jackson-Pollock, 3 sites');
  await phone.fillFields({ Triceps: '20', Suprailiac: '20', 'Thigh fold': '20' });
}

const getWeightPoints = (phone: Phone) =>
  phone.page.getByRole('group', { name: 'Weight over time' }).locator('circle');
const pollAssessments = (account: ApiSession) =>
  expect.poll(() => account.sendRequest({ url: '/assessments' }));

test('check 1: a new account starts with no patients', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Create account');
  await phone.fillFields({
    [phone.t('auth.name')]: 'Marina Costa',
    [phone.t('auth.email')]: createEmail(),
    [phone.t('auth.password')]: PASSWORD,
  });
  await phone.tap('Create account');
  await phone.openTab('Patients');
  await phone.expectText('No patients yet');
});

test('check 2: a patient of 170 cm and 72 kg is listed and has BMI 24.9', async ({
  phone,
  account,
}) => {
  await phone.launch(account);
  await phone.openTab('Patients');
  await phone.tap('Add');
  await phone.fillFields({ Name: ANA.name, Height: '170' });
  await phone.pickDateOrTime('Birth date', ANA.birthDate);
  await phone.chooseRadio('Female');
  await phone.tap('Save patient');
  await phone.tap('Add first assessment');
  await phone.fillFields({ Weight: '72' });
  await phone.tap('Save assessment');
  await phone.expectText('Assessment saved');
  await phone.tap('Back');

  await phone.tapRow(ANA.name);
  await phone.expectText('24.9');
});

test('check 6: the hint gives way to a chart of two points', async ({ phone, account }) => {
  await openAna(phone, account, [{ weightKg: 74 }]);
  await phone.openTab('Evolution');
  await phone.expectText(TREND_HINT);
  await phone.tap('New assessment');
  await phone.fillFields({ Weight: '72' });
  await phone.tap('Save assessment');
  await expect(getWeightPoints(phone)).toHaveCount(2);
  await phone.expectNoText(TREND_HINT);
});

test('two assessments on one date draw two points', async ({ phone, account }) => {
  await openAna(phone, account, [{ weightKg: 74 }, { weightKg: 73 }]);
  await phone.openTab('Evolution');
  await expect(getWeightPoints(phone)).toHaveCount(2);
});

test('a tap on a chart shows the value of the point', async ({ phone, account }) => {
  await openAna(phone, account, [{ date: '2024-11-04', weightKg: 75.5 }, {}]);
  await phone.openTab('Evolution');
  await phone.tap('4 November 2024, 75.5 kg');
  await phone.expectText('75.5 kg');
});

test('a weight typed as 72,5 is 72.5 kg with BMI 25.1', async ({ phone, account }) => {
  await openAna(phone, account);
  await phone.tap('Assess');
  await phone.fillFields({ Weight: '72,5' });
  await phone.expectText('25.1');
  await phone.tap('Save assessment');
  await pollAssessments(account).toMatchObject({ items: [{ weightKg: 72.5, heightCm: 170 }] });
});

test('a later change of height leaves an earlier BMI as it was', async ({ phone, account }) => {
  await openAna(phone, account, [{ weightKg: 30 }], { heightCm: 130 });
  await phone.tap('Edit patient');
  await phone.fillFields({ Height: '140' });
  await phone.tap('Save patient');
  await phone.expectText('Patient saved');
  await phone.expectText('17.8');
});

test('a newly measured height starts the next assessment', async ({ phone, account }) => {
  await openAna(phone, account, [{ weightKg: 30 }], { heightCm: 130 });
  await phone.tap('Assess');
  await phone.fillFields({ Weight: '34', Height: '138' });
  await phone.tap('Save assessment');
  await phone.tap('Assess');
  await expect(phone.getField('Height')).toHaveValue('138');
});

test('the height of an earlier assessment does not become the patient’s', async ({
  phone,
  account,
}) => {
  await openAna(phone, account, [{ weightKg: 30 }], { heightCm: 130 });
  await phone.tap('Assess');
  await phone.pickDateOrTime('Date', '2024-01-08');
  await phone.fillFields({ Weight: '26', Height: '122' });
  await phone.tap('Save assessment');
  await phone.tap('Assess');
  await expect(phone.getField('Height')).toHaveValue('130');
});

test('the waist-hip ratio appears once both measures are typed', async ({ phone, account }) => {
  await openAna(phone, account);
  await phone.tap('Assess');
  await phone.fillFields({ Waist: '79' });
  await phone.expectText('Needs waist and hip');
  await phone.fillFields({ Hip: '101' });
  await phone.expectText('0.78');
});

test('a field shows its last recorded value', async ({ phone, account }) => {
  await openAna(phone, account, [{ date: '2024-11-04', waistCm: 81 }, { waistCm: null }]);
  await phone.tap('Assess');
  await phone.expectText('Last: 81');
});

test('values out of range are explained and kept', async ({ phone, account }) => {
  await openAna(phone, account);
  await phone.tap('Assess');
  await phone.fillFields({ Weight: '720', Hip: '1010', 'Body fat': '1' });
  await phone.tap('Save assessment');
  await phone.expectText('Enter 2 to 400 kg');
  await phone.expectText('Enter 5 to 300 cm');
  await phone.expectText('Enter 2 to 70 %');
  await expect(phone.getField('Hip')).toHaveValue('1010');
});

test('a lean mass above the weight is refused', async ({ phone, account }) => {
  await openAna(phone, account);
  await phone.tap('Assess');
  await phone.fillFields({ Weight: '72', 'Lean mass': '80' });
  await phone.tap('Save assessment');
  await phone.expectText('Cannot exceed the weight');
});

test('skinfolds fill in body fat and lean mass', async ({ phone, account }) => {
  await openAna(phone, account);
  await phone.tap('Assess');
  await enterSkinfolds(phone);
  await phone.fillFields({ Weight: '72' });
  await phone.tap('Save assessment');
  await pollAssessments(account).toMatchObject({
    items: [{ bodyFatPct: 24.4, leanMassKg: 54.4, skinfolds: { tricepsMm: 20, chestMm: null } }],
  });
});

test('skinfolds replace a typed body fat only on request', async ({ phone, account }) => {
  await openAna(phone, account);
  await phone.tap('Assess');
  await phone.fillFields({ 'Body fat': '30' });
  await enterSkinfolds(phone);
  await expect(phone.getField('Body fat')).toHaveValue('30');
  await phone.tap('Use this body fat');
  await expect(phone.getField('Body fat')).toHaveValue('24.4');
});

test('the coefficients can be changed after the patient’s sex was corrected', async ({
  phone,
  account,
}) => {
  const skinfolds = buildSkinfolds('durninWomersley', 'M', () => 20);
  await openAna(phone, account, [{ skinfolds, bodyFatPct: 26.6 }]);
  await phone.openTab('History');
  await phone.tapRow('Assessment');
  await phone.chooseRadio('Female');
  await expect(phone.getField('Body fat')).toHaveValue('34.3');
});

test('a skinfold out of range is explained', async ({ phone, account }) => {
  await openAna(phone, account);
  await phone.tap('Assess');
  await enterSkinfolds(phone);
  await phone.fillFields({ Triceps: '200' });
  await phone.tap('Save assessment');
  await phone.expectText('Enter 1 to 100 mm');
});

test('a hidden invalid skinfold does not block the save', async ({ phone, account }) => {
  await openAna(phone, account);
  await phone.tap('Assess');
  await enterSkinfolds(phone);
  await phone.fillFields({ Weight: '72', Triceps: '200' });
  await chooseProtocol(phone, 'Not measured');
  await phone.tap('Save assessment');
  await pollAssessments(account).toMatchObject({ items: [{ skinfolds: null, bodyFatPct: null }] });
});

test('an assessment is edited from the history', async ({ phone, account }) => {
  await openAna(phone, account, [{}]);
  await phone.openTab('History');
  await phone.tapRow('Assessment');
  await phone.fillFields({ Weight: '70' });
  await phone.tap('Save assessment');
  await phone.expectText('6 Jan 2025 · 70.0 kg · BMI 24.2');
});

test('an assessment with unsaved edits is deleted after one confirmation', async ({
  phone,
  account,
}) => {
  await openAna(phone, account, [{}]);
  await phone.openTab('History');
  await phone.tapRow('Assessment');
  await phone.fillFields({ Weight: '70' });
  await phone.tap('Delete assessment');
  await phone.tap('Delete');
  await phone.expectText('No history yet');
  await pollAssessments(account).toMatchObject({ items: [] });
});

test('the progress report is shared offline and holds no notes', async ({ phone, account }) => {
  const assessments = [{ date: '2024-11-04', notes: 'Confidential remark' }, {}];
  await openAna(phone, account, assessments, { notes: 'Confidential history' });
  await phone.setControl('connection', 'offline');
  await phone.openTab('Evolution');
  await phone.tap('Report');
  const report = await phone.takeSharedItem();
  expect(report).toMatchObject({ kind: 'pdf', fileName: 'progress-report-ana-ribeiro.pdf' });
  expect(report.content).not.toContain('Confidential');
});

test('Message opens WhatsApp with a greeting', async ({ phone, account }) => {
  await openAna(phone, account, [], { phone: '+55 11 90000-0001' });
  await phone.tap('Message');
  expect((await phone.takeSharedItem()).content).toBe(
    'whatsapp://send?phone=5511900000001&text=Hello%2C%20Ana!',
  );
});
