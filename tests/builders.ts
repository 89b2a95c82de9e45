/** Records for Jest tests. */
import { randomUUID } from 'node:crypto';
import type {
  Account,
  Appointment,
  Assessment,
  Food,
  Meal,
  MealItem,
  Patient,
  Payment,
  Plan,
} from '../src/types/records';

export function buildMetadata() {
  const createdAt = '2027-01-04T12:00:00.000Z';
  return { id: randomUUID() as string, createdAt, updatedAt: createdAt };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...buildMetadata(),
    role: 'nutritionist',
    email: 'marina@example.com',
    name: 'Marina Costa',
    registerNumber: '',
    defaultPrice: 200,
    defaultDurationMin: 60,
    currency: 'BRL',
    timeZone: 'America/Sao_Paulo',
    pixKey: '',
    pixCity: '',
    ...overrides,
  };
}

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    ...buildMetadata(),
    name: 'Ana Ribeiro',
    birthDate: '1990-03-15',
    sex: 'F',
    heightCm: 170,
    phone: null,
    email: null,
    goal: '',
    allergies: '',
    notes: '',
    archived: false,
    linkedUserId: null,
    inviteCode: null,
    inviteExpiresAt: null,
    ...overrides,
  };
}

const RICE_NUTRIENTS = { kcal100: 130, protein100: 2.7, carb100: 28, fat100: 0.3 };

export function buildFood(overrides: Partial<Food> = {}): Food {
  return { ...buildMetadata(), name: 'Rice', ...RICE_NUTRIENTS, measures: [], ...overrides };
}

export function buildMealItem(overrides: Partial<MealItem> = {}): MealItem {
  return {
    id: randomUUID(),
    foodId: randomUUID(),
    foodName: 'Rice',
    grams: 150,
    ...RICE_NUTRIENTS,
    measure: null,
    isLocked: false,
    substitutions: [],
    ...overrides,
  };
}

export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    id: randomUUID(),
    name: 'Lunch',
    time: '12:30',
    instructions: '',
    items: [buildMealItem()],
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    ...buildMetadata(),
    patientId: randomUUID(),
    name: 'Weight loss',
    startDate: '2027-01-04',
    kcalTarget: 1800,
    activeKcalTarget: 500,
    macroTargets: null,
    instructions: '',
    meals: [buildMeal()],
    version: 1,
    isActive: true,
    ...overrides,
  };
}

export function buildAssessment(overrides: Partial<Assessment> = {}): Assessment {
  return {
    ...buildMetadata(),
    patientId: randomUUID(),
    date: '2027-01-04',
    weightKg: 72,
    heightCm: 170,
    waistCm: null,
    hipCm: null,
    armCm: null,
    thighCm: null,
    calfCm: null,
    bodyFatPct: null,
    leanMassKg: null,
    skinfolds: null,
    notes: '',
    ...overrides,
  };
}

export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  return {
    ...buildMetadata(),
    patientId: randomUUID(),
    start: '2027-01-11T13:00:00.000Z',
    durationMin: 60,
    type: 'return',
    price: 200,
    status: 'scheduled',
    attendanceCount: 0,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    ...buildMetadata(),
    patientId: randomUUID(),
    appointmentId: null,
    amount: 200,
    dueDate: '2027-01-11',
    paidDate: null,
    method: null,
    status: 'pending',
    ...overrides,
  };
}
