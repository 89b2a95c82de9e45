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

/** Edits apply as they are typed, so closing the sheet loses nothing. */
export function MealSheet({ editor, meal }: { editor: MealEditor; meal: Meal }) {
  const { t } = useTranslation();
  const [originalName] = useState(meal.name);
  const [name, setName] = useState(meal.name);
  const [instructions, setInstructions] = useState(meal.instructions);

  function changeName(text: string) {
    setName(text);
    editor.updateMeal(meal.id, { name: text.trim() || originalName });
  }

  function changeInstructions(text: string) {
    setInstructions(text);
    editor.updateMeal(meal.id, { instructions: text.trim() });
  }

  return (
    <Sheet title={meal.name} onClose={() => editor.closeSheet()}>
      {closeSheet => (
        <>
          <Card>
            <TextField
              label={t('plans.meal.name')}
              value={name}
              placeholder={originalName}
              maxLength={LIMITS.Meal.name.maxLength}
              selectTextOnFocus
              onChangeText={changeName}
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
          <Button label={t('common.done')} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
