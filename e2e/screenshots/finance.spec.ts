import { capturePdf, defineScene } from '../support/screenshots';

defineScene('finance', async ({ phone, t, demo, capture }) => {
  const patientId = demo.patients.maria.id;
  await demo.api.saveRecord('payments', { patientId, amount: 1250.5, dueDate: demo.getDate(-45) });
  await phone.launch(demo.api);
  await phone.openTab(t('tabs.finance'));
  await phone.expectText('Bruno Lima');
  await capture('month');
  await phone.openTab(t('finance.filter.overdue'));
  await capture('overdue');
  await phone.openTab(t('finance.filter.all'));
  await phone.tapRow('Bruno Lima');
  await phone.expectText(t('finance.pix.title'));
  await capture('pending');

  await phone.setControl('connection', 'offline');
  await phone.tap(t('finance.markPaid.action', { method: t('finance.method.pix') }));
  await phone.expectText(t('finance.markPaid.done'));
  await capture('paid-offline');
  await phone.setControl('connection', 'online');
  await phone.tap(t('finance.receipt.share'));
  await capturePdf(phone, 'receipt');
  await phone.tap(t('finance.form.editTitle'));
  await phone.fillFields({ [t('finance.fields.amount')]: '0' });
  await phone.tap(t('finance.form.save'));
  await capture('form-errors');

  await phone.restart();
  await phone.openPatient('Diego Souza');
  await phone.openTab(t('patients.tabs.payments'));
  await phone.expectText(t('finance.received'));
  await capture('patient');
});
