import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AllergyFlag } from '../../../components/foods/AllergyFlag';
import { Icon } from '../../../components/Icon';
import { usePlanFormatter } from '../../../components/plans/planFormatter';
import { Touchable } from '../../../components/Touchable';
import { colors, TOUCH_TARGET } from '../../../constants/theme';
import { findAllergyMatches } from '../../../domain/foods/allergies';
import { calculateTotals } from '../../../domain/nutrients';
import { changeItemGrams } from '../../../domain/plans/substitutions';
import { joinCaption } from '../../../helpers/text';
import type { MealItem } from '../../../types/records';
import { AmountRow } from './AmountRow';
import { GramsInput } from './GramsInput';
import type { MealEditor } from './mealEditor';
import { useAmountInput } from './useAmountInput';

/** Names a substitution in its item's row when it matches a restriction. */
const FlaggedSubstitution = memo(function FlaggedSubstitution(props: {
  foodName: string;
  allergies: string;
}) {
  const { t } = useTranslation();
  return findAllergyMatches(props.foodName, props.allergies).length > 0 ? (
    <>
      <AppText variant="small" color="secondaryText">
        {t('plans.substitutions.or', { name: props.foodName })}
      </AppText>
      <AllergyFlag {...props} />
    </>
  ) : null;
});

interface Props {
  editor: MealEditor;
  mealId: string;
  item: MealItem;
  invalidText: string | undefined;
  allergies: string;
}

export const ItemRow = memo(function ItemRow(props: Props) {
  const { editor, mealId, item, invalidText, allergies } = props;
  const { t } = useTranslation();
  const { formatKcal, formatMeasure } = usePlanFormatter();
  const input = useRef<TextInput>(null);
  const { error, inputProps } = useAmountInput({
    portion: item,
    invalidText,
    changeGrams: changeItemGrams,
    onChange(changedItem, text) {
      editor.replaceItem(mealId, changedItem);
      editor.setInvalidAmount(item.id, text);
    },
  });

  useEffect(() => {
    if (input.current) {
      editor.amountInputs.set(item.id, input.current);
    }
    return () => void editor.amountInputs.delete(item.id);
  }, [editor, item.id]);

  const substitutionCount = item.substitutions.length;
  const caption = joinCaption(
    formatMeasure(item),
    formatKcal(calculateTotals([item]).kcal),
    substitutionCount > 0 && t('plans.substitutions.count', { count: substitutionCount }),
    item.isLocked && t('plans.item.locked'),
  );
  const controls = (
    <>
      {item.isLocked && <Icon name="lock" size={16} color={colors.secondaryText} />}
      <GramsInput
        {...inputProps}
        ref={input}
        foodName={item.foodName}
        error={error}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => editor.focusNextAmount(item.id)}
      />
    </>
  );
  return (
    <AmountRow controls={controls} error={error}>
      <Touchable
        style={styles.text}
        onPress={() => editor.openSheet({ kind: 'item', mealId, itemId: item.id })}
      >
        <AppText>{item.foodName}</AppText>
        <AppText variant="small" color="secondaryText">
          {caption}
        </AppText>
        <AllergyFlag foodName={item.foodName} allergies={allergies} />
        {item.substitutions.map(({ foodName }, index) => (
          <FlaggedSubstitution key={index} foodName={foodName} allergies={allergies} />
        ))}
      </Touchable>
    </AmountRow>
  );
});

const styles = StyleSheet.create({ text: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
