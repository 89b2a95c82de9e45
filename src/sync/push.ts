import { ApiError } from '../services/apiError';
import type { HttpClient } from '../services/httpClient';
import { deleteRecord, putRecord } from '../services/records.service';
import type { LocalState } from './localState';
import { hasNoChanges, pickValues, type Mutation, type MutationFailure } from './mutations';
import { listBlockedMutations, updateMutation } from './queueRules';

/** Resolves to the server's final refusal, or to null on success. Rejects if a retry can help. */
async function sendMutation(api: HttpClient, mutation: Mutation): Promise<MutationFailure | null> {
  const { action, resource, record, baseValues } = mutation;
  const request = { resource, recordId: record.id, idempotencyKey: mutation.id };
  const body = { ...pickValues(resource, record), baseValues, savedAt: record.updatedAt };
  try {
    await (action === 'delete' ? deleteRecord(api, request) : putRecord(api, request, body));
    return null;
  } catch (error) {
    if (!(error instanceof ApiError) || error.isRetryable) {
      throw error;
    }
    const isAlreadyAbsent = action === 'delete' && ['deleted', 'not_found'].includes(error.code);
    return isAlreadyAbsent ? null : { code: error.code, fields: Object.keys(error.fields) };
  }
}

/**
 * Sends the queue in order and adds each accepted mutation's id to `acceptedIds`. That set is not
 * persisted: after a restart the mutation is sent again, and its Idempotency-Key makes that a no-op.
 */
export async function pushMutations(
  api: HttpClient,
  state: LocalState,
  acceptedIds: Set<string>,
): Promise<void> {
  const findNextMutation = () => {
    const blocked = new Set(listBlockedMutations(state.getQueue()));
    return state
      .getQueue()
      .find(mutation => !acceptedIds.has(mutation.id) && !blocked.has(mutation));
  };

  for (let mutation = findNextMutation(); mutation; mutation = findNextMutation()) {
    const { id } = mutation;
    const failure = hasNoChanges(mutation) ? null : await sendMutation(api, mutation);
    if (failure) {
      await state.updateQueue(queue =>
        updateMutation(queue, id, failed => ({ ...failed, failure })),
      );
    } else {
      acceptedIds.add(id);
    }
  }
}
