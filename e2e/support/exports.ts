import type { Phone } from './phone';

/**
 * Opens each tab of the alphabetically first patient, which loads their records into memory, and
 * then stalls storage. A practice export therefore stops after that patient. Ends on Settings.
 */
export async function startStalledExport(phone: Phone, firstPatientName: string) {
  const { t } = phone;
  await phone.openPatient(firstPatientName);
  for (const tab of ['history', 'adherence', 'payments'] as const) {
    await phone.openTab(t(`patients.tabs.${tab}`));
  }
  await phone.tap(t('common.back'));
  await phone.openTab(t('tabs.home'));
  await phone.tap(t('settings.title'));
  await phone.tapRow(t('account.export.practice'));
  await phone.setControl('storage', 'stalled');
  await phone.tapRow(t('account.export.html'));
  await phone.getButton(t('account.export.cancel')).scrollIntoViewIfNeeded();
}
