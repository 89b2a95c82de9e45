import type { components } from './generated/api';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type ActivityDay = Schemas['ActivityDay'];
export type Appointment = Schemas['Appointment'];
export type Assessment = Schemas['Assessment'];
export type Consultation = Schemas['Consultation'];
export type Food = Schemas['Food'];
export type FoodPortion = Schemas['FoodPortion'];
export type HouseholdMeasure = Schemas['HouseholdMeasure'];
export type Meal = Schemas['Meal'];
export type MealItem = Schemas['MealItem'];
export type Patient = Schemas['Patient'];
export type Payment = Schemas['Payment'];
export type Plan = Schemas['Plan'];
export type PlanTemplate = Schemas['PlanTemplate'];
export type Profile = Schemas['Profile'];

export type Resource = keyof Schemas['ChangedRecords'];
export type RecordOf<R extends Resource> = Schemas['ChangedRecords'][R][number];
export type WritableResource = Exclude<Resource, 'activityDays'>;

/** Resources whose records belong to one patient. */
export type PatientResource = {
  [R in Resource]: RecordOf<R> extends { patientId: string } ? R : never;
}[Resource];
export type PracticeResource = Exclude<Resource, PatientResource>;

export interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** A record of any resource, as the sync mechanics see it. */
export interface SyncedRecord extends RecordMetadata {
  patientId?: string;
}

export type FieldValues = Record<string, unknown>;

/** `YYYY-MM-DD`. It never passes through a time zone. */
export type CalendarDate = string;
/** `HH:mm`, 24 hours. */
export type ClockTime = string;
/** An ISO 8601 instant in UTC with milliseconds, so that instants sort as strings. */
export type Instant = string;
