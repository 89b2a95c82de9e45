/** Finds what this phone knows and a server restored from a backup does not. */
import isEqual from 'fast-deep-equal';
import { buildAutomaticPayment, getAutomaticPaymentId } from '../domain/payments';
import { toWallClock } from '../helpers/calendar';
import type {
  Appointment,
  Instant,
  Payment,
  RecordOf,
  SyncedRecord,
  WritableResource,
} from '../types/records';
import { RESOURCES } from './collections';
import {
  buildDeletion,
  buildMutation,
  buildRecord,
  marksAttended,
  pickValues,
  type Mutation,
} from './mutations';
import type { Replica } from './replica';

type RecordsById = Map<string, SyncedRecord>;

export interface RestoredServer {
  /** A complete download of the restored server. */
  replica: Replica;
  /** The ids of that download's tombstones. */
  deletedIds: Set<string>;
  backupTakenAt: Instant | null;
}

async function readRecords(replica: Replica, resource: WritableResource): Promise<RecordsById> {
  const partitions = await replica.readPartitions(await replica.listPartitionNames(resource));
  const records = [...partitions.values()].flat() as SyncedRecord[];
  // Creation order keeps plan versions in sequence when they are sent again.
  records.sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  return new Map(records.map(record => [record.id, record]));
}

function findLostWrite(
  resource: WritableResource,
  local: SyncedRecord,
  remote: SyncedRecord | undefined,
  { deletedIds, backupTakenAt }: RestoredServer,
): Mutation[] {
  if (!remote) {
    const isDeleted = deletedIds.has(local.id) || deletedIds.has(local.patientId ?? '');
    return isDeleted ? [] : [buildMutation('put', resource, local)];
  }
  const remoteValues = pickValues(resource, remote);
  const isNewer =
    local.updatedAt > remote.updatedAt ||
    (backupTakenAt !== null && local.updatedAt > backupTakenAt);
  const isDifferent = !isEqual(pickValues(resource, local), remoteValues);
  return isNewer && isDifferent ? [buildMutation('put', resource, local, remoteValues)] : [];
}

/** The phone had downloaded every record older than `syncedThrough`, so it saw these deleted. */
function findLostDeletions(
  resource: WritableResource,
  localRecords: RecordsById,
  remoteRecords: RecordsById,
  syncedThrough: Instant,
): Mutation[] {
  return [...remoteRecords.values()]
    .filter(remote => !localRecords.has(remote.id) && remote.updatedAt < syncedThrough)
    .map(remote => buildMutation('delete', resource, remote));
}

/**
 * Sending an attendance again makes the server create its automatic payment. Returns a deletion for
 * each such payment that the phone lacks, because it was deleted or the appointment was prepaid.
 */
async function findUnexpectedPayments(
  lostChanges: Mutation[],
  localPayments: RecordsById,
  remotePayments: RecordsById,
  server: Replica,
): Promise<Mutation[]> {
  const [profile] = (await readRecords(server, 'profiles')).values();
  const { timeZone } = profile as RecordOf<'profiles'>;
  const day = { today: toWallClock(Date.now(), timeZone).date, timeZone };
  const remoteAppointments = await readRecords(server, 'appointments');
  const payments = [...remotePayments.values()] as Payment[];

  return lostChanges.filter(marksAttended).flatMap(({ record }) => {
    const remote = remoteAppointments.get(record.id) as Appointment | undefined;
    const paymentId = getAutomaticPaymentId(record.id, (remote?.attendanceCount ?? 0) + 1);
    const fields = buildAutomaticPayment(record as Appointment, payments, day);
    return fields && !localPayments.has(paymentId)
      ? buildDeletion('payments', buildRecord<'payments'>(fields, paymentId))
      : [];
  });
}

/** Returns failed mutations, so that the user decides for each whether to send it again. */
export async function findLostChanges(
  previous: Replica,
  server: RestoredServer,
): Promise<Mutation[]> {
  const syncedThrough = previous.position.syncedThrough ?? '';
  const lostChanges: Mutation[] = [];
  const deletedPatientIds = new Set<string | undefined>();

  for (const resource of RESOURCES.filter(name => name !== 'activityDays')) {
    const localRecords = await readRecords(previous, resource);
    const remoteRecords = await readRecords(server.replica, resource);
    // Deletions come first, since a write can depend on one, as a booking does on a freed slot.
    const deletions = findLostDeletions(resource, localRecords, remoteRecords, syncedThrough);
    lostChanges.push(...deletions.filter(({ record }) => !deletedPatientIds.has(record.patientId)));
    if (resource === 'patients') {
      deletions.forEach(({ record }) => deletedPatientIds.add(record.id));
    } else if (resource === 'payments') {
      lostChanges.push(
        ...(await findUnexpectedPayments(lostChanges, localRecords, remoteRecords, server.replica)),
      );
    }
    for (const local of localRecords.values()) {
      lostChanges.push(...findLostWrite(resource, local, remoteRecords.get(local.id), server));
    }
  }
  return lostChanges.map(mutation => ({ ...mutation, failure: { code: 'restored', fields: [] } }));
}
