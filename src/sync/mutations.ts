/** A mutation is one saved edit that waits in the queue. */
import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import { LIMITS } from '../types/generated/limits';
import type {
  Appointment,
  FieldValues,
  RecordMetadata,
  RecordOf,
  SyncedRecord,
  WritableResource,
} from '../types/records';

export interface MutationFailure {
  /** The API's error code, or `restored` for a change that a restored server lacks. */
  code: string;
  fields: string[];
}

export interface Mutation {
  /** Sent as the Idempotency-Key. */
  id: string;
  action: 'put' | 'delete';
  resource: WritableResource;
  /** The whole record as the user saved it, or as it was when they deleted it. */
  record: SyncedRecord;
  /** The writable fields as the form opened them. Null for a creation or a deletion. */
  baseValues: FieldValues | null;
  failure: MutationFailure | null;
}

/** A new record's fields, including the values that the server is expected to derive. */
export type NewRecord<R extends WritableResource> = Omit<RecordOf<R>, keyof RecordMetadata>;

const VALUE_SCHEMAS = {
  profiles: LIMITS.ProfileValues,
  patients: LIMITS.PatientValues,
  foods: LIMITS.FoodValues,
  planTemplates: LIMITS.PlanTemplateValues,
  plans: LIMITS.PlanValues,
  assessments: LIMITS.AssessmentValues,
  appointments: LIMITS.AppointmentValues,
  payments: LIMITS.PaymentValues,
  consultations: LIMITS.ConsultationValues,
} satisfies Record<WritableResource, object>;

export function pickFields(source: object, fieldNames: string[]): FieldValues {
  return Object.fromEntries(fieldNames.map(name => [name, (source as FieldValues)[name]]));
}

/** The fields of `record` that a client writes. */
export function pickValues(resource: WritableResource, record: object): FieldValues {
  return pickFields(record, Object.keys(VALUE_SCHEMAS[resource]));
}

export function listChangedFields({ resource, record, baseValues }: Mutation): string[] {
  const values = pickValues(resource, record);
  return Object.keys(values).filter(name => !isEqual(values[name], baseValues?.[name]));
}

export function isCreation(mutation: Mutation): boolean {
  return mutation.action === 'put' && mutation.baseValues === null;
}

/** Sending such an update could only create a record that the server has declined or deleted. */
export function hasNoChanges(mutation: Mutation): boolean {
  return mutation.baseValues !== null && listChangedFields(mutation).length === 0;
}

/** Whether `mutation` is one for which the server creates an automatic payment. */
export function marksAttended({ action, record, baseValues }: Mutation): boolean {
  const isAttended = (record as Appointment).status === 'attended';
  return action === 'put' && isAttended && baseValues?.status !== 'attended';
}

/** The id of the patient that the mutation's record is or belongs to. */
export function getPatientId({ resource, record }: Mutation): string | undefined {
  return resource === 'patients' ? record.id : record.patientId;
}

export function buildMutation(
  action: Mutation['action'],
  resource: WritableResource,
  record: SyncedRecord,
  baseValues: FieldValues | null = null,
): Mutation {
  return { id: createUuid(), action, resource, record, baseValues, failure: null };
}

export function buildRecord<R extends WritableResource>(
  fields: NewRecord<R>,
  id: string = createUuid(),
): RecordOf<R> {
  const now = new Date().toISOString();
  return { ...fields, id, createdAt: now, updatedAt: now } as RecordOf<R>;
}

export function buildCreation<R extends WritableResource>(
  resource: R,
  record: RecordOf<R>,
): Mutation {
  return buildMutation('put', resource, record);
}

/**
 * `original` is the record as the form opened it. With no `changes`, the mutation is never sent,
 * and shows `original` until the next pull.
 */
export function buildUpdate<R extends WritableResource>(
  resource: R,
  original: RecordOf<R>,
  changes: Partial<NewRecord<R>>,
): Mutation {
  const record = { ...original, ...changes, updatedAt: new Date().toISOString() };
  return buildMutation('put', resource, record, pickValues(resource, original));
}

export function buildDeletion<R extends WritableResource>(
  resource: R,
  record: RecordOf<R>,
): Mutation {
  return buildMutation('delete', resource, record);
}
