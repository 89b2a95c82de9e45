import type { HttpClient } from '../services/httpClient';
import { fetchChanges } from '../services/records.service';
import type { LocalState } from './localState';
import { getPatientId, type Mutation } from './mutations';
import { listDeletedPatientIds, type ChangePage, type Replica } from './replica';
import { findLostChanges } from './restore';

export interface PullContext {
  api: HttpClient;
  state: LocalState;
  /** Erases what the phone keeps about a patient outside the replica and the queue. */
  erasePatientFiles(patientId: string): Promise<void>;
}

/** The erasure comes before the cursor moves, so that a crash in between repeats it. */
async function storePage(context: PullContext, replica: Replica, page: ChangePage): Promise<void> {
  const patientIds = listDeletedPatientIds(page);
  for (const patientId of patientIds) {
    await context.erasePatientFiles(patientId);
  }
  const isOrphaned = (mutation: Mutation) => patientIds.includes(getPatientId(mutation) ?? '');
  // The patient's own deletion stays until the replica has caught up, so nothing flickers back.
  const isObsolete = (mutation: Mutation) =>
    isOrphaned(mutation) && (mutation.action === 'put' || mutation.failure !== null);
  if (context.state.getQueue().some(isObsolete)) {
    await context.state.updateQueue(queue => queue.filter(mutation => !isObsolete(mutation)));
  }
  await replica.applyPage(page);
}

/** Returns a function that resolves to each page in turn, requesting the next one meanwhile. */
function createPageReader(api: HttpClient, cursor: number): () => Promise<ChangePage> {
  let request = fetchChanges(api, cursor);
  return async () => {
    const page = await request;
    if (page.hasMore) {
      request = fetchChanges(api, page.cursor);
      // The caller can stop before it reads that page.
      request.catch(() => undefined);
    }
    return page;
  };
}

async function downloadRestoredServer(context: PullContext, previous: Replica): Promise<void> {
  const { api, state } = context;
  const replica = await state.createNextReplica();
  const deletedIds = new Set<string>();
  const readNextPage = createPageReader(api, 0);
  let page: ChangePage;
  do {
    page = await readNextPage();
    if (page.epoch !== (replica.position.epoch ?? page.epoch)) {
      throw new Error(`The server epoch changed to ${page.epoch} during a full download`);
    }
    page.tombstones.forEach(({ id }) => deletedIds.add(id));
    await storePage(context, replica, page);
  } while (page.hasMore);

  const { backupTakenAt } = page;
  const lostChanges = await findLostChanges(previous, { replica, deletedIds, backupTakenAt });
  await state.replaceReplica(replica, queue => [
    ...lostChanges,
    // These referred to a lost record, and now wait behind the offer to send it again.
    ...queue.map(mutation =>
      mutation.failure?.code === 'not_found' ? { ...mutation, failure: null } : mutation,
    ),
  ]);
}

/**
 * Pulls to the end of the feed. Resolves to false when the replica was replaced instead, in which
 * case mutations that the server accepted earlier must be sent again.
 */
export async function pullChanges(context: PullContext): Promise<boolean> {
  const { api, state } = context;
  const initialReplica = state.replica;
  await state.accessReplica(async replica => {
    const readNextPage = createPageReader(api, replica.position.cursor);
    let page: ChangePage;
    do {
      page = await readNextPage();
      if (state.replica !== replica) {
        return;
      }
      if (page.epoch !== (replica.position.epoch ?? page.epoch)) {
        return downloadRestoredServer(context, replica);
      }
      const previousPosition = replica.position;
      await storePage(context, replica, page);
      if (replica.position !== previousPosition) {
        state.publishChanges();
      }
    } while (page.hasMore);
  });
  return state.replica === initialReplica;
}
