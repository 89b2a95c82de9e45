import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { AllergyFlag } from '../../../components/foods/AllergyFlag';
import { IconButton } from '../../../components/IconButton';
import { InlineAction } from '../../../components/InlineAction';
import { usePlanFormatter } from '../../../components/plans/planFormatter';
import { colors, spacing } from '../../../constants/theme';
import { calculateTotals } from '../../../domain/nutrients';
import { suggestGrams } from '../../../domain/plans/substitutions';
import { joinCaption } from '../../../helpers/text';
import { LIMITS } from '../../../types/generated/limits';
import type { FoodPortion, MealItem } from '../../../types/records';
import { AmountRow } from '../editor/AmountRow';
import { GramsInput } from '../editor/GramsInput';
import { useAmountInput } from '../editor/useAmountInput';

interface RowProps {
  item: MealItem;
  substitute: FoodPortion;
  allergies: string;
  onChange(substitute: FoodPortion): void;
  onRemove(): void;
}

function SubstitutionRow({ item, substitute, allergies, onChange, onRemove }: RowProps) {
  const { t } = useTranslation();
  const { formatKcal, formatMeasure } = usePlanFormatter();
  const { error, inputProps } = useAmountInput({
    portion: substitute,
    changeGrams: (portion, grams) => ({ ...portion, grams }),
    onChange,
  });
  const suggestedGrams = suggestGrams(item, substitute) ?? substitute.grams;
  const caption = joinCaption(
    formatMeasure(substitute),
    formatKcal(calculateTotals([substitute]).kcal),
    suggestedGrams !== substitute.grams &&
      t('plans.substitutions.equalEnergy', { grams: suggestedGrams }),
  );
  const controls = (
    <>
      <GramsInput {...inputProps} foodName={substitute.foodName} error={error} />
      <View style={styles.removal}>
        <IconButton
          isPlain
          icon="close"
          color={colors.secondaryText}
          label={t('plans.substitutions.remove', { name: substitute.foodName })}
          onPress={onRemove}
        />
      </View>
    </>
  );
  return (
    <AmountRow controls={controls} error={error}>
      <AppText>{substitute.foodName}</AppText>
      <AppText variant="small" color="secondaryText">
        {caption}
      </AppText>
      <AllergyFlag foodName={substitute.foodName} allergies={allergies} />
    </AmountRow>
  );
}

interface Props {
  item: MealItem;
  allergies: string;
  onChange(substitutions: FoodPortion[]): void;
  onAdd(): void;
}

export function SubstitutionList({ item, allergies, onChange, onAdd }: Props) {
  const { t } = useTranslation();
  const { substitutions } = item;
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" role="heading">
        {t('plans.substitutions.title')}
      </AppText>
      <AppText variant="small" color="secondaryText" style={styles.hint}>
        {t('plans.substitutions.hint')}
      </AppText>
      {substitutions.map((substitute, index) => (
        <SubstitutionRow
          key={index}
          item={item}
          substitute={substitute}
          allergies={allergies}
          onChange={changed =>
            onChange(
              substitutions.map((other, otherIndex) => (otherIndex === index ? changed : other)),
            )
          }
          onRemove={() => onChange(substitutions.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      {substitutions.length < LIMITS.MealItem.substitutions.maxItems && (
        <InlineAction
          icon="plus-circle-outline"
          label={t('plans.substitutions.add')}
          onPress={onAdd}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4, gap: 0 },
  hint: { marginBottom: 4 },
  removal: { marginLeft: -spacing.xs, marginRight: -spacing.card },
});
