import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { calculateTotals } from '../../domain/nutrients';
import { joinCaption } from '../../helpers/text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ClockTime, Meal } from '../../types/records';
import { AppText } from '../AppText';
import { IconDisc } from '../Disc';
import type { IconName } from '../Icon';
import { usePlanFormatter } from './planFormatter';

const ICONS_BY_START_TIME: [ClockTime, IconName][] = [
  ['21:00', 'weather-night'],
  ['18:00', 'pot-steam-outline'],
  ['14:30', 'food-apple-outline'],
  ['11:00', 'silverware-fork-knife'],
  ['09:30', 'food-apple-outline'],
  ['04:00', 'coffee-outline'],
];

export function getMealIcon(time: ClockTime): IconName {
  return ICONS_BY_START_TIME.find(([startTime]) => time >= startTime)?.[1] ?? 'weather-night';
}

interface Props {
  meal: Meal;
  caption?: string;
  secondCaption?: string;
  trailing: ReactNode;
}

export function MealHeading({ meal, caption, secondCaption, trailing }: Props) {
  const isStacked = useHasLargeText();
  return (
    <View style={styles.heading}>
      {!isStacked && <IconDisc icon={getMealIcon(meal.time)} size={caption ? 40 : 34} />}
      <View style={styles.text}>
        <View style={!isStacked && styles.titleRow}>
          <AppText variant="heading" role="heading" style={!isStacked && styles.text}>
            {meal.name}
          </AppText>
          <View style={isStacked && styles.stackedTrailing}>{trailing}</View>
        </View>
        {caption ? (
          <AppText variant="small" color="secondaryText">
            {caption}
          </AppText>
        ) : null}
        {secondCaption ? (
          <AppText variant="small" color="secondaryText">
            {secondCaption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

/** The meal's name with its time, energy, macros and their shares of that energy. */
export function MealTotalsHeading({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  const { formatKcal, formatMacros } = usePlanFormatter();
  const totals = calculateTotals(meal.items);
  const hasShares = Object.values(totals.energyShares).some(share => share > 0);
  return (
    <MealHeading
      meal={meal}
      caption={joinCaption(meal.time, formatMacros(totals))}
      secondCaption={hasShares ? t('plans.meal.energyShares', totals.energyShares) : undefined}
      trailing={
        <AppText variant="bodyStrong" color="primary">
          {formatKcal(totals.kcal)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  text: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start' },
});
