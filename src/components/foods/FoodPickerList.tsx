import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { isReferenceFoodId, type LibraryFood } from '../../domain/foods/food';
import { putRecentFirst, searchFoods } from '../../domain/foods/search';
import { joinCaption } from '../../helpers/text';
import { useOwnFoods } from '../../hooks/useOwnFoods';
import { useReferenceCatalog } from '../../hooks/useReferenceCatalog';
import type { Patient } from '../../types/records';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { AllergyNotice } from '../patients/AllergyNotice';
import { SearchField } from '../SearchField';
import { Skeleton } from '../Skeleton';
import { AllergyFlag } from './AllergyFlag';
import { FoodRow } from './FoodRow';

interface Props {
  patient: Patient;
  query: string;
  recentIds: string[] | undefined;
  onChangeQuery(query: string): void;
  onPressFood(food: LibraryFood): void;
  onPressNew(): void;
}

export function FoodPickerList(props: Props) {
  const { patient, query, recentIds, onChangeQuery, onPressFood, onPressNew } = props;
  const { t } = useTranslation();
  const ownFoods = useOwnFoods();
  const catalog = useReferenceCatalog();
  const results = useMemo(() => {
    if (!ownFoods || !catalog || !recentIds) {
      return undefined;
    }
    const referenceMatches = searchFoods(catalog.foods, query, catalog.prefixIndex);
    return putRecentFirst(searchFoods(ownFoods, query).concat(referenceMatches), recentIds);
  }, [ownFoods, catalog, query, recentIds]);

  const allergyHeader = (
    <>
      <AllergyNotice patient={patient} />
      <AppText variant="small" color="secondaryText">
        {t('foods.picker.allergyNote')}
      </AppText>
    </>
  );
  const noResults = (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.noResults')}
      message={t('foods.picker.noResultsMessage')}
      action={{ label: t('foods.picker.create'), icon: 'plus', onPress: onPressNew }}
    />
  );

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchField label={t('foods.search')} value={query} onChange={onChangeQuery} />
        </View>
        <IconButton icon="plus" label={t('foods.new')} onPress={onPressNew} />
      </View>
      <CardList
        scrollResetKey={query}
        items={results ?? []}
        getKey={food => food.id}
        header={patient.allergies ? allergyHeader : null}
        emptyState={results ? noResults : <Skeleton rowCount={6} />}
        renderRow={food => (
          <FoodRow
            food={food}
            source={joinCaption(
              isReferenceFoodId(food.id) && t('foods.reference.source'),
              recentIds?.includes(food.id) && t('foods.picker.recent'),
            )}
            onPress={() => onPressFood(food)}
          >
            <AllergyFlag foodName={food.name} allergies={patient.allergies} />
          </FoodRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  search: { flex: 1 },
});
