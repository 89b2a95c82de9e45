import { signUpAsPatient } from '../support/companion';
import { startRecording } from '../support/consultations';
import { createEmail, expect, PASSWORD, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getDate } from '../support/practiceRecords';

const PATIENT_NAME = 'Ana Ribeiro';
const FOOD_NAME = 'Tapioca da casa';
const PLAN_NAME = 'Verão';
const INVITE_CODE = /^[A-Z0-9]{6}$/;

async function signUp(phone: Phone) {
  const { t } = phone;
  await phone.launch();
  await phone.tap(t('auth.createAccount'));
  await phone.fillFields({
    [t('auth.name')]: 'Marina Costa',
    [t('auth.email')]: createEmail(),
    [t('auth.password')]: PASSWORD,
  });
  await phone.tap(t('auth.createAccount'));
  await phone.expectText(t('home.welcome.title'));
}

async function setPrice(phone: Phone) {
  const { t } = phone;
  await phone.tapRow(t('home.steps.settings.title'));
  await phone.fillFields({ [t('settings.fields.defaultPrice')]: '200' });
  await phone.tap(t('common.save'));
  await phone.expectText(t('home.steps.done'));
}

async function addPatient(phone: Phone) {
  const { t } = phone;
  await phone.tap(t('home.welcome.addPatient'));
  await phone.fillFields({
    [t('patients.fields.name')]: PATIENT_NAME,
    [t('patients.fields.heightCm')]: '170',
  });
  await phone.pickDateOrTime(t('patients.fields.birthDate'), '1990-03-15');
  await phone.chooseRadio(t('patients.sex.F'));
  await phone.tap(t('patients.form.save'));
  await phone.expectText(t('overview.firstAssessment.title'));
}

/** Books from the patient's Overview, and checks the type that the form suggests. */
async function bookAppointment(phone: Phone, dayOffset: number, expectedType: 'first' | 'return') {
  const { t } = phone;
  await phone.tap(t('overview.actions.book'));
  await phone.pickDateOrTime(t('schedule.form.date'), getDate(dayOffset));
  await phone.pickDateOrTime(t('schedule.fields.start'), '10:00');
  await expect(
    phone.page.getByRole('radio', { name: t(`schedule.type.${expectedType}`) }),
  ).toBeChecked();
  await phone.tap(t('schedule.form.save'));
  await expect(phone.getButton(t('schedule.form.save'))).toBeHidden();
}

async function recordConsultation(phone: Phone) {
  const { t } = phone;
  await phone.tap(t('overview.actions.consult'));
  await startRecording(phone);
  await phone.tap(t('consultations.recorder.stop'));
  await expect(phone.getField(t('consultations.fields.transcript'))).not.toBeEmpty();
  await phone.tap(t('consultations.editor.save'));
  await phone.expectText(t('schedule.attendanceOffer.title'));
}

async function markAttended(phone: Phone) {
  await phone.tap(phone.t('schedule.actions.markAttended'));
  await phone.expectText(phone.t('schedule.statusChanged.attended'));
}

async function addAssessment(phone: Phone, weight: string, expectedBmi: RegExp) {
  const { t } = phone;
  await phone.tap(t('overview.actions.assess'));
  await phone.fillFields({ [t('assessments.fields.weightKg')]: weight });
  await phone.tap(t('assessments.form.save'));
  await expect(phone.getButton(t('assessments.form.save'))).toBeHidden();
  await phone.expectText(expectedBmi);
}

async function createPlan(phone: Phone) {
  const { t } = phone;
  const mealName = t('plans.meal.presets.breakfast');
  await phone.tapRow(t('overview.plan.create'));
  await phone.fillFields({
    [t('plans.fields.name')]: PLAN_NAME,
    [t('plans.fields.kcalTarget')]: '1800',
    [t('plans.fields.activeKcalTarget')]: '500',
  });
  await phone.tap(t('plans.meal.add'));
  await phone.tapRow(mealName);
  await phone.tap(t('plans.item.addTo', { name: mealName }));
  await phone.fillFields({ [t('foods.search')]: FOOD_NAME });
  await phone.tapRow(t('foods.picker.create'));
  await phone.fillFields({
    [t('foods.fields.kcal100')]: '130',
    [t('foods.fields.protein100')]: '2,7',
    [t('foods.fields.carb100')]: '28',
    [t('foods.fields.fat100')]: '0,3',
  });
  await phone.tap(t('foods.form.save'));
  await phone.fillFields({ [t('plans.item.gramsOf', { name: FOOD_NAME })]: '150' });
  await phone.tap(t('plans.editor.save'));
  await phone.expectText(t('plans.versions.active'));
  await phone.expectText('195');
  await phone.tap(t('common.back'));
}

async function invitePatient(phone: Phone, patientPhone: Phone) {
  await phone.tap(phone.t('invites.generate'));
  const inviteCode = await phone.getText(INVITE_CODE).innerText();
  await patientPhone.launch();
  await signUpAsPatient(patientPhone, inviteCode);
  await patientPhone.expectText(FOOD_NAME);
  await phone.expectText(phone.t('invites.status.linked'));
}

async function markNoShow(phone: Phone) {
  const { t } = phone;
  await phone.tap(new RegExp(t('schedule.next.title')));
  await phone.tap(t('schedule.actions.markNoShow'));
  await phone.expectText(t('schedule.next.none'));
}

async function receivePayment(phone: Phone) {
  const { t } = phone;
  await phone.tap(t('common.back'));
  await phone.tap(new RegExp(`^${PATIENT_NAME} .*${t('finance.status.pending')}`));
  await phone.tap(t('finance.markPaid.action', { method: t('finance.method.cash') }));
  await phone.expectText(t('finance.receipt.share'));
  await phone.tap(t('common.back'));
}

async function waitForSync(phone: Phone) {
  const { t } = phone;
  await phone.tap(t('home.settings'));
  await phone.expectText(t('sync.allSynced'));
  await phone.tap(t('common.back'));
}

async function exportMonth(phone: Phone) {
  const { t } = phone;
  await phone.openTab(t('tabs.finance'));
  await phone.tap(t('finance.exportMonth'));
  const { content } = await phone.takeSharedItem();
  const [, ...rows] = content.trim().split(/\r?\n/);
  const paidRow = `${PATIENT_NAME}.200.00.*${t('finance.method.cash')}.${t('finance.status.paid')}`;
  expect(rows).toEqual([expect.stringMatching(paidRow)]);
}

for (const locale of ['en-US', 'pt-BR']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a new nutritionist works through a week, partly offline', async ({
      phone,
      createPhone,
    }) => {
      test.slow();
      await test.step('sign up', () => signUp(phone));
      await test.step('set a price', () => setPrice(phone));
      await test.step('add the first patient', () => addPatient(phone));
      await test.step('book a first visit', () => bookAppointment(phone, 0, 'first'));
      await test.step('record the consultation', () => recordConsultation(phone));

      await phone.setControl('connection', 'offline');
      await test.step('mark it attended', () => markAttended(phone));
      await test.step('add an assessment', () => addAssessment(phone, '72', /^24[.,]9$/));
      await test.step('create a plan', () => createPlan(phone));
      await test.step('book a follow-up', () => bookAppointment(phone, 6, 'return'));

      await phone.setControl('connection', 'online');
      await test.step('invite the patient', async () => invitePatient(phone, await createPhone()));

      await phone.setControl('connection', 'offline');
      await test.step('mark the follow-up a no-show', () => markNoShow(phone));
      await test.step('receive the payment', () => receivePayment(phone));

      await phone.setControl('connection', 'online');
      await test.step('sync every change', () => waitForSync(phone));
      await test.step('export the month', () => exportMonth(phone));
    });
  });
}
