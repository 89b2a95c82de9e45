import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { EmptyState } from './EmptyState';

function ErrorFallback({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('account.fault.title')}
        message={t('account.fault.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

/** Replaces `children` after a render error. Retry mounts them anew. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
});
