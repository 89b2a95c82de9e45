import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { getMealIcon } from '../../../components/plans/MealHeading';
import { createMeal, positionMealByTime } from '../../../domain/plans/mealEdits';
import type { Meal } from '../../../types/records';
import type { MealEditor, MealSheetRequest } from '../editor/mealEditor';

const PRESETS = [
  ['breakfast', '07:30'],
  ['morningSnack', '10:00'],
  ['lunch', '12:30'],
  ['afternoonSnack', '16:00'],
  ['dinner', '19:30'],
  ['supper', '21:30'],
] as const;
const DEFAULT_TIME = '12:00';

export function AddMealSheet({ editor, onAdd }: { editor: MealEditor; onAdd(): void }) {
  const { t } = useTranslation();

  /** The new meal can be off screen, so the sheet for its next step opens at once. */
  function addMeal(meal: Meal, nextSheet: MealSheetRequest['kind']) {
    editor.updateMeals(meals => positionMealByTime(meals, meal));
    onAdd();
    editor.openSheet({ kind: nextSheet, mealId: meal.id });
  }

  const presetActions = PRESETS.map(([key, time]) => {
    const name = t(`plans.meal.presets.${key}`);
    return {
      label: name,
      caption: time,
      icon: getMealIcon(time),
      onPress: () => addMeal(createMeal(name, time), 'addFood'),
    };
  });
  return (
    <MenuSheet
      title={t('plans.meal.add')}
      onClose={() => editor.closeSheet()}
      actions={[
        ...presetActions,
        {
          label: t('plans.meal.other'),
          caption: t('plans.meal.otherCaption'),
          icon: 'pencil-outline',
          onPress: () => addMeal(createMeal(t('plans.meal.defaultName'), DEFAULT_TIME), 'meal'),
        },
      ]}
    />
  );
}
