import { useTranslation } from 'react-i18next';
import { ErrorScreen } from '../components/ErrorScreen';

export function StartupErrorScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      icon="database-alert-outline"
      title={t('errors.startupTitle')}
      message={t('errors.startupMessage')}
      onRetry={onRetry}
    />
  );
}
