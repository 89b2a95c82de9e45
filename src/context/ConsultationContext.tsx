import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useTranscriptionToasts } from '../hooks/useTranscriptionToasts';
import { matchLanguage } from '../i18n/languages';
import { RecordingManager } from '../sync/recordingManager';
import { useAdapters } from './AdaptersContext';
import { useSyncClient, useWorkspace } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

/** Null outside the nutritionist's app. */
export const ConsultationContext = createContext<RecordingManager | null>(null);

/** Recording and uploading run while this is mounted, whichever screen is open. */
export function ConsultationProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const adapters = useAdapters();
  const sync = useSyncClient();
  const { api, store, user } = useWorkspace();
  const manager = useMemo(
    () => new RecordingManager({ adapters, api, store, sync, userId: user.id }),
    [adapters, api, store, sync, user.id],
  );

  const recoverUnlistedAudio = useEffectEvent(async () => {
    const recordings = await manager.segmentFiles.findRecordings(matchLanguage(i18n.language));
    await manager.recordings.addMissingRecordings(recordings);
  });
  useEffect(() => {
    manager.start();
    // After a storage error, the next launch looks again.
    recoverUnlistedAudio().catch(() => undefined);
    return () => void manager.stop();
  }, [manager]);
  useTranscriptionToasts(manager);

  return <ConsultationContext value={manager}>{children}</ConsultationContext>;
}

export function useRecordingManager(): RecordingManager {
  return useRequiredContext(ConsultationContext, 'ConsultationProvider');
}

const subscribeToNothing = () => () => undefined;

/** The number of recordings whose audio exists only on this phone. 0 for a patient account. */
export function usePendingRecordingCount(): number {
  const state = use(ConsultationContext)?.recordings.state;
  return useSyncExternalStore(
    state?.subscribe ?? subscribeToNothing,
    () => state?.getState().recordings?.filter(({ stage }) => stage !== 'uploaded').length ?? 0,
  );
}
