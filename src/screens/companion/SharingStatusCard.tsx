import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useAdapters } from '../../context/AdaptersContext';
import { useCompanionClient, useCompanionState } from '../../context/CompanionContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { useAction } from '../../hooks/useAction';
import { useSharingStatus } from '../../hooks/useSharingStatus';
import { findLastDeliveryTime, listReadings } from '../../sync/companionState';

const APPEARANCES = {
  notStarted: { title: 'notStarted', icon: 'watch', tone: 'success' },
  unread: { title: 'on', icon: 'check', tone: 'success' },
  granted: { title: 'on', icon: 'check', tone: 'success' },
  noWatchData: { title: 'noWatchData', icon: 'watch', tone: 'info' },
  denied: { title: 'off', icon: 'lock-outline', tone: 'warning' },
  deniedOrEmpty: { title: 'off', icon: 'lock-outline', tone: 'warning' },
  unavailable: { title: 'unavailable', icon: 'cellphone-off', tone: 'neutral' },
  failed: { title: 'failed', icon: 'alert-circle-outline', tone: 'danger' },
} as const;

function DeliveryNotices() {
  const { t } = useTranslation();
  const state = useCompanionState();
  const queuedCount = listReadings(state, 'queued').length;
  const refusedCount = listReadings(state, 'refused').length;
  return (
    <>
      {queuedCount > 0 && (
        <Notice tone="neutral" icon="cloud-upload-outline">
          {t('companion.sharing.queued', { count: queuedCount })}
        </Notice>
      )}
      {refusedCount > 0 && (
        <Notice tone="danger" icon="alert-circle-outline">
          {t('companion.sharing.refused', { count: refusedCount })}
        </Notice>
      )}
    </>
  );
}

function SharingButtons() {
  const { t } = useTranslation();
  const { healthStore } = useAdapters();
  const { showToast } = useFeedback();
  const client = useCompanionClient();
  const status = useSharingStatus();
  const start = useAction(() => client.startSharing());
  const sync = useAction(async () => {
    await client.syncActivity();
    if (client.isUpToDate()) {
      showToast(t('companion.sharing.synced'));
    }
  });
  const settings = useAction(() => healthStore.openSettings());

  switch (status) {
    case 'notStarted':
      return (
        <Button label={t('companion.sharing.start')} isBusy={start.isRunning} onPress={start.run} />
      );
    case 'denied':
    case 'deniedOrEmpty':
    case 'unavailable':
      return (
        <>
          {status !== 'unavailable' && (
            <Button
              icon="cog-outline"
              label={t('companion.sharing.openSettings')}
              onPress={settings.run}
            />
          )}
          <Button
            variant="outline"
            label={t('common.retry')}
            isBusy={start.isRunning}
            onPress={start.run}
          />
        </>
      );
    default:
      return (
        <Button
          icon="sync"
          label={t('companion.sharing.syncNow')}
          isBusy={sync.isRunning}
          onPress={sync.run}
        />
      );
  }
}

export function SharingStatusCard({ nutritionistName }: { nutritionistName: string }) {
  const { t } = useTranslation();
  const { source } = useAdapters().healthStore;
  const { formatDayAndTime } = useFormatter();
  const lastSyncTime = findLastDeliveryTime(useCompanionState());
  const status = useSharingStatus();
  const { title, icon, tone } = APPEARANCES[status];
  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon={icon} tone={tone} size={44} />
        <View style={styles.titles} aria-live="polite">
          <AppText variant="heading" role="heading">
            {t(`companion.sharing.titles.${title}`)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {lastSyncTime
              ? t('adherence.summary.lastSync', { time: formatDayAndTime(lastSyncTime) })
              : t('companion.sharing.neverSynced')}
          </AppText>
        </View>
      </View>
      {status !== 'granted' && status !== 'unread' && (
        <AppText color="secondaryText">
          {t(`companion.sharing.guidance.${status}`, {
            name: nutritionistName,
            store: t(`companion.sharing.stores.${source}`),
          })}
        </AppText>
      )}
      <DeliveryNotices />
      <SharingButtons />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  titles: { flex: 1 },
});
