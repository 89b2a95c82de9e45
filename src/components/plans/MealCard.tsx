import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { FoodPortion, Meal } from '../../types/records';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { AllergyFlag } from '../foods/AllergyFlag';
import { Notice } from '../Notice';
import { MealHeading, MealTotalsHeading } from './MealHeading';
import { usePlanFormatter } from './planFormatter';

interface PortionLineProps {
  portion: FoodPortion;
  allergies: string;
  isSubstitution?: boolean;
}

function PortionLine({ portion, allergies, isSubstitution }: PortionLineProps) {
  const { t } = useTranslation();
  const { formatAmount } = usePlanFormatter();
  const isStacked = useHasLargeText();
  return (
    <View accessible style={isSubstitution && styles.substitution}>
      <View style={!isStacked && styles.line}>
        <AppText
          variant={isSubstitution ? 'caption' : 'body'}
          color={isSubstitution ? 'secondaryText' : 'text'}
          style={!isStacked && styles.name}
        >
          {isSubstitution
            ? t('plans.substitutions.or', { name: portion.foodName })
            : portion.foodName}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          align={isStacked ? undefined : 'right'}
          style={!isStacked && styles.amount}
        >
          {formatAmount(portion)}
        </AppText>
      </View>
      <AllergyFlag foodName={portion.foodName} allergies={allergies} />
    </View>
  );
}

interface Props {
  meal: Meal;
  /** Marks the patient's next meal of the day. */
  isNext?: boolean;
  /** Flags the foods that match. */
  allergies?: string;
  showsTotals?: boolean;
}

/** A read-only meal. The patient's app shows it too, so it reads nothing from the practice. */
export function MealCard({ meal, isNext, allergies = '', showsTotals }: Props) {
  const { t } = useTranslation();
  const time = isNext ? (
    <Chip tone="success" label={t('plans.meal.next', { time: meal.time })} />
  ) : (
    <AppText variant="caption" color="secondaryText">
      {meal.time}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      {showsTotals ? (
        <MealTotalsHeading meal={meal} />
      ) : (
        <MealHeading meal={meal} trailing={time} />
      )}
      {meal.items.map(item => (
        <View key={item.id} style={styles.item}>
          <PortionLine portion={item} allergies={allergies} />
          {item.substitutions.map((substitution, index) => (
            <PortionLine key={index} portion={substitution} allergies={allergies} isSubstitution />
          ))}
        </View>
      ))}
      {meal.items.length === 0 && !meal.instructions && (
        <AppText variant="caption" color="secondaryText">
          {t('plans.meal.empty')}
        </AppText>
      )}
      {meal.instructions ? (
        <Notice tone="neutral" icon="text-box-outline">
          {meal.instructions}
        </Notice>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  item: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  substitution: { paddingLeft: spacing.card },
  name: { flex: 1 },
  amount: { maxWidth: '55%' },
});
