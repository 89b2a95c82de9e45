import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { spacing } from '../constants/theme';
import { useAdapters } from '../context/AdaptersContext';
import { useFeedback } from '../context/FeedbackContext';
import { useAction } from '../hooks/useAction';
import { findStorageRepair } from '../sync/storageRepair';

/** The stored account did not open. A repair names what it discards, and asks first. */
export function StartupErrorScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { askConfirmation } = useFeedback();
  const insets = useSafeAreaInsets();

  const repairing = useAction(async () => {
    const repair = await findStorageRepair(adapters);
    if (repair) {
      const isConfirmed = await askConfirmation({
        title: t(`lock.repair.${repair.target}.title`),
        message: t(`lock.repair.${repair.target}.message`),
        confirmLabel: t(`lock.repair.${repair.target}.confirm`),
        isDestructive: repair.target === 'queue' || repair.target === 'store',
      });
      if (!isConfirmed) {
        return;
      }
      await repair.apply();
    }
    onRetry();
  });

  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md };
  return (
    <ScrollView contentContainerStyle={[styles.content, padding]}>
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title={t('errors.startupTitle')}
        message={t('errors.startupMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
      <Card>
        <AppText variant="bodyStrong" role="heading">
          {t('lock.repair.title')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('lock.repair.message')}
        </AppText>
        <Button
          variant="outline"
          icon="wrench-outline"
          label={t('lock.repair.action')}
          isBusy={repairing.isRunning}
          onPress={repairing.run}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
});
