import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { InlineAction } from '../../../components/InlineAction';
import { MealTotalsHeading } from '../../../components/plans/MealHeading';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing, TOUCH_TARGET } from '../../../constants/theme';
import { LIMITS } from '../../../types/generated/limits';
import type { Meal } from '../../../types/records';
import { ItemRow } from './ItemRow';
import type { MealEditor } from './mealEditor';

const MAXIMUM_MEALS = LIMITS.PlanValues.meals.maxItems;
const MAXIMUM_ITEMS = LIMITS.Meal.items.maxItems;

interface Props {
  editor: MealEditor;
  allergies: string;
}

const EditableMeal = memo(function EditableMeal({
  editor,
  meal,
  allergies,
}: Props & { meal: Meal }) {
  const { t } = useTranslation();
  const invalidAmounts = useStore(editor.state, state => state.invalidAmounts);
  const mealId = meal.id;
  return (
    <Card style={styles.meal}>
      <Touchable
        accessibilityHint={t('plans.meal.edit', { name: meal.name })}
        onPress={() => editor.openSheet({ kind: 'meal', mealId })}
        style={styles.heading}
      >
        <MealTotalsHeading meal={meal} />
        <Icon name="dots-vertical" size={24} color={colors.secondaryText} />
      </Touchable>
      {meal.instructions ? (
        <AppText variant="caption" color="secondaryText" numberOfLines={3}>
          {meal.instructions}
        </AppText>
      ) : null}
      {meal.items.map(item => (
        <ItemRow
          key={item.id}
          editor={editor}
          mealId={mealId}
          item={item}
          invalidText={invalidAmounts[item.id]}
          allergies={allergies}
        />
      ))}
      {meal.items.length < MAXIMUM_ITEMS ? (
        <InlineAction
          icon="plus-circle-outline"
          label={t('plans.item.add')}
          spokenLabel={t('plans.item.addTo', { name: meal.name })}
          onPress={() => editor.openSheet({ kind: 'addFood', mealId })}
        />
      ) : (
        <LimitNote text={t('plans.item.limit', { maximum: MAXIMUM_ITEMS })} />
      )}
    </Card>
  );
});

function LimitNote({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="secondaryText" align="center" style={styles.limit}>
      {text}
    </AppText>
  );
}

const AddMealButton = memo(function AddMealButton({ editor }: Pick<Props, 'editor'>) {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      icon="plus"
      label={t('plans.meal.add')}
      onPress={() => editor.openSheet({ kind: 'addMeal' })}
    />
  );
});

export const MealList = memo(function MealList({ editor, allergies }: Props) {
  const { t } = useTranslation();
  const meals = useStore(editor.state, state => state.meals);
  return (
    <>
      {meals.map(meal => (
        <EditableMeal key={meal.id} editor={editor} meal={meal} allergies={allergies} />
      ))}
      {meals.length < MAXIMUM_MEALS ? (
        <AddMealButton editor={editor} />
      ) : (
        <LimitNote text={t('plans.meal.limit', { maximum: MAXIMUM_MEALS })} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  meal: { paddingBottom: 4, gap: 0 },
  heading: {
    minHeight: TOUCH_TARGET,
    marginRight: -8,
    marginBottom: 4,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 2,
  },
  limit: { paddingVertical: spacing.sm },
});
