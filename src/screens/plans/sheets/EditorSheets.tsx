import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FoodPickerSheet } from '../../../components/foods/FoodPickerSheet';
import { DateTimePrompt } from '../../../components/form/DateTimePrompt';
import { createItem, positionMealByTime } from '../../../domain/plans/mealEdits';
import { addSubstitution } from '../../../domain/plans/substitutions';
import type { ItemSheetRequest, MealSheetRequest } from '../editor/mealEditor';
import type { PlanEditorController } from '../editor/usePlanEditor';
import { ItemSheet } from './ItemSheet';
import { MealSheet } from './MealSheet';
import { PlanSheets } from './PlanSheets';

interface MealSheetsProps {
  controller: PlanEditorController;
  request: MealSheetRequest | ItemSheetRequest;
}

function MealSheets({ controller: { editor, patient }, request }: MealSheetsProps) {
  const { t } = useTranslation();
  const { mealId } = request;
  const meal = useStore(editor.state, state => state.meals.find(({ id }) => id === mealId));
  const item = 'itemId' in request && meal?.items.find(({ id }) => id === request.itemId);
  const closeSheet = () => editor.closeSheet();
  if (!meal) {
    return null;
  }

  switch (request.kind) {
    case 'meal':
      return <MealSheet editor={editor} meal={meal} />;
    case 'mealTime':
      return (
        <DateTimePrompt
          mode="time"
          title={meal.name}
          value={meal.time}
          onSelect={time =>
            editor.updateMeals(meals => positionMealByTime(meals, { ...meal, time }))
          }
          onClose={closeSheet}
        />
      );
    case 'addFood':
      return (
        <FoodPickerSheet
          patient={patient}
          title={t('plans.item.addTo', { name: meal.name })}
          onSelect={portion => editor.updateItems(mealId, items => [...items, createItem(portion)])}
          onClose={closeSheet}
        />
      );
    case 'item':
      return (
        item && <ItemSheet editor={editor} meal={meal} item={item} allergies={patient.allergies} />
      );
    case 'addSubstitution':
      return (
        item && (
          <FoodPickerSheet
            patient={patient}
            title={t('plans.substitutions.pickerTitle', { name: item.foodName })}
            onSelect={portion => {
              editor.replaceItem(mealId, addSubstitution(item, portion));
              editor.openSheet({ ...request, kind: 'item' });
            }}
            onClose={closeSheet}
          />
        )
      );
  }
}

interface Props {
  controller: PlanEditorController;
  onCollapseDetails(): void;
}

/** The editor's one open sheet, if any. */
export function EditorSheets({ controller, onCollapseDetails }: Props) {
  const request = useStore(controller.editor.state, state => state.sheet);
  if (!request) {
    return null;
  }
  return 'mealId' in request ? (
    <MealSheets controller={controller} request={request} />
  ) : (
    <PlanSheets controller={controller} kind={request.kind} onCollapseDetails={onCollapseDetails} />
  );
}
