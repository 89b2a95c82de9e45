/** Reads the practice. Each hook returns undefined while its records load from the phone. */
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useSyncClient, useWorkspace } from '../context/SessionContext';
import {
  getPrimaryCollection,
  getPrimaryKey,
  PRACTICE_KEYS,
  type Collection,
  type Entry,
} from '../sync/collections';
import type {
  PatientResource,
  PracticeResource,
  Profile,
  RecordOf,
  Resource,
} from '../types/records';
import { useIsOnline } from './useIsOnline';

/** The entries of the partitions `keys`, in no order. The array is stable until they change. */
export function useCollection<E extends Entry>(
  collection: Collection<E>,
  keys: readonly string[],
): E[] | undefined {
  const { state } = useSyncClient();
  const [loadError, setLoadError] = useState<unknown>();
  const entries = useSyncExternalStore(state.snapshots.subscribe, () =>
    state.overlay.getEntries(collection, keys),
  );

  const missingKeys = entries ? null : keys.join();
  useEffect(() => {
    if (missingKeys !== null) {
      state.loadEntries(collection, missingKeys.split(',')).catch(setLoadError);
    }
  }, [state, collection, missingKeys]);

  if (loadError) {
    // The error boundary shows it with a Retry button.
    throw loadError;
  }
  return entries;
}

export function usePracticeRecords<R extends PracticeResource>(
  resource: R,
): RecordOf<R>[] | undefined {
  return useCollection(getPrimaryCollection(resource), PRACTICE_KEYS);
}

/** Empty when `patientId` is undefined. */
export function usePatientRecords<R extends PatientResource>(
  resource: R,
  patientId: string | undefined,
): RecordOf<R>[] | undefined {
  return useCollection(getPrimaryCollection(resource), patientId ? [patientId] : []);
}

/** Null when `id` is undefined or names no record. A patient's record needs its `patientId`. */
export function useRecord<R extends Resource>(
  resource: R,
  id: string | undefined,
  patientId?: string,
): RecordOf<R> | null | undefined {
  const records = useCollection(
    getPrimaryCollection(resource),
    id ? [getPrimaryKey({ id, patientId })] : [],
  );
  return useMemo(
    () => records && (records.find(record => record.id === id) ?? null),
    [records, id],
  );
}

/** The nutritionist's settings; those of the sign-in response until the record is loaded. */
export function useProfile(): Profile {
  const { user } = useWorkspace();
  const profile = useRecord('profiles', user.id);
  return useMemo(() => profile ?? { ...user, updatedAt: user.createdAt }, [profile, user]);
}

/** True while the first download runs, when an empty list does not yet mean "no records". */
export function useIsDownloading(): boolean {
  const { state, loop } = useSyncClient();
  const hasSynced = useStore(state.snapshots, snapshot => snapshot.hasSynced);
  const problem = useStore(loop.status, status => status.problem);
  return useIsOnline() && !hasSynced && problem === null;
}
