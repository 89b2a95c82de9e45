import { toActiveEnergyDays, type EnergySeries } from '../../dev/seed/activeEnergy';
import { DEMO_TIME_ZONE, signUpThroughApi, type ApiSession } from '../../dev/seed/apiSession';
import { toWallClock } from '../../src/helpers/calendar';
import { createInvite, putActivityDay } from '../../src/services/companion.service';
import type { Patient } from '../../src/types/records';
import { createEmail, getApiUrl, PASSWORD } from './fixtures';
import type { Phone } from './phone';

export async function linkPatientAccount(api: ApiSession, patient: Patient): Promise<ApiSession> {
  const { code } = await createInvite(api, patient.id);
  return signUpThroughApi(getApiUrl(), {
    role: 'patient',
    name: patient.name,
    email: createEmail(),
    password: PASSWORD,
    inviteCode: code,
  });
}

export async function shareActivity(patientAccount: ApiSession, series: EnergySeries) {
  const syncedAt = new Date().toISOString();
  for (const day of toActiveEnergyDays(series, toWallClock(syncedAt, DEMO_TIME_ZONE).date)) {
    await putActivityDay(patientAccount, { ...day, source: 'HealthKit', syncedAt });
  }
}

export async function signUpAsPatient(phone: Phone, inviteCode: string) {
  const { t } = phone;
  await phone.tap(t('auth.createAccount'));
  await phone.chooseRadio(t('invites.role.patient'));
  await phone.fillFields({
    [t('auth.name')]: 'Ana Ribeiro',
    [t('auth.email')]: createEmail(),
    [t('auth.password')]: PASSWORD,
    [t('invites.code.label')]: inviteCode,
  });
  await phone.tap(t('auth.createAccount'));
}

export async function startSharing(phone: Phone) {
  await phone.openTab(phone.t('companion.tabs.sharing'));
  await phone.tap(phone.t('companion.sharing.start'));
}
