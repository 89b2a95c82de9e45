import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen, ScrollContent } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';

interface Props {
  title: string;
  isLoading: boolean;
}

/** Stands in for a screen whose record is still loading, or was deleted. */
export function PlaceholderScreen({ title, isLoading }: Props) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        {isLoading ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="file-remove-outline"
            tone="neutral"
            title={t('common.missingTitle')}
            message={t('common.missingMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
