import { buildPlan } from '../../tests/builders';
import { linkPatientAccount, shareActivity } from '../support/companion';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/screenshots';

async function openPatientTab(phone: Phone, name: string, tab: 'adherence' | 'history') {
  await phone.openPatient(name);
  await phone.openTab(phone.t(`patients.tabs.${tab}`));
}

defineScene('adherence', async ({ phone, t, demo, capture }) => {
  const { api, patients } = demo;
  await shareActivity(await linkPatientAccount(api, patients.diego), [310, 280, null, 405, 220]);
  await api.saveRecord('plans', buildPlan({ patientId: patients.clara.id }));
  await linkPatientAccount(api, patients.clara);
  await phone.launch(api);
  await phone.getText(t('adherence.alerts.caption', { belowDayCount: 4, dayCount: 7 })).hover();
  await capture('home');

  await openPatientTab(phone, 'Ana Ribeiro', 'adherence');
  await phone.expectText('67%');
  await capture('filled');
  await phone.page
    .getByRole('img', { name: t('adherence.chart') })
    .click({ position: { x: 80, y: 40 } });
  await capture('selected-day');
  await phone.setControl('connection', 'offline');
  await capture('offline');
  await phone.setControl('connection', 'online');
  await phone.openTab(t('patients.tabs.history'));
  await phone
    .getText(t('adherence.outcome.changesTitle', { version: 1 }))
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture('outcome');

  for (const [name, state] of [
    ['Diego Souza', 'no-target'],
    ['Clara Nunes', 'awaiting-sync'],
    ['Felipe Melo', 'unlinked'],
  ] as const) {
    await phone.tap(t('common.back'));
    await openPatientTab(phone, name, 'adherence');
    await capture(state);
  }
  await phone.tap(t('common.back'));
  await phone.setControl('storage', 'stalled');
  await openPatientTab(phone, 'Maria Ângela', 'adherence');
  await capture('loading');
});

defineScene('adherence-alerts', async ({ phone, t, demo, capture }) => {
  const { api, patients, getDate } = demo;
  for (const patient of [patients.clara, patients.felipe, patients.maria]) {
    await api.saveRecord('plans', buildPlan({ patientId: patient.id, startDate: getDate(-30) }));
    await shareActivity(await linkPatientAccount(api, patient), [300, 560, 280, null, 410, 100]);
  }
  await phone.launch(api);
  await phone.getText(t('adherence.alerts.seeAll', { total: 4 })).click();
  await capture('sheet');
});

defineScene('invites', async ({ phone, t, demo, capture }) => {
  const showCard = () =>
    phone.getText(t('invites.title')).evaluate(element => element.scrollIntoView());
  await phone.launch(demo.api);
  await phone.openPatient('Ana Ribeiro');
  await showCard();
  await capture('linked');
  await phone.tap(t('invites.unlink.action'));
  await capture('unlink');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('common.back'));

  await phone.openPatient('Bruno Lima');
  await showCard();
  await capture('open');
  await phone.setControl('connection', 'offline');
  await phone.page.clock.setFixedTime(Date.parse(demo.getDate(5)));
  await phone.setControl('lifecycle', 'active');
  await phone.expectText(t('invites.status.expired'));
  await capture('expired-offline');
});
