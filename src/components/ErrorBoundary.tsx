import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorScreen } from './ErrorScreen';

function ErrorFallback({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      icon="alert-circle-outline"
      title={t('account.fault.title')}
      message={t('account.fault.message')}
      onRetry={onRetry}
    />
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
