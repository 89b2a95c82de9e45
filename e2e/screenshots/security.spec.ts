import { buildPatient } from '../../tests/builders';
import { capturePdf, defineScene } from '../support/screenshots';
import { returnFromBackground, signIn, signInToRecreatedAccount } from '../support/security';
import { damageStoredValue } from '../support/storage';

defineScene('lock', async ({ phone, t, demo, capture }) => {
  await phone.launch(undefined, { unlockPrompt: 'cancelled' });
  await signIn(phone, demo.logins.nutritionistEmail);
  await phone.openPatient('Ana Ribeiro');
  await phone.setControl('lifecycle', 'inactive');
  await capture('cover');
  await returnFromBackground(phone, '6 minutes');
  await phone.expectText(t('lock.title'));
  await capture('locked');
  await phone.setControl('unlockPrompt', 'failed');
  await phone.tap(t('lock.unlock'));
  await capture('failed');
  await phone.tap(t('auth.signOut.action'));
  await capture('sign-out');
  await phone.setControl('screenLock', 'none');
  await phone.restart();
  await phone.fillFields({ [t('auth.password')]: 'wrong password' });
  await phone.tap(t('lock.unlock'));
  await phone.expectText(t('lock.wrongPassword', { count: 4 }));
  await capture('password');
});

defineScene('patient-deletion', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openPatient('Ana Ribeiro');
  await phone.tap(t('patients.edit'));
  await phone.tapRow(t('patients.delete'));
  await phone.expectText(t('account.irreversible'));
  await capture('form');
  await phone.tapRow(t('account.export.patient'));
  await capture('export');
  await phone.tapRow(t('account.export.pdf'));
  await capturePdf(phone, 'patient-record');
  await phone.fillFields({ [t('account.patientDeletion.typeName')]: 'Ana' });
  await phone.tap(t('account.patientDeletion.submit'));
  await capture('mismatch');
});

defineScene('error-boundary', async ({ phone, t, account, capture }) => {
  const patient = await account.saveRecord('patients', buildPatient());
  await phone.launch(account);
  await phone.openTab(t('tabs.patients'));
  await phone.expectText(patient.name);
  // React logs the error that the boundary catches, which would fail the scene.
  phone.page.removeAllListeners('console');
  await phone.setControl('storage', 'unreadable');
  await phone.tapRow(patient.name);
  await phone.expectText(t('account.fault.title'));
  await capture('retry');
});

defineScene('startup-error', async ({ phone, t, account, capture }) => {
  await phone.launch(account);
  await phone.expectText(account.credentials.user.name);
  await phone.setControl('connection', 'offline');
  await damageStoredValue(phone, account, 'queue');
  await phone.restart();
  await phone.expectText(t('errors.startupTitle'));
  await capture('retry');
  await phone.tap(t('lock.repair.action'));
  await phone.expectText(t('lock.repair.queue.title'));
  await capture('queue');
  await phone.tap(t('common.cancel'));
  await phone.setControl('storage', 'unreadable');
  await phone.tap(t('lock.repair.action'));
  await phone.expectText(t('lock.repair.store.title'));
  await capture('store');
});

defineScene('superseded-account', async ({ phone, account, capture }) => {
  await signInToRecreatedAccount(phone, account);
  await capture('offer');
});
