import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PickerField } from '../../../components/form/PickerField';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { copyMeal } from '../../../domain/plans/mealEdits';
import { LIMITS } from '../../../types/generated/limits';
import type { Meal } from '../../../types/records';
import type { MealEditor } from '../editor/mealEditor';
import { EntryActions } from './EntryActions';
import { NameField } from './NameField';

/** Edits apply as they are typed, so closing the sheet loses nothing. */
export function MealSheet({ editor, meal }: { editor: MealEditor; meal: Meal }) {
  const { t } = useTranslation();
  const [instructions, setInstructions] = useState(meal.instructions);

  function changeInstructions(text: string) {
    setInstructions(text);
    editor.updateMeal(meal.id, { instructions: text.trim() });
  }

  return (
    <Sheet
      title={meal.name}
      onClose={() => editor.closeSheet()}
      renderFooter={closeSheet => <Button label={t('common.done')} onPress={closeSheet} />}
    >
      {closeSheet => (
        <>
          <Card>
            <NameField
              label={t('plans.meal.name')}
              initialName={meal.name}
              maxLength={LIMITS.Meal.name.maxLength}
              onChange={name => editor.updateMeal(meal.id, { name })}
            />
            <PickerField
              label={t('plans.meal.time')}
              text={meal.time}
              placeholder={t('common.choose')}
              icon="clock-outline"
              onPress={() =>
                closeSheet(() => editor.openSheet({ kind: 'mealTime', mealId: meal.id }))
              }
            />
            <TextField
              multiline
              label={t('plans.meal.instructions')}
              hint={t('plans.details.instructionsHint')}
              value={instructions}
              maxLength={LIMITS.Meal.instructions.maxLength}
              onChangeText={changeInstructions}
            />
          </Card>
          <EntryActions
            entry={meal}
            name={meal.name}
            entries={editor.getMeals()}
            maximumCount={LIMITS.PlanValues.meals.maxItems}
            copyEntry={copyMeal}
            updateEntries={transform => editor.updateMeals(transform)}
            closeSheet={closeSheet}
          />
        </>
      )}
    </Sheet>
  );
}
