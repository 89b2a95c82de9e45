import { useNavigation, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '../../context/FeedbackContext';
import { WorkspaceContext } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SyncClient } from '../../sync/syncClient';
import { Notice } from '../Notice';

function PracticeSyncNotices({ sync, isOnline }: { sync: SyncClient; isOnline: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismissToast } = useFeedback();
  const isOnChangesScreen = useRoute().name === 'UnsentChanges';
  const problem = useStore(sync.loop.status, status => status.problem);
  const hasSynced = useStore(sync.state.snapshots, snapshot => snapshot.hasSynced);
  const failedCount = useStore(
    sync.state.snapshots,
    ({ queue }) => queue.filter(({ failure }) => failure).length,
  );
  return (
    <>
      {isOnline && problem && (
        <Notice
          tone="warning"
          icon="cloud-alert-outline"
          title={t(`sync.problem.${problem}`)}
          onPress={() => sync.loop.scheduleSync()}
        />
      )}
      {!hasSynced && (!isOnline || problem) && (
        <Notice tone="info" icon="cloud-download-outline" title={t('sync.incomplete')} />
      )}
      {failedCount > 0 && !isOnChangesScreen && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={t('sync.needsAttention', { count: failedCount })}
          onPress={() => {
            // A toast that says "saved" would contradict that screen.
            dismissToast();
            navigation.navigate('UnsentChanges');
          }}
        />
      )}
    </>
  );
}

/** Tells a signed-in user when changes are not reaching the server. */
export function SyncBanner() {
  const { t } = useTranslation();
  const workspace = use(WorkspaceContext);
  const isOnline = useIsOnline();
  return (
    <>
      {workspace && !isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" title={t('sync.offline')} />
      )}
      {workspace?.sync && <PracticeSyncNotices sync={workspace.sync} isOnline={isOnline} />}
    </>
  );
}
