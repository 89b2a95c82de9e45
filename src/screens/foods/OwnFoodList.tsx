import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { FoodRow } from '../../components/foods/FoodRow';
import { Skeleton } from '../../components/Skeleton';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { searchFoods } from '../../domain/foods/search';
import { useOwnFoods } from '../../hooks/useOwnFoods';
import { useIsDownloading } from '../../hooks/useRecords';

interface Props {
  query: string;
  onSearchReference(): void;
}

export function OwnFoodList({ query, onSearchReference }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const foods = useOwnFoods();
  const isDownloading = useIsDownloading();
  const results = useMemo(() => searchFoods(foods ?? [], query), [foods, query]);

  function renderEmptyState() {
    if (!foods || isDownloading) {
      return <Skeleton rowCount={6} />;
    }
    if (query.trim() !== '') {
      return (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('common.noResults')}
          message={t('foods.noResultsMessage')}
          action={{ label: t('foods.reference.search'), onPress: onSearchReference }}
        />
      );
    }
    return (
      <>
        <EmptyState
          title={t('foods.empty.title')}
          message={t('foods.empty.message')}
          action={{
            label: t('foods.empty.action'),
            icon: 'plus',
            onPress: () => navigation.navigate('FoodForm', {}),
          }}
        />
        <Button
          variant="text"
          icon="tray-arrow-down"
          label={t('foods.empty.importAction')}
          onPress={() => navigation.navigate('FoodImport')}
        />
      </>
    );
  }

  return (
    <CardList
      scrollResetKey={query}
      items={results}
      getKey={food => food.id}
      emptyState={renderEmptyState()}
      renderRow={food => (
        <FoodRow food={food} onPress={() => navigation.navigate('FoodForm', { foodId: food.id })}>
          <UnsentMark recordId={food.id} />
        </FoodRow>
      )}
    />
  );
}
