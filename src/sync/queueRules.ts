/** Pure transformations of the mutation queue. */
import { v4 as createUuid } from 'uuid';
import type { FieldValues, SyncedRecord } from '../types/records';
import {
  buildMutation,
  getPatientId,
  isCreation,
  listChangedFields,
  pickFields,
  type Mutation,
} from './mutations';

export type Queue = readonly Mutation[];

function isSameRecord(left: Mutation, right: Mutation): boolean {
  return left.record.id === right.record.id && left.resource === right.resource;
}

function dependsOn(mutation: Mutation, earlier: Mutation): boolean {
  if (isSameRecord(mutation, earlier)) {
    return true;
  }
  if (earlier.resource === 'patients') {
    return isCreation(earlier) && mutation.record.patientId === earlier.record.id;
  }
  const { appointmentId } = mutation.record as { appointmentId?: string | null };
  if (earlier.resource === 'appointments' && appointmentId === earlier.record.id) {
    // A consultation needs only that its appointment exists; a payment also needs its status.
    return isCreation(earlier) || mutation.resource === 'payments';
  }
  return false;
}

/** The mutations that `isBlocker` selects, and those that depend on them, directly or not. */
function selectWithDependents(
  queue: Queue,
  isBlocker: (mutation: Mutation) => boolean,
): Mutation[] {
  const selected: Mutation[] = [];
  for (const mutation of queue) {
    if (isBlocker(mutation) || selected.some(earlier => dependsOn(mutation, earlier))) {
      selected.push(mutation);
    }
  }
  return selected;
}

/** The failed mutations and those that they hold back. */
export function listBlockedMutations(queue: Queue): Mutation[] {
  return selectWithDependents(queue, mutation => mutation.failure !== null);
}

function excludeMutations(queue: Queue, excluded: Mutation[]): Queue {
  return queue.filter(mutation => !excluded.includes(mutation));
}

/** A payment or consultation of a dropped new appointment is kept, without the link. */
function dropMutations(queue: Queue, dropped: Mutation[]): Queue {
  const lostIds = dropped.filter(isCreation).map(mutation => mutation.record.id);
  const removeLink = <Values extends object>(values: Values): Values =>
    'appointmentId' in values && lostIds.includes(String(values.appointmentId))
      ? { ...values, appointmentId: null }
      : values;
  return excludeMutations(queue, dropped).map(mutation => ({
    ...mutation,
    record: removeLink(mutation.record),
    baseValues: mutation.baseValues && removeLink(mutation.baseValues),
  }));
}

/** One mutation with the effect of `earlier` and then `latest`, all for the same record. */
function combineMutations(earlier: Mutation[], latest: Mutation): Mutation {
  if (earlier.some(isCreation)) {
    return { ...latest, baseValues: null };
  }
  const baseValues = earlier.reduceRight<FieldValues>(
    (base, mutation) => ({
      ...base,
      ...pickFields(mutation.baseValues ?? {}, listChangedFields(mutation)),
    }),
    latest.baseValues ?? {},
  );
  return { ...latest, baseValues };
}

/** An edit of a record with blocked mutations replaces them, and a deletion drops them. */
export function appendMutation(queue: Queue, mutation: Mutation): Queue {
  const blocked = listBlockedMutations(queue);
  const superseded = blocked.filter(other => isSameRecord(other, mutation));
  if (mutation.action === 'delete') {
    const isPatient = mutation.resource === 'patients';
    const dependents = blocked.filter(
      other => isPatient && getPatientId(other) === mutation.record.id,
    );
    return [...dropMutations(queue, [...superseded, ...dependents]), mutation];
  }
  const [first, ...rest] = superseded;
  if (!first) {
    return [...queue, mutation];
  }
  const combined = combineMutations(superseded, mutation);
  return excludeMutations(queue, rest).map(other => (other === first ? combined : other));
}

export function updateMutation(
  queue: Queue,
  mutationId: string,
  transform: (mutation: Mutation) => Mutation,
): Queue {
  return queue.map(mutation => (mutation.id === mutationId ? transform(mutation) : mutation));
}

/** The mutations that are lost by discarding `mutationId`: itself, and a creation's dependents. */
export function listDiscardedMutations(queue: Queue, mutationId: string): Mutation[] {
  const target = queue.filter(mutation => mutation.id === mutationId);
  if (!target.some(isCreation)) {
    return target;
  }
  return selectWithDependents(queue, mutation => mutation.id === mutationId).filter(
    mutation => !outlivesAppointment(mutation, target),
  );
}

function outlivesAppointment(mutation: Mutation, discarded: Mutation[]): boolean {
  const isAppointmentDiscarded = discarded.some(({ resource }) => resource === 'appointments');
  return isAppointmentDiscarded && mutation.resource !== 'appointments';
}

export function discardMutation(queue: Queue, mutationId: string): Queue {
  return dropMutations(queue, listDiscardedMutations(queue, mutationId));
}

/** A record that was deleted on the server can only be saved again under a new id. */
export function retryMutation(queue: Queue, mutationId: string): Queue {
  const failed = queue.find(mutation => mutation.id === mutationId);
  if (failed?.failure?.code !== 'deleted') {
    return updateMutation(queue, mutationId, mutation => ({ ...mutation, failure: null }));
  }
  const edits = queue.filter(mutation => isSameRecord(mutation, failed));
  const { record } = edits.at(-1) ?? failed;
  const creation = buildMutation('put', failed.resource, { ...record, id: createUuid() });
  return [...excludeMutations(queue, edits), creation];
}

/** Rebases the conflicting fields on `serverRecord`, keeping this phone's value in `keptFields`. */
export function resolveConflict(
  mutation: Mutation,
  serverRecord: SyncedRecord,
  keptFields: string[],
): Mutation {
  const conflictingFields = mutation.failure?.fields ?? [];
  const abandonedFields = conflictingFields.filter(name => !keptFields.includes(name));
  return {
    ...mutation,
    record: { ...mutation.record, ...pickFields(serverRecord, abandonedFields) },
    baseValues: { ...mutation.baseValues, ...pickFields(serverRecord, conflictingFields) },
    failure: null,
  };
}
