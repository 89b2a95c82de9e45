import { createPatient, getDate } from '../support/practiceRecords';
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

defineScene('payment', async ({ phone, t, account, capture }) => {
  const patient = await createPatient(
    account,
    'Maria Ângela de Albuquerque Cavalcanti Figueiredo dos Santos',
  );
  const fields = { patientId: patient.id, amount: 12500.5 };
  await account.saveRecord('payments', {
    ...fields,
    dueDate: getDate(),
    paidDate: getDate(),
    method: 'transfer',
  });
  const overdue = await account.saveRecord('payments', { ...fields, dueDate: getDate(-1) });
  await phone.launch(account);
  await phone.expectText(t('finance.paymentsDue'));
  await phone.setControl('connection', 'offline');
  await phone.openTab(t('tabs.finance'));
  await phone.expectText(t('finance.received'));
  await capture('month-offline');
  await phone.openTab(t('finance.filter.pending'));
  await capture('filter-empty');
  await phone.setControl('connection', 'online');
  await phone.tap(t('finance.form.newTitle'));
  await capture('form-new');
  await phone.tap(t('common.back'));

  await phone.openTab(t('finance.filter.overdue'));
  await phone.tapRow('Maria');
  await phone.expectText(t('finance.pix.setUp'));
  await capture('overdue-without-pix');
  await account.sendRequest({ method: 'DELETE', url: `/payments/${overdue.id}` });
  await phone.expectText(t('common.missingTitle'));
  await capture('deleted');
});
