import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useCompanionClient, useCompanionState } from '../../context/CompanionContext';
import type { CompanionSnapshot } from '../../domain/companion';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { RedeemSheet } from './RedeemSheet';

function FirstDownload() {
  const { t } = useTranslation();
  const { loop } = useCompanionClient();
  const problem = useStore(loop.status, status => status.problem);
  const isOnline = useIsOnline();
  const retry = useAction(() => loop.requestSync());
  if (isOnline && !problem) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('companion.notDownloaded')}
      message={t(problem === 'storage' ? 'errors.device' : 'errors.unreachable')}
      action={{ label: t('common.retry'), isBusy: retry.isRunning, onPress: retry.run }}
    />
  );
}

interface Props {
  header: ReactNode;
  /** A `ScrollContent` or a `CardList`. */
  children(snapshot: CompanionSnapshot): ReactNode;
}

/** A patient's screen that needs a practice. It shows the loading, error and unlinked states. */
export function LinkedScreen({ header, children }: Props) {
  const { t } = useTranslation();
  const { loop } = useCompanionClient();
  const { snapshot } = useCompanionState();
  const problem = useStore(loop.status, status => status.problem);
  const isOnline = useIsOnline();
  const [isRedeeming, setIsRedeeming] = useState(false);

  const problemNotice = snapshot !== undefined && isOnline && problem && (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      title={t(`sync.problem.${problem}`)}
      onPress={() => loop.scheduleSync()}
    />
  );
  return (
    <Screen header={header} toolbar={problemNotice}>
      {snapshot ? (
        children(snapshot)
      ) : (
        <ScrollContent>
          {snapshot === undefined ? (
            <FirstDownload />
          ) : (
            <EmptyState
              title={t('companion.unlinked.title')}
              message={t('companion.unlinked.message')}
              action={{ label: t('invites.redeem.open'), onPress: () => setIsRedeeming(true) }}
            />
          )}
        </ScrollContent>
      )}
      {isRedeeming && <RedeemSheet onClose={() => setIsRedeeming(false)} />}
    </Screen>
  );
}
