import {
  createAppointment,
  createPatient,
  getInstant,
  updateProfile,
} from '../support/practiceRecords';
import { defineScene } from '../support/screenshots';

defineScene('home', async ({ phone, t, demo, capture }) => {
  await phone.page.clock.setSystemTime(getInstant('09:40'));
  await phone.launch(demo.api);
  await phone.expectText(t('finance.paymentsDue'));
  await capture('filled');
  await phone.tap(t('tabs.create'));
  await capture('create');
  await phone.tap(t('common.close'));

  const { maria } = demo.patients;
  await updateProfile(demo.api, { name: maria.name });
  await createAppointment(demo.api, maria.id, { start: getInstant('09:30'), durationMin: 30 });
  await createAppointment(demo.api, maria.id, { start: getInstant('16:00', -1) });
  await phone.expectText(t('home.unmarked.title'));
  await phone.setControl('connection', 'offline');
  await capture('long-name-offline');
  await phone.getText(t('home.unmarked.title')).evaluate(title => title.scrollIntoView());
  await capture('unmarked');
});

defineScene('home-download', async ({ phone, t, demo, capture }) => {
  await phone.page.route('**/sync/changes*', () => undefined);
  await phone.launch(demo.api);
  await phone.page.getByRole('progressbar').waitFor();
  await capture('loading');
  await phone.page.route('**/sync/changes*', route => route.fulfill({ status: 503 }));
  await phone.restart();
  await phone.expectText(t('home.notDownloaded.title'));
  await capture('error');
  await phone.openTab(t('tabs.finance'));
  await phone.expectText(t('sync.incomplete'));
  await capture('finance-incomplete');
});

defineScene('home-new', async ({ phone, t, account, capture }) => {
  await phone.launch(account);
  await phone.expectText(t('home.welcome.title'));
  await capture('first-steps');
  await phone.openTab(t('tabs.finance'));
  await phone.expectText(t('finance.empty.all'));
  await capture('finance');
  const patient = await createPatient(account);
  await phone.openTab(t('tabs.home'));
  await phone.expectText(t('home.next.noneTitle'));
  await capture('no-appointments');
  await phone.openPatient(patient.name);
  await phone.openTab(t('patients.tabs.payments'));
  await phone.expectText(t('finance.empty.patient'));
  await capture('patient-payments');
});
