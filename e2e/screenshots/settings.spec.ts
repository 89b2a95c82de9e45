import { editGoalOnTwoPhones } from '../support/conflicts';
import { defineScene } from '../support/screenshots';

defineScene('settings', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.tap(t('settings.title'));
  await phone.expectText('CRN-3 12345');
  await capture('main');
  await phone.tapRow(t('settings.consultations'));
  await capture('consultations');
  await phone.tap(t('common.back'));
  await phone.tapRow(t('settings.language'));
  await capture('language');
  await phone.tap(t('common.close'));
  await phone.tapRow(t('settings.region'));
  await capture('region');
  await phone.tapRow(`${t('settings.fields.currency')}, `);
  await capture('currency');
  await phone.tapRow('Euro');
  await phone.tapRow(`${t('settings.fields.timeZone')}, `);
  await capture('time-zone');
  await phone.restart();
  await phone.tap(t('settings.title'));
  await phone.tapRow(t('settings.pix'));
  await phone.fillFields({ [t('settings.fields.pixKey')]: '123.456.789-00' });
  await phone.tap(t('common.save'));
  await capture('pix-refused');

  await phone.restart();
  await phone.tap(t('settings.title'));
  await phone.setControl('connection', 'offline');
  await phone.tapRow('Marina Costa');
  await phone.fillFields({ [t('settings.fields.name')]: demo.patients.maria.name });
  await capture('profile');
  await phone.tap(t('common.save'));
  await phone.expectText(t('settings.unsentCount', { count: 1 }));
  await capture('long-name-offline');
});

defineScene('sync', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await editGoalOnTwoPhones(phone, demo.api, demo.patients.ana);
  await phone.restart();
  await phone.tap(t('settings.title'));
  await phone.tapRow(t('sync.title'));
  await capture('waiting');
  await phone.setControl('connection', 'online');
  await phone.expectText('Sleep better');
  await capture('conflict');
  await phone.tap(t('sync.keepChosen'));
  await phone.expectText(t('sync.allSyncedMessage'));
  await capture('empty');

  await phone.page.route('**/patients/*', route =>
    route.fulfill({ status: 422, json: { code: 'invalid', fields: { birthDate: '' } } }),
  );
  await phone.restart();
  await editGoalOnTwoPhones(phone, demo.api, demo.patients.bruno);
  await phone.setControl('connection', 'online');
  await phone.getButton(t('sync.needsAttention', { count: 1 })).waitFor();
  await capture('banner');
  await phone.tap(t('sync.needsAttention', { count: 1 }));
  await capture('refused');
});
