import { defineScene } from '../support/screenshots';

defineScene('patients', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openTab(t('tabs.patients'));
  await phone.expectText('Ana Ribeiro');
  await capture('list');
  await phone.fillFields({ [t('common.searchByName')]: 'zz' });
  await capture('no-match');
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
  await phone.tap(t('common.add'));
  await phone.fillFields({ [t('patients.fields.heightCm')]: '1,70' });
  await phone.tap(t('patients.form.save'));
  await capture('form-errors');
  await phone.tapRow(t('patients.fields.birthDate'));
  await capture('date-picker');
});
