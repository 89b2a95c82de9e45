import { useStore } from 'zustand';
import { useSyncClient } from '../context/SessionContext';
import type { Queue } from '../sync/queueRules';
import { useIsOnline } from './useIsOnline';

export function useQueue(): Queue {
  return useStore(useSyncClient().state.snapshots, snapshot => snapshot.queue);
}

/** `waiting` appears only while sync cannot run, so a normal save shows no mark. */
export function useRecordSyncState(recordId: string): 'synced' | 'waiting' | 'failed' {
  const { state, loop } = useSyncClient();
  const isOnline = useIsOnline();
  const hasProblem = useStore(loop.status, status => status.problem !== null);
  return useStore(state.snapshots, ({ queue }) => {
    const mutations = queue.filter(mutation => mutation.record.id === recordId);
    if (mutations.some(mutation => mutation.failure)) {
      return 'failed';
    }
    return mutations.length > 0 && (!isOnline || hasProblem) ? 'waiting' : 'synced';
  });
}
