import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { NutrientsPer100 } from '../../domain/foods/food';
import { mapMacros } from '../../domain/nutrients';
import { joinCaption } from '../../helpers/text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { usePlanFormatter } from '../plans/planFormatter';
import { Touchable } from '../Touchable';

interface Props {
  food: NutrientsPer100 & { name: string };
  /** Where the food comes from, after the macros. */
  source?: string;
  onPress?(): void;
  /** More lines under the macros. */
  children?: ReactNode;
}

/** Unlike `ListRow`, it never truncates: table names differ in their last words, as raw or cooked. */
export function FoodRow({ food, source, onPress, children }: Props) {
  const { t } = useTranslation();
  const { formatKcal, formatMacros } = usePlanFormatter();
  const isStacked = useHasLargeText();
  const macros = formatMacros(mapMacros(macro => food[`${macro}100`]));
  const content = (
    <>
      <View style={!isStacked && styles.text}>
        <AppText variant="bodyStrong">{food.name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinCaption(macros, source)}
        </AppText>
        {children}
      </View>
      <View style={isStacked ? styles.stackedEnergy : styles.energy}>
        <AppText variant="bodyStrong" color="primary">
          {formatKcal(food.kcal100)}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {t('foods.per100')}
        </AppText>
      </View>
    </>
  );
  const style = [styles.row, !isStacked && styles.sideBySide];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  energy: { alignItems: 'flex-end', gap: 2 },
  stackedEnergy: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
});
