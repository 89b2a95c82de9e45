import { DEMO_TIME_ZONE, type ApiSession } from '../../dev/seed/apiSession';
import { addDays, toInstant, toWallClock } from '../../src/helpers/calendar';
import type {
  Appointment,
  CalendarDate,
  ClockTime,
  Instant,
  Profile,
} from '../../src/types/records';

/** The date `dayOffset` days from today in the practice time zone. */
export function getDate(dayOffset = 0): CalendarDate {
  return addDays(toWallClock(Date.now(), DEMO_TIME_ZONE).date, dayOffset);
}

export function getInstant(time: ClockTime, dayOffset = 0): Instant {
  return toInstant({ date: getDate(dayOffset), time }, DEMO_TIME_ZONE);
}

export function createPatient(account: ApiSession, name = 'Ana Ribeiro') {
  return account.saveRecord('patients', {
    name,
    birthDate: '1990-03-15',
    sex: 'F',
    heightCm: 170,
    phone: '+55 11 90000-0001',
  });
}

/** Today from 10:00 to 11:00, priced 200. */
export function createAppointment(
  account: ApiSession,
  patientId: string,
  overrides: Partial<Appointment> = {},
) {
  return account.saveRecord('appointments', {
    patientId,
    start: getInstant('10:00'),
    durationMin: 60,
    type: 'return',
    price: 200,
    ...overrides,
  });
}

export function updateProfile(account: ApiSession, changes: Partial<Profile>) {
  const { user } = account.credentials;
  return account.saveRecord('profiles', { ...user, ...changes }, user.id);
}
