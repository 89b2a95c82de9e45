import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { LibraryFood } from '../../domain/foods/food';
import { putRecentFirst, searchFoods } from '../../domain/foods/search';
import { useOwnFoods } from '../../hooks/useOwnFoods';
import type { Patient } from '../../types/records';
import { CardList } from '../CardList';
import { IconButton } from '../IconButton';
import { AllergyNotice } from '../patients/AllergyNotice';
import { SearchField } from '../SearchField';
import { NoSearchResults } from '../SearchSheet';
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
  const results = useMemo(
    () => ownFoods && recentIds && putRecentFirst(searchFoods(ownFoods, query), recentIds),
    [ownFoods, query, recentIds],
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
        items={results ?? []}
        getKey={food => food.id}
        header={patient.allergies ? <AllergyNotice patient={patient} /> : null}
        emptyState={results ? <NoSearchResults /> : <Skeleton rowCount={6} />}
        renderRow={food => (
          <FoodRow food={food} onPress={() => onPressFood(food)}>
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
