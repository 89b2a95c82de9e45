/** Finds what this phone knows and a server restored from a backup does not. */
import isEqual from 'fast-deep-equal';
import type { Instant, SyncedRecord, WritableResource } from '../types/records';
import { RESOURCES } from './collections';
import { buildMutation, getPatientId, pickValues, type Mutation } from './mutations';
import type { Replica } from './replica';

export interface RestoredServer {
  /** A complete download of the restored server. */
  replica: Replica;
  /** The ids of that download's tombstones. */
  deletedIds: Set<string>;
  backupTakenAt: Instant | null;
}

async function readRecords(
  replica: Replica,
  resource: WritableResource,
): Promise<Map<string, SyncedRecord>> {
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
    for (const local of localRecords.values()) {
      lostChanges.push(...findLostWrite(resource, local, remoteRecords.get(local.id), server));
    }
    for (const remote of remoteRecords.values()) {
      // The phone had downloaded every record older than syncedThrough, so it saw this one deleted.
      const wasDeleted = !localRecords.has(remote.id) && remote.updatedAt < syncedThrough;
      if (wasDeleted && !deletedPatientIds.has(remote.patientId)) {
        const deletion = buildMutation('delete', resource, remote);
        lostChanges.push(deletion);
        if (resource === 'patients') {
          deletedPatientIds.add(getPatientId(deletion));
        }
      }
    }
  }
  return lostChanges.map(mutation => ({ ...mutation, failure: { code: 'restored', fields: [] } }));
}
