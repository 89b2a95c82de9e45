import { useCallback, useEffect, useRef, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useWorkspace } from '../context/SessionContext';
import { Mutex } from '../helpers/mutex';
import {
  readConsultationDraft,
  storeConsultationDraft,
  type ConsultationDraft,
  type DraftTarget,
} from '../storage/consultationDrafts';

const WRITE_DELAY_MILLISECONDS = 400;

// Shared, so that a screen that opens reads what the previous one wrote while it closed.
const draftMutex = new Mutex();

/** The draft as it was stored on mount. Null when there is none; undefined while loading. */
export function useStoredDraft({ patientId, consultationId }: DraftTarget) {
  const { store } = useWorkspace();
  const [draft, setDraft] = useState<ConsultationDraft | null>();
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    draftMutex
      .runExclusive(() => readConsultationDraft(store, { patientId, consultationId }))
      .then(setDraft, setLoadError);
  }, [store, patientId, consultationId]);

  if (loadError) {
    // The error boundary shows it with a Retry button.
    throw loadError;
  }
  return draft;
}

/** Stores `draft` shortly after it changes, and at once on unmount or on leaving the foreground. */
export function useDraftAutosave(
  { patientId, consultationId }: DraftTarget,
  draft: ConsultationDraft | null,
) {
  const { store } = useWorkspace();
  const { lifecycle } = useAdapters();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  /** Undefined when nothing waits to be written. */
  const pendingDraft = useRef<ConsultationDraft | null>(undefined);

  const flushDraft = useCallback(async () => {
    const value = pendingDraft.current;
    if (value === undefined) {
      return;
    }
    pendingDraft.current = undefined;
    try {
      await draftMutex.runExclusive(() =>
        storeConsultationDraft(store, { patientId, consultationId }, value),
      );
      setHasWriteFailed(false);
    } catch {
      setHasWriteFailed(true);
    }
  }, [store, patientId, consultationId]);

  useEffect(() => {
    pendingDraft.current = draft;
    const timer = setTimeout(flushDraft, WRITE_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [draft, flushDraft]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(flushDraft);
    return () => {
      unsubscribe();
      void flushDraft();
    };
  }, [lifecycle, flushDraft]);

  function removeDraft(): Promise<void> {
    pendingDraft.current = null;
    return flushDraft();
  }

  return { hasWriteFailed, removeDraft };
}
