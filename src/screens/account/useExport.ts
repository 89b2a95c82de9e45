import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';

/** A long export reports its progress, and rejects once `signal` is aborted. */
export type ShareExport = (
  onProgress: (percent: number) => void,
  signal: AbortSignal,
) => Promise<void>;

/** Runs one export at a time. Leaving the screen cancels it, so no share sheet opens elsewhere. */
export function useExport() {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const { state } = useSyncClient();
  const [percent, setPercent] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { run: runExport, isRunning } = useAction(async (shareExport: ShareExport) => {
    setPercent(0);
    const canExport =
      state.snapshots.getState().hasSynced ||
      (await askConfirmation({
        title: t('account.export.incompleteTitle'),
        message: t('account.export.incompleteMessage'),
        confirmLabel: t('account.export.exportAnyway'),
      }));
    if (!canExport) {
      return;
    }
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      await shareExport(setPercent, signal);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
      showToast(t('account.export.cancelled'), { tone: 'info' });
    }
  });

  return { runExport, cancelExport: () => abortController.current?.abort(), isRunning, percent };
}
