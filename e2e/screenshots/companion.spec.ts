import { signUpThroughApi } from '../../dev/seed/apiSession';
import { MILLISECONDS_PER_DAY } from '../../src/helpers/calendar';
import { buildPatient } from '../../tests/builders';
import { linkPatientAccount, signUpAsPatient, startSharing } from '../support/companion';
import { createEmail, getApiUrl, PASSWORD } from '../support/fixtures';
import { signIn } from '../support/security';
import { defineScene } from '../support/screenshots';

defineScene('companion', async ({ phone, t, demo, capture }) => {
  await phone.launch();
  await signIn(phone, demo.logins.patientEmail);
  await phone.expectText(t('companion.plan.title'));
  await capture('today-first');
  await phone.tap(t('companion.today.setUpSharing'));
  await capture('sharing-start');
  await phone.tap(t('companion.sharing.start'));
  await phone.expectText(t('companion.sharing.titles.on'));
  await capture('sharing-on');
  await phone.tap(t('companion.sharing.stop.action'));
  await capture('sharing-stop');
  await phone.tap(t('common.cancel'));

  await phone.openTab(t('companion.tabs.today'));
  await capture('today');
  await phone.getText('Broccoli, steamed').scrollIntoViewIfNeeded();
  await capture('today-meals');
  await phone.tap(/Marina Costa/);
  await capture('appointments');
  await phone.tap(t('common.back'));
  await phone.openTab(t('companion.tabs.account'));
  await capture('account');
  await phone.tapRow(t('companion.leave.action'));
  await capture('leave');
  await phone.tap(t('companion.leave.confirm'));
  await phone.expectText(t('companion.leave.done'));
  await phone.openTab(t('companion.tabs.today'));
  await capture('unlinked');
  await phone.tap(t('invites.redeem.open'));
  await phone.fillFields({ [t('invites.code.label')]: 'K7M4QX' });
  await phone.tap(t('invites.redeem.submit'));
  await phone.expectText(t('invites.code.invalid'));
  await capture('redeem');
});

defineScene('companion-states', async ({ phone, t, account, capture }) => {
  const patient = await account.saveRecord('patients', buildPatient());
  await phone.launch(await linkPatientAccount(account, patient), {
    connection: 'offline',
    watchData: 'none',
  });
  await phone.expectText(t('companion.notDownloaded'));
  await capture('not-downloaded');
  await phone.page.route(
    '**/companion/snapshot',
    async route => {
      await capture('loading');
      await route.continue();
    },
    { times: 1 },
  );
  await phone.setControl('connection', 'online');
  await phone.expectText(t('companion.plan.emptyTitle'));
  await capture('no-plan');

  await startSharing(phone);
  await phone.expectText(t('companion.sharing.titles.noWatchData'));
  await capture('no-watch-data');
  await phone.setControl('watchData', 'unreadable');
  await phone.tap(t('companion.sharing.syncNow'));
  await phone.expectText(t('companion.sharing.titles.failed'));
  await capture('read-error');
  await phone.setControl('connection', 'offline');
  await phone.setControl('watchData', 'threeDays');
  await phone.tap(t('companion.sharing.syncNow'));
  await phone.expectText(t('companion.sharing.queued', { count: 3 }));
  await capture('queued');
  await phone.setControl('connection', 'online');
  for (const permission of ['denied', 'deniedOrEmpty', 'unavailable']) {
    await phone.setControl('healthPermission', permission);
    await phone.setControl('lifecycle', 'active');
    await capture(permission);
  }
});

defineScene('companion-long-names', async ({ phone, t, capture }) => {
  const nutritionist = await signUpThroughApi(getApiUrl(), {
    name: 'Maria Eduarda de Vasconcelos Albuquerque Monteiro dos Santos',
    email: createEmail(),
    password: PASSWORD,
  });
  const name = 'Maria Ângela de Albuquerque Cavalcanti Figueiredo dos Santos';
  const patient = await nutritionist.saveRecord('patients', buildPatient({ name }));
  for (const [index, type] of (['first', 'online', 'return'] as const).entries()) {
    const start = new Date(Date.now() + (1 + 7 * index) * MILLISECONDS_PER_DAY).toISOString();
    const fields = { patientId: patient.id, start, type, durationMin: 45, price: 0 };
    await nutritionist.saveRecord('appointments', fields);
  }
  await phone.launch(await linkPatientAccount(nutritionist, patient));
  await phone.expectText(t('companion.plan.emptyTitle'));
  await phone.setControl('connection', 'offline');
  await capture('today-offline');
  await phone.tap(/Maria Eduarda/);
  await phone.page.route('**/companion/snapshot', route => route.fulfill({ status: 503 }));
  await phone.setControl('connection', 'online');
  await phone.expectText(t('sync.problem.server'));
  await capture('appointments-error');
  await phone.tap(t('common.back'));
  await phone.openTab(t('companion.tabs.account'));
  await capture('account');
});

defineScene('companion-sign-up', async ({ phone, t, capture }) => {
  await phone.launch();
  await signUpAsPatient(phone, 'K7M4QX');
  await phone.expectText(t('invites.code.invalid'));
  await capture('invalid-code');
});
