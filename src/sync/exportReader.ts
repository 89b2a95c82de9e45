/** Reads records for an export: queued edits are applied, and no partition stays in memory. */
import type { Patient, PatientResource, RecordOf, Resource } from '../types/records';
import { getPartitionName, getPrimaryCollection, PRACTICE_KEYS } from './collections';
import type { LocalState } from './localState';

/** Without the invite code, which would let a reader of the file link an account. */
type ExportedPatient = Omit<Patient, 'inviteCode' | 'inviteExpiresAt'>;

export type PatientRecord = { patient: ExportedPatient } & {
  [R in PatientResource]: RecordOf<R>[];
};

export async function readRecords<R extends Resource>(
  state: LocalState,
  resource: R,
  keys: readonly string[] = PRACTICE_KEYS,
): Promise<RecordOf<R>[]> {
  const collection = getPrimaryCollection(resource);
  const names = keys.map(key => getPartitionName(collection, key));
  let records: RecordOf<R>[] | undefined;
  await state.accessReplica(async replica => {
    const confirmed = [...(await replica.readPartitions(names)).values()].flat();
    records = state.overlay.mergeEntries(collection, keys, confirmed) as RecordOf<R>[];
  });
  if (!records) {
    throw new Error(`A partition of ${resource} is damaged and is being downloaded again`);
  }
  return records;
}

export async function readPatientRecord(
  state: LocalState,
  { inviteCode, inviteExpiresAt, ...patient }: Patient,
): Promise<PatientRecord> {
  const keys = [patient.id];
  const [plans, assessments, consultations, appointments, payments, activityDays] =
    await Promise.all([
      readRecords(state, 'plans', keys),
      readRecords(state, 'assessments', keys),
      readRecords(state, 'consultations', keys),
      readRecords(state, 'appointments', keys),
      readRecords(state, 'payments', keys),
      readRecords(state, 'activityDays', keys),
    ]);
  return { patient, plans, assessments, consultations, appointments, payments, activityDays };
}
