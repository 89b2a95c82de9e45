import { defineScene } from '../support/screenshots';

defineScene('patients', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openTab(t('tabs.patients'));
  await phone.expectText('Ana Ribeiro');
  await capture('list');
  await phone.fillFields({ [t('common.searchByName')]: 'zz' });
  await capture('no-match');
  await phone.fillFields({ [t('common.searchByName')]: 'rui' });
  await capture('archived-match');
  await phone.tap(t('common.clearSearch'));

  await phone.setControl('connection', 'offline');
  await phone.tapRow('Ana Ribeiro');
  await phone.tap(t('patients.edit'));
  await phone.fillFields({ [t('patients.fields.goal')]: 'Keep weight' });
  await capture('form-edit');
  await phone.tap(t('common.back'));
  await capture('form-discard');
  await phone.tap(t('common.keepEditing'));
  await phone.getButton(t('patients.delete')).scrollIntoViewIfNeeded();
  await capture('form-actions');
  await phone.tap(t('patients.form.save'));
  await phone.expectText(t('patients.form.saved'));
  await phone.tap(t('common.back'));
  await capture('list-offline');
});

defineScene('patients-new', async ({ phone, t, account, capture }) => {
  await phone.launch(account);
  await phone.openTab(t('tabs.patients'));
  await phone.expectText(t('patients.empty.title'));
  await capture('empty');
  await phone.openTab(t('patients.filter.archived'));
  await capture('empty-archive');
  await phone.openTab(t('patients.filter.active'));
  await phone.tap(t('common.add'));
  await phone.fillFields({ [t('patients.fields.heightCm')]: '1,70' });
  await phone.tap(t('patients.form.save'));
  await capture('form-errors');
  await phone.tapRow(t('patients.fields.birthDate'));
  await capture('date-picker');
});

defineScene('patients-loading', async ({ phone, t, account, capture }) => {
  // The first download never answers.
  await phone.page.route('**/sync/changes*', () => undefined);
  await phone.launch(account);
  await phone.openTab(t('tabs.patients'));
  await capture('list');
});

defineScene('patients-picker', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.tap(t('tabs.create'));
  await phone.tap(t('home.create.assessment'));
  await phone.expectText(t('patients.choose'));
  await capture('list');
  await phone.fillFields({ [t('common.searchByName')]: 'Rui' });
  await phone.expectText(t('common.noResults'));
  await capture('archived-match');
});

defineScene('patients-long-name', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openPatient(demo.patients.maria.name);
  await phone.tap(t('patients.edit'));
  await phone.fillFields({ [t('patients.fields.phone')]: '+55 21 90000-0002' });
  await phone.setControl('storage', 'full');
  await phone.tap(t('patients.form.save'));
  await phone.expectText(t('errors.device'));
  await capture('save-error');
  await phone.tapRow(t('patients.delete'));
  await phone.fillFields({ [t('account.patientDeletion.typeName')]: 'Maria' });
  await phone.tap(t('account.patientDeletion.submit'));
  await phone
    .getText(t('account.patientDeletion.mismatch', { name: demo.patients.maria.name }))
    .scrollIntoViewIfNeeded();
  await capture('deletion');
});
