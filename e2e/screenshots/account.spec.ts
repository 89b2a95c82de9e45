import { startStalledExport } from '../support/exports';
import { capturePdf, defineScene } from '../support/screenshots';
import { signIn } from '../support/security';

defineScene('account', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.tap(t('settings.title'));
  await phone.tapRow(t('account.password.title'));
  await phone.fillFields({
    [t('account.password.current')]: 'wrong password',
    [t('account.password.new')]: 'a brand new password',
  });
  await phone.tap(t('account.password.submit'));
  await phone.expectText(t('account.wrongPassword'));
  await capture('password');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.discard'));

  await phone.tapRow(t('account.deletion.title'));
  await phone.expectText(t('account.irreversible'));
  await capture('deletion');
  await phone.setControl('storage', 'stalled');
  await phone.tapRow(t('account.export.practice'));
  await phone.tapRow(t('account.export.html'));
  await phone.expectText(new RegExp(`^${t('account.export.preparing')}`));
  await phone.setControl('connection', 'offline');
  await capture('exporting-offline');
  await phone.setControl('storage', 'working');
  await capturePdf(phone, 'practice');
  await phone.fillFields({ [t('account.deletion.typePassword')]: 'wrong password' });
  await phone.tap(t('account.deletion.submit'));
  await capture('deletion-confirmation');
});

defineScene('account-patient', async ({ phone, t, demo, capture }) => {
  await phone.launch();
  await signIn(phone, demo.logins.patientEmail);
  await phone.page.getByRole('tab').last().click();
  await phone.tapRow(t('account.deletion.title'));
  await phone.expectText(t('account.irreversible'));
  await capture('deletion');
});

defineScene('account-export', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await startStalledExport(phone, demo.patients.ana.name);
  await capture('progress');
  await phone.tap(t('account.export.cancel'));
  await phone.setControl('storage', 'unreadable');
  await phone.expectText(t('account.export.cancelled'));
  await phone.tapRow(t('account.export.practice'));
  await capture('formats');
  await phone.tapRow(t('account.export.json'));
  await phone.expectText(t('errors.device'));
  await capture('error');
});
