import type { Patient } from '../../src/types/records';
import type { ApiSession } from './apiSession';
import type { DemoPractice } from './index';

const PATIENTS = {
  ana: {
    name: 'Ana Ribeiro',
    birthDate: '1992-03-15',
    sex: 'F',
    heightCm: 170,
    goal: 'Lose weight',
    phone: '+55 11 90000-0001',
    email: 'ana@example.com',
    allergies: 'peanuts, lactose',
    notes: 'Works night shifts twice a week. Prefers meals she can prepare on Sunday.',
  },
  bruno: {
    name: 'Bruno Lima',
    birthDate: '1987-08-02',
    sex: 'M',
    heightCm: 181,
    goal: 'Gain muscle',
    phone: '+55 11 90000-0002',
  },
  clara: {
    name: 'Clara Nunes',
    birthDate: '1996-11-23',
    sex: 'F',
    heightCm: 163,
    goal: 'Vegetarian diet',
  },
  diego: {
    name: 'Diego Souza',
    birthDate: '1961-05-09',
    sex: 'M',
    heightCm: 174,
    goal: 'Control blood sugar',
  },
  elisa: {
    name: 'Elisa Prado',
    birthDate: '1979-01-30',
    sex: 'F',
    heightCm: 166,
    goal: 'Lower cholesterol',
  },
  felipe: {
    name: 'Felipe Melo',
    birthDate: '2001-06-18',
    sex: 'M',
    heightCm: 178,
    goal: 'Marathon training',
  },
  maria: {
    name: 'Maria Ângela de Albuquerque Cavalcanti Figueiredo dos Santos',
    birthDate: '1955-09-12',
    sex: 'F',
    heightCm: 158,
    goal: 'Keep strength and appetite after surgery',
  },
  rui: {
    name: 'Rui Teixeira',
    birthDate: '1984-12-04',
    sex: 'M',
    heightCm: 176,
    goal: 'Lose weight',
    archived: true,
  },
} satisfies Record<string, Partial<Patient>>;

export type DemoPatients = Record<keyof typeof PATIENTS, Patient>;

export async function seedPatients(api: ApiSession): Promise<DemoPatients> {
  const entries = Object.entries(PATIENTS).map(async ([key, fields]) => [
    key,
    await api.saveRecord('patients', fields),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function seedAssessments({ api, patients, getDate }: DemoPractice): Promise<void> {
  const { ana, bruno, diego, elisa, maria } = patients;
  // Patient, day offset, weight, body fat, waist, hip.
  const rows = [
    [ana, -132, 77.4, 32.2, 86, 106],
    [ana, -104, 76.1, 31.5, 84, 105],
    [ana, -62, 75.2, 30.9, 83, 104],
    [ana, -35, 73.1, 29.3, 81, 102],
    [ana, -7, 72, 28.4, 79, 101],
    [bruno, 0, 78.5, 17.1, 84, 97],
    [diego, -70, 94.2, 31.8, 106, 107],
    [diego, -28, 91.6, 30.4, 103, 106],
    [elisa, -45, 71.3, 33.6, 85, 104],
    [elisa, -5, 70.9, 33.4, 85, 103],
    [maria, -20, 52.4, 27.5, 74, 92],
  ] as const;
  for (const [{ id, heightCm }, dayOffset, weightKg, bodyFatPct, waistCm, hipCm] of rows) {
    const measures = { heightCm, weightKg, bodyFatPct, waistCm, hipCm };
    await api.saveRecord('assessments', { patientId: id, date: getDate(dayOffset), ...measures });
  }
}
