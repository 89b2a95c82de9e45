/** A demo practice, created through the public API with dates relative to today. */
import { addDays, toWallClock } from '../../src/helpers/calendar';
import type { CalendarDate } from '../../src/types/records';
import { DEMO_TIME_ZONE, signUpThroughApi, type ApiSession } from './apiSession';
import { seedCompanion } from './companion';
import { seedConsultations } from './consultations';
import type { Logins } from './logins';
import { seedAssessments, seedPatients, type DemoPatients } from './patients';
import { seedPlans } from './plans';
import { seedSchedule } from './schedule';
import { seedTemplates } from './templates';

export interface DemoPractice {
  apiUrl: string;
  logins: Logins;
  api: ApiSession;
  patients: DemoPatients;
  /** The date `dayOffset` days from today in the practice time zone. */
  getDate(dayOffset: number): CalendarDate;
}

export async function seedDemoPractice(apiUrl: string, logins: Logins): Promise<DemoPractice> {
  const api = await signUpThroughApi(apiUrl, {
    email: logins.nutritionistEmail,
    password: logins.password,
  });
  const { user } = api.credentials;
  const settings = {
    registerNumber: 'CRN-3 12345',
    defaultPrice: 200,
    pixKey: 'marina@example.com',
    pixCity: 'São Paulo',
  };
  await api.saveRecord('profiles', { ...user, ...settings }, user.id);

  const today = toWallClock(Date.now(), DEMO_TIME_ZONE).date;
  const getDate = (dayOffset: number) => addDays(today, dayOffset);
  const practice = { apiUrl, logins, api, getDate, patients: await seedPatients(api) };
  for (const seed of [
    seedAssessments,
    seedPlans,
    seedTemplates,
    seedSchedule,
    seedCompanion,
    seedConsultations,
  ]) {
    await seed(practice);
  }
  return practice;
}
