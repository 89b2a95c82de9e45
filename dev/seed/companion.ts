import { createInvite, putActivityDay } from '../../src/services/companion.service';
import type { Patient } from '../../src/types/records';
import { toActiveEnergyDays, TYPICAL_FORTNIGHT, type EnergySeries } from './activeEnergy';
import { signUpThroughApi, type ApiSession } from './apiSession';
import type { DemoPractice } from './index';

/** Against a target of 450: below on 4 of the last 7 completed days. */
// prettier-ignore
const ELISA_FORTNIGHT: EnergySeries =
  [455, 470, null, 438, 402, 466, 265, 452, 190, 236, 498, 461, 174, 120];

async function linkAccount(practice: DemoPractice, patient: Patient, email: string) {
  const { code } = await createInvite(practice.api, patient.id);
  return signUpThroughApi(practice.apiUrl, {
    role: 'patient',
    name: patient.name,
    email,
    password: practice.logins.password,
    inviteCode: code,
  });
}

async function shareSeries({ getDate }: DemoPractice, account: ApiSession, series: EnergySeries) {
  const syncedAt = new Date().toISOString();
  for (const day of toActiveEnergyDays(series, getDate(0))) {
    await putActivityDay(account, { ...day, source: 'HealthKit', syncedAt });
  }
}

export async function seedCompanion(practice: DemoPractice): Promise<void> {
  const { api, logins, patients } = practice;
  const ana = await linkAccount(practice, patients.ana, logins.patientEmail);
  await shareSeries(practice, ana, TYPICAL_FORTNIGHT);
  const elisa = await linkAccount(practice, patients.elisa, `elisa.${logins.patientEmail}`);
  await shareSeries(practice, elisa, ELISA_FORTNIGHT);
  await createInvite(api, patients.bruno.id);
}
