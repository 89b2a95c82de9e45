import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { NutrientsPer100 } from '../../domain/foods/food';
import { joinCaption } from '../../helpers/text';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

interface Props {
  food: NutrientsPer100 & { name: string };
  /** Where the food comes from, after the macros. */
  source?: string;
  onPress?(): void;
  /** More lines under the macros. */
  children?: ReactNode;
}

export function FoodRow({ food, source, onPress, children }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const macros = t('foods.macroSummary', {
    protein: formatNumber(food.protein100, 1),
    carb: formatNumber(food.carb100, 1),
    fat: formatNumber(food.fat100, 1),
  });
  return (
    <ListRow
      title={food.name}
      caption={joinCaption(macros, source)}
      onPress={onPress}
      trailing={
        <>
          <AppText variant="bodyStrong" color="primary">
            {formatNumber(food.kcal100)} {t('units.kcal')}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {t('foods.per100')}
          </AppText>
        </>
      }
    >
      {children}
    </ListRow>
  );
}
