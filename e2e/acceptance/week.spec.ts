import { DEMO_TIME_ZONE } from '../../dev/seed/apiSession';
import { addMonths, getFirstDate, getMonth } from '../../src/domain/periods';
import { addDays, toInstant } from '../../src/helpers/calendar';
import type { ClockTime } from '../../src/types/records';
import { keepOpenUntil, suspendUntil } from '../support/clock';
import { signUpAsPatient } from '../support/companion';
import { startRecording } from '../support/consultations';
import { createEmail, expect, PASSWORD, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getDate } from '../support/practiceRecords';

const PATIENT_NAME = 'Ana Ribeiro';
const FOOD_NAME = 'Tapioca da casa';
const PLAN_NAME = 'Verão';
const INVITE_CODE = /^[A-Z0-9]{6}$/;

// The server keeps the real time and dates no payment after it, so the week lies in the past.
const NEW_MONTH_DAY = 9;
const NEW_MONTH_DATE = getFirstDate(addMonths(getMonth(getDate()), -1));

/** Day 0 is that of the sign-up, and day 8 the last of its month. */
const getWeekDate = (dayIndex: number) => addDays(NEW_MONTH_DATE, dayIndex - NEW_MONTH_DAY);
const getWeekInstant = (dayIndex: number, time: ClockTime) =>
  toInstant({ date: getWeekDate(dayIndex), time }, DEMO_TIME_ZONE);

function getPatientRow(phone: Phone, text: string) {
  return phone.getButton(new RegExp(`^${PATIENT_NAME} .*${text}`));
}

async function signUp(phone: Phone) {
  const { t } = phone;
  await phone.page.clock.install({ time: getWeekInstant(0, '09:30') });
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
  await phone.tapRow(t('home.steps.consultations.title'));
  await phone.fillFields({ [t('settings.fields.defaultPrice')]: '200' });
  await phone.tap(t('common.save'));
  await phone.expectText(t('settings.saved'));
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

/** Also checks the type that the form suggests. */
async function saveAppointment(phone: Phone, expectedType: 'first' | 'return') {
  const { t } = phone;
  await expect(
    phone.page.getByRole('radio', { name: t(`schedule.type.${expectedType}`), exact: true }),
  ).toBeChecked();
  await phone.tap(t('schedule.form.save'));
  await expect(phone.getButton(t('schedule.form.save'))).toBeHidden();
}

async function bookFirstVisit(phone: Phone) {
  await phone.tap(phone.t('overview.actions.book'));
  await phone.pickDateOrTime(phone.t('schedule.fields.start'), '10:00');
  await saveAppointment(phone, 'first');
}

async function bookFollowUp(phone: Phone) {
  await phone.tap(phone.t('overview.actions.book'));
  const name = phone.t('schedule.form.followUp', { time: '10:00' });
  await phone.page.getByRole('radiogroup', { name }).getByRole('radio').first().click();
  await saveAppointment(phone, 'return');
}

async function bookFromSchedule(phone: Phone) {
  const { t } = phone;
  await phone.openTab(t('tabs.schedule'));
  await phone.tap(t('schedule.bookSlot', { day: t('common.today'), time: '15:00' }));
  await phone.tapRow(`${t('patients.patient')}, `);
  await phone.tapRow(PATIENT_NAME);
  await phone.getButton(`${t('patients.patient')}, ${PATIENT_NAME}`).waitFor();
  await saveAppointment(phone, 'return');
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

async function receiveOverduePayment(phone: Phone) {
  const { t } = phone;
  await getPatientRow(phone, t('finance.status.overdue')).click();
  await phone.tap(t('finance.markPaid.action', { method: t('finance.method.cash') }));
  await phone.expectText(t('finance.receipt.share'));
  await phone.tap(t('common.back'));
  await phone.expectNoText(t('finance.paymentsDue'));
}

async function markYesterdayNoShow(phone: Phone) {
  const { t } = phone;
  await getPatientRow(phone, `${t('common.yesterday')}, 10:00`).click();
  await phone.tap(t('schedule.actions.markNoShow'));
  await phone.expectNoText(t('home.unmarked.title'));
}

async function waitForSync(phone: Phone) {
  const { t } = phone;
  await phone.openTab(t('tabs.home'));
  await phone.tap(t('home.settings'));
  await phone.expectText(t('sync.allSynced'));
  await phone.tap(t('common.back'));
}

async function crossMonthEnd(phone: Phone) {
  const { t } = phone;
  await phone.openTab(t('tabs.finance'));
  await expect(getPatientRow(phone, t('finance.status.pending'))).toBeVisible();
  await keepOpenUntil(phone, getWeekInstant(NEW_MONTH_DAY, '00:01'));
  await phone.expectText(t('finance.empty.all'));
  await phone.expectText(new RegExp(`200.00 ${t('finance.earlierArrears')}`));
}

async function exportPreviousMonth(phone: Phone) {
  const { t, language } = phone;
  await phone.openTab(t('tabs.finance'));
  await phone.tap(t('finance.previousMonth'));
  await phone.tap(t('finance.exportMonth'));
  const { content } = await phone.takeSharedItem();
  const [, ...rows] = content.trim().split('\r\n');
  const formatCell = (dayIndex: number) =>
    language === 'en'
      ? getWeekDate(dayIndex)
      : getWeekDate(dayIndex).split('-').reverse().join('/');
  expect(rows.map(row => row.split(language === 'en' ? ',' : ';').slice(2))).toEqual([
    [formatCell(0), formatCell(1), t('finance.method.cash'), t('finance.status.paid')],
    [formatCell(8), '', '', t('finance.status.overdue')],
  ]);
}

for (const locale of ['en-US', 'pt-BR']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a new nutritionist works through a week, partly offline', async ({
      phone,
      createPhone,
    }) => {
      test.slow();
      const { t } = phone;
      await test.step('day 0: the first patient, partly offline', async () => {
        await signUp(phone);
        await setPrice(phone);
        await addPatient(phone);
        await bookFirstVisit(phone);
        await recordConsultation(phone);
        await phone.setControl('connection', 'offline');
        await markAttended(phone);
        await addAssessment(phone, '72', /^24[.,]9$/);
        await createPlan(phone);
        await bookFollowUp(phone);
        await phone.setControl('connection', 'online');
        await invitePatient(phone, await createPhone());
        await phone.tap(t('common.back'));
        await expect(getPatientRow(phone, t('finance.status.pending'))).toBeVisible();
      });

      await test.step('day 1: after a night in the background, the payment is overdue', async () => {
        await phone.setControl('connection', 'offline');
        await suspendUntil(phone, getWeekInstant(1, '08:00'));
        await phone.expectText(t('home.noAppointmentsToday'));
        await receiveOverduePayment(phone);
        await phone.setControl('connection', 'online');
      });

      await test.step('day 7: the follow-up is next, and goes unmarked', async () => {
        await suspendUntil(phone, getWeekInstant(7, '09:40'));
        await expect(getPatientRow(phone, t('schedule.status.scheduled'))).toBeVisible();
        await phone.expectText(t('schedule.actions.startConsultation'));
      });

      await test.step('day 8: the no-show is marked and made up, offline', async () => {
        await phone.setControl('connection', 'offline');
        await keepOpenUntil(phone, getWeekInstant(8, '08:00'));
        await markYesterdayNoShow(phone);
        await bookFromSchedule(phone);
        await suspendUntil(phone, getWeekInstant(8, '16:00'));
        await phone.tapRow(PATIENT_NAME);
        await markAttended(phone);
      });

      await test.step('day 9: the month ends while Finance is open', async () => {
        await crossMonthEnd(phone);
        await phone.setControl('connection', 'online');
        await waitForSync(phone);
        await exportPreviousMonth(phone);
      });
    });
  });
}
