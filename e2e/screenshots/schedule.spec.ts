import type { DemoPractice } from '../../dev/seed';
import { listWeekDates } from '../../src/domain/periods';
import { countDaysBetween } from '../../src/helpers/calendar';
import { createAppointment, getDate, getInstant } from '../support/practiceRecords';
import { defineScene } from '../support/screenshots';

/** Books this week's other working days, at times that the demo practice leaves free. */
async function fillWeek({ api, patients }: DemoPractice) {
  const patientIds = Object.values(patients).map(patient => patient.id);
  const dayOffsets = listWeekDates(getDate())
    .slice(0, 5)
    .map(date => countDaysBetween(getDate(), date))
    .filter(dayOffset => dayOffset !== 0);
  const slots = dayOffsets.flatMap(dayOffset =>
    ['08:00', dayOffset % 2 === 0 ? '12:00' : '13:00'].map(time => ({ dayOffset, time })),
  );
  for (const [index, { dayOffset, time }] of slots.entries()) {
    await createAppointment(api, patientIds[index % patientIds.length] as string, {
      start: getInstant(time, dayOffset),
      status: dayOffset < 0 ? 'attended' : 'scheduled',
      price: 0,
    });
  }
}

defineScene('schedule', async ({ phone, t, demo, capture }) => {
  const bookSlot = (time: string) =>
    phone.tap(t('schedule.bookSlot', { day: t('common.today'), time }));
  await fillWeek(demo);
  await phone.page.clock.setSystemTime(getInstant('09:40'));
  await phone.launch(demo.api);
  await phone.expectText(t('finance.paymentsDue'));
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

  await createAppointment(demo.api, demo.patients.elisa.id, {
    start: getInstant('09:30'),
    durationMin: 30,
  });
  await phone.setControl('connection', 'online');
  await phone.expectText(new RegExp(t('sync.mark.failed')));
  await capture('day-lost-slot');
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

defineScene('appointment', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.expectText(t('finance.paymentsDue'));
  await phone.tap(t('tabs.create'));
  await phone.tap(t('home.create.appointment'));
  await phone.tap(t('schedule.form.save'));
  await capture('form-errors');

  await phone.restart();
  await phone.tapRow('Bruno Lima 08:30');
  await capture('attended');
  await phone.tap(t('schedule.actions.bookAgain'));
  const name = t('schedule.form.followUp', { time: '08:30' });
  await phone.page.getByRole('radiogroup', { name }).getByRole('radio').nth(1).click();
  await capture('follow-up');

  await phone.restart();
  await phone.tapRow('Bruno Lima 08:30');
  await phone.tap(t('schedule.actions.undoAttended'));
  await phone.expectText(t('schedule.unpaidPayment.title'));
  await capture('undo-attended');
  await phone.tap(t('schedule.unpaidPayment.keep'));
  await phone.tapRow('Bruno Lima 08:30');
  await phone.tap(t('schedule.actions.edit'));
  await phone.getButton(t('schedule.delete.action')).scrollIntoViewIfNeeded();
  await capture('form-edit');
});
