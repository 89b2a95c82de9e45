import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { FoodRow } from '../../components/foods/FoodRow';
import { NoSearchResults } from '../../components/SearchSheet';
import { Skeleton } from '../../components/Skeleton';
import { useFormatter } from '../../context/FormatterContext';
import type { ReferenceFood } from '../../domain/foods/referenceFoods';
import { searchFoods } from '../../domain/foods/search';
import { useReferenceCatalog } from '../../hooks/useReferenceCatalog';
import { ReferenceFoodSheet } from './ReferenceFoodSheet';

export function ReferenceFoodList({ query }: { query: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const catalog = useReferenceCatalog();
  const [openFood, setOpenFood] = useState<ReferenceFood>();
  const results = useMemo(
    () => (catalog ? searchFoods(catalog.foods, query, catalog.prefixIndex) : []),
    [catalog, query],
  );
  const credit = catalog && (
    <AppText variant="small" color="secondaryText">
      {t('foods.reference.credit', { total: formatNumber(catalog.foods.length) })}
    </AppText>
  );
  return (
    <>
      <CardList
        scrollResetKey={query}
        items={results}
        getKey={food => food.id}
        header={credit}
        emptyState={catalog ? <NoSearchResults /> : <Skeleton rowCount={6} />}
        renderRow={food => <FoodRow food={food} onPress={() => setOpenFood(food)} />}
      />
      {openFood && <ReferenceFoodSheet food={openFood} onClose={() => setOpenFood(undefined)} />}
    </>
  );
}
