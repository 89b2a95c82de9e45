import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  onRetry(): void;
}

/** A whole-screen failure. It needs neither a navigator nor a session. */
export function ErrorScreen({ onRetry, ...content }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        {...content}
        tone="danger"
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
});
