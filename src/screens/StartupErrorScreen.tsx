import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { colors } from '../constants/theme';

export function StartupErrorScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title={t('errors.startupTitle')}
        message={t('errors.startupMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
});
