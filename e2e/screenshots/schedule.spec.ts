import { DEMO_TIME_ZONE } from '../../dev/seed/apiSession';
import { toInstant } from '../../src/helpers/calendar';
import { defineScene } from '../support/screenshots';

defineScene('schedule', async ({ phone, t, demo, capture }) => {
  const getInstant = (time: string) => toInstant({ date: demo.getDate(0), time }, DEMO_TIME_ZONE);
  const bookSlot = (time: string) =>
    phone.tap(t('schedule.bookSlot', { day: t('common.today'), time }));
  await phone.page.clock.setSystemTime(getInstant('09:40'));
  await phone.launch(demo.api);
  await phone.expectText(t('finance.paymentsDue'));
  await capture('home');
  await phone.tap(t('tabs.create'));
  await capture('create');
  await phone.tap(t('common.close'));

  await phone.openTab(t('tabs.schedule'));
  await capture('day');
  await phone.tapRow('Ana Ribeiro');
  await capture('sheet');
  await phone.tap(t('schedule.actions.cancel'));
  await phone.expectText(t('schedule.statusChanged.cancelled'));
  await phone.openTab(t('schedule.view.week'));
  await capture('week');
  await phone.openTab(t('schedule.view.day'));

  await phone.setControl('connection', 'offline');
  await bookSlot('09:30');
  await phone.tapRow(`${t('patients.patient')}, `);
  await phone.tapRow('Maria');
  // The long name moves the fields below it once the picker has closed.
  await phone.getButton(`${t('patients.patient')}, ${demo.patients.maria.name}`).waitFor();
  await phone.pickDateOrTime(t('schedule.fields.start'), '09:00');
  await phone.expectText(t('schedule.slotTaken'));
  await capture('form-conflict');
  await phone.tap(t('schedule.form.useFreeTime', { time: '09:30' }));
  await phone.tap(t('schedule.form.save'));
  await phone.expectText(t('sync.offline'));
  await capture('day-offline');

  await demo.api.saveRecord('appointments', {
    patientId: demo.patients.elisa.id,
    start: getInstant('09:30'),
    durationMin: 30,
    type: 'return',
    price: 200,
  });
  await phone.setControl('connection', 'online');
  await phone.expectText(new RegExp(t('sync.mark.failed')));
  await phone.tapRow('Maria');
  await capture('lost-slot');
  await phone.tap(t('common.close'));
  await phone.pickDateOrTime(t('schedule.goToDate'), demo.getDate(400));
  await capture('empty');
});

defineScene('schedule-loading', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.expectText(t('finance.paymentsDue'));
  await phone.restart();
  await phone.expectText(t('finance.paymentsDue'));
  await phone.openTab(t('tabs.schedule'));
  await phone.setControl('storage', 'stalled');
  await phone.pickDateOrTime(t('schedule.goToDate'), demo.getDate(-50));
  await capture('grid');
  await phone.openTab(t('tabs.finance'));
  await capture('finance');
});

defineScene('home-new', async ({ phone, t, account, capture }) => {
  await phone.launch(account);
  await phone.expectText(t('home.welcome.title'));
  await capture('first-steps');
  await phone.openTab(t('tabs.finance'));
  await phone.expectText(t('finance.empty.all'));
  await capture('finance');
  const patient = {
    name: 'Ana Ribeiro',
    birthDate: '1990-03-15',
    sex: 'F',
    heightCm: 170,
  } as const;
  await account.saveRecord('patients', patient);
  await phone.openTab(t('tabs.home'));
  await phone.expectText(t('home.next.noneTitle'));
  await capture('no-appointments');
  await phone.openPatient(patient.name);
  await phone.openTab(t('patients.tabs.payments'));
  await phone.expectText(t('finance.empty.patient'));
  await capture('patient-payments');
});
