/** The unsaved plan of one patient, kept on the phone across restarts. */
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../../context/AdaptersContext';
import { useWorkspace } from '../../../context/SessionContext';
import { Mutex } from '../../../helpers/mutex';
import { readDraft, removeDraft, writeDraft } from '../../../storage/drafts';
import type { CalendarDate } from '../../../types/records';
import type { MealEditor, MealsDraft } from './mealEditor';
import type { PlanDetails } from './planDetails';

const DRAFT_NAME = 'plan';
/** Encrypting the whole plan on every keystroke would slow typing in a long one. */
const WRITE_DELAY_MILLISECONDS = 400;

export interface PlanDraft extends MealsDraft {
  details: PlanDetails;
  /** The plan that was active when the draft began. */
  basePlanId: string | null;
  writtenOn: CalendarDate;
}

/** Undefined while it loads, and null when there is none or it cannot be decrypted. */
export function useStoredDraft(patientId: string): PlanDraft | null | undefined {
  const { store } = useWorkspace();
  const [result, setResult] = useState<{ draft?: PlanDraft | null; error?: unknown }>({});

  useEffect(() => {
    readDraft<PlanDraft>(store, patientId, DRAFT_NAME).then(
      draft => setResult({ draft: draft ?? null }),
      error => setResult({ error }),
    );
  }, [store, patientId]);

  if (result.error) {
    // The error boundary shows it with a Retry button.
    throw result.error;
  }
  return result.draft;
}

/** Stores `buildDraft()` after each pause in editing; a null draft removes the stored one. */
export function useDraftAutosave(
  patientId: string,
  editor: MealEditor,
  buildDraft: () => PlanDraft | null,
) {
  const { store } = useWorkspace();
  const { lifecycle } = useAdapters();
  const [mutex] = useState(() => new Mutex());
  const [status, setStatus] = useState<'none' | 'saved' | 'failed'>('none');
  const isDiscarded = useRef(false);

  /** Resolves to whether the phone holds the current state. */
  const flushDraft = useCallback(async () => {
    const draft = isDiscarded.current ? null : buildDraft();
    try {
      await mutex.runExclusive(() =>
        draft
          ? writeDraft(store, patientId, DRAFT_NAME, draft)
          : removeDraft(store, patientId, DRAFT_NAME),
      );
      setStatus(draft ? 'saved' : 'none');
      return true;
    } catch {
      setStatus('failed');
      return false;
    }
  }, [buildDraft, mutex, store, patientId]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleWrite() {
      clearTimeout(timer);
      timer = setTimeout(flushDraft, WRITE_DELAY_MILLISECONDS);
    }
    scheduleWrite();
    const unsubscribeEditor = editor.state.subscribe(scheduleWrite);
    const unsubscribeLifecycle = lifecycle.subscribe(() => void flushDraft());
    return () => {
      clearTimeout(timer);
      unsubscribeEditor();
      unsubscribeLifecycle();
    };
  }, [editor, lifecycle, flushDraft]);

  /** Removes the draft for good, as the editor closes. */
  async function discardDraft(): Promise<void> {
    isDiscarded.current = true;
    await flushDraft();
  }

  return { status, flushDraft, discardDraft };
}
