import type { Phone } from '../support/phone';
import { capturePdf, defineScene } from '../support/screenshots';

async function scrollToText(phone: Phone, text: string) {
  await phone
    .getText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

defineScene('overview', async ({ phone, t, demo, capture }) => {
  const { ana, maria, rui } = demo.patients;
  await phone.launch(demo.api);
  await phone.openPatient(ana.name);
  await phone.expectText(t('overview.details'));
  await capture('filled');
  await scrollToText(phone, t('overview.details'));
  await capture('details');
  await phone.openTab(t('patients.tabs.history'));
  await phone.expectText(t('assessments.assessment'));
  await capture('history');
  await phone.tap(t('common.back'));

  await phone.tapRow(maria.name);
  await phone.expectText(t('overview.plan.create'));
  await capture('long-name');
  await phone.setControl('connection', 'offline');
  await scrollToText(phone, t('overview.sexAndHeight'));
  await capture('long-goal-offline');
  await phone.setControl('connection', 'online');
  await phone.tap(t('common.back'));

  await phone.openTab(t('patients.filter.archived'));
  await phone.setControl('storage', 'stalled');
  await phone.tapRow(rui.name);
  await capture('loading');
  await phone.setControl('storage', 'working');
  await phone.expectText(t('overview.firstAssessment.title'));
  await capture('archived-empty');
  await phone.openTab(t('patients.tabs.history'));
  await phone.expectText(t('history.empty.title'));
  await capture('history-empty');
  await phone.openTab(t('patients.tabs.evolution'));
  await phone.expectText(t('evolution.empty.title'));
  await capture('evolution-empty');
});

defineScene('assessment', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openPatient(demo.patients.ana.name);
  await phone.tap(t('overview.actions.assess'));
  await phone.expectText(t('assessments.form.needsWeight'));
  await capture('new');
  await phone.fillFields({
    [t('assessments.fields.hipCm')]: '1010',
    [t('assessments.fields.waistCm')]: '90',
    [t('assessments.fields.weightKg')]: '71,4',
  });
  await capture('error');
  await phone.fillFields({ [t('assessments.fields.hipCm')]: '101' });
  await capture('indices');

  await phone.tapRow(t('assessments.skinfolds.protocol'));
  await capture('protocols');
  await phone.tapRow(t('assessments.skinfolds.protocols.jacksonPollock3'));
  await phone.fillFields({
    [t('assessments.skinfolds.sites.tricepsMm')]: '22',
    [t('assessments.skinfolds.sites.suprailiacMm')]: '19,5',
    [t('assessments.skinfolds.sites.thighMm')]: '30',
    [t('assessments.fields.notes')]: 'Measured fasting, after a night shift.',
  });
  await scrollToText(phone, t('assessments.fields.skinfolds'));
  await capture('skinfolds');

  await phone.setControl('connection', 'offline');
  await phone.tap(t('assessments.form.save'));
  await phone.openTab(t('patients.tabs.history'));
  await phone.expectText(t('sync.mark.waiting'));
  await capture('history-offline');
  await phone.page.getByRole('button', { name: t('sync.mark.waiting') }).click();
  await phone.tap(t('assessments.delete'));
  await capture('delete');
});

defineScene('skinfolds', async ({ phone, t, demo, capture }) => {
  const { maria } = demo.patients;
  const { name, birthDate, heightCm } = maria;
  await demo.api.saveRecord('patients', { name, birthDate, heightCm, sex: 'other' }, maria.id);
  await phone.launch(demo.api);
  await phone.openPatient(maria.name);
  await phone.tap(t('overview.actions.assess'));
  await phone.tapRow(t('assessments.skinfolds.protocol'));
  await phone.tapRow(t('assessments.skinfolds.protocols.durninWomersley'));
  await phone.chooseRadio(t('patients.sex.F'));
  await scrollToText(phone, t('assessments.coefficients.label'));
  await capture('outside-ages');
});

defineScene('evolution', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openPatient(demo.patients.ana.name);
  await phone.openTab(t('patients.tabs.evolution'));
  await phone.expectText(t('evolution.otherMeasures'));
  await capture('charts');
  await phone.tap(/, 73[.,]1\skg$/);
  await capture('value');
  await scrollToText(phone, t('evolution.otherMeasures'));
  await capture('other-measures');
  await phone.tap(t('evolution.report.share'));
  await capturePdf(phone, 'progress-report');
});

defineScene('evolution-years', async ({ phone, t, demo, capture }) => {
  const { id: patientId, name, heightCm } = demo.patients.maria;
  for (let visit = 1; visit <= 24; visit += 1) {
    const date = demo.getDate(-20 - visit * 35);
    const weightKg = 52 + visit * 0.4 + (visit % 3) * 0.5;
    const measures = { heightCm, weightKg, leanMassKg: 38, calfCm: 31 + (visit % 2) };
    await demo.api.saveRecord('assessments', { patientId, date, ...measures });
  }
  await phone.launch(demo.api);
  await phone.openPatient(name);
  await phone.openTab(t('patients.tabs.evolution'));
  await phone.expectText(t('evolution.needsTwoValues'));
  await capture('charts');
  await phone.setControl('connection', 'offline');
  await scrollToText(phone, t('assessments.fields.bodyFatPct'));
  await capture('single-values');
  await phone.tap(t('evolution.report.share'));
  await capturePdf(phone, 'progress-report-long');
});

async function openEnergyNeeds(phone: Phone, patientName: string) {
  await phone.openPatient(patientName);
  await phone.tapRow(phone.t('overview.plan.create'));
  await phone.tap(phone.t('plans.details.energyNeeds'));
}

defineScene('energy', async ({ phone, t, demo, capture }) => {
  const { bruno, clara } = demo.patients;
  const child = await demo.api.saveRecord('patients', {
    name: 'Alex Moura',
    birthDate: demo.getDate(-3500),
    sex: 'other',
    heightCm: 130,
  });
  const measures = { date: demo.getDate(-1), weightKg: 30, heightCm: 130 };
  await demo.api.saveRecord('assessments', { patientId: child.id, ...measures });

  await phone.launch(demo.api);
  await openEnergyNeeds(phone, bruno.name);
  await phone.chooseRadio(t('energyNeeds.goals.gain'));
  await capture('goal');
  await scrollToText(phone, t('energyNeeds.restingEnergy'));
  await capture('equations');

  await phone.restart();
  await openEnergyNeeds(phone, child.name);
  await phone.expectText(t('energyNeeds.unavailable.needsSex'));
  await capture('coefficients');
  await phone.chooseRadio(t('patients.sex.F'));
  await capture('child');

  await phone.restart();
  await openEnergyNeeds(phone, clara.name);
  await phone.expectText(t('energyNeeds.empty.message'));
  await capture('empty');
});
