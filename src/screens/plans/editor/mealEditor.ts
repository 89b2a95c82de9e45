import type { TextInput } from 'react-native';
import { createStore } from 'zustand/vanilla';
import {
  applyChanges,
  listItems,
  replaceEntry,
  revertChanges,
  type GramsChange,
} from '../../../domain/plans/mealEdits';
import type { Meal, MealItem } from '../../../types/records';

export type PlanSheetRequest = {
  kind: 'menu' | 'addMeal' | 'templates' | 'copyPlan' | 'saveTemplate' | 'energyNeeds' | 'fit';
};
export type MealSheetRequest = { kind: 'meal' | 'mealTime' | 'addFood'; mealId: string };
export type ItemSheetRequest = { kind: 'item' | 'addSubstitution'; mealId: string; itemId: string };
type SheetRequest = PlanSheetRequest | MealSheetRequest | ItemSheetRequest;

export interface MealsDraft {
  meals: Meal[];
  /** The text of each grams field that holds no valid amount, by item id. */
  invalidAmounts: Partial<Record<string, string>>;
}

interface EditorState extends MealsDraft {
  sheet: SheetRequest | null;
  /** What the last fit changed, for undoing it. */
  fitChanges: GramsChange[];
}

/**
 * The meals being edited. They are kept outside formik, so that a keystroke in one item neither
 * renders nor validates the rest of the plan.
 */
export class MealEditor {
  readonly state;
  /** The mounted grams fields by item id. */
  readonly amountInputs = new Map<string, TextInput>();

  constructor({ meals, invalidAmounts }: MealsDraft) {
    this.state = createStore<EditorState>(() => ({
      meals,
      invalidAmounts,
      sheet: null,
      fitChanges: [],
    }));
  }

  getMeals(): Meal[] {
    return this.state.getState().meals;
  }

  openSheet(sheet: SheetRequest): void {
    this.state.setState({ sheet });
  }

  closeSheet(): void {
    this.state.setState({ sheet: null });
  }

  replaceMeals(meals: Meal[]): void {
    this.state.setState({ meals, invalidAmounts: {}, fitChanges: [] });
  }

  updateMeals(transform: (meals: Meal[]) => Meal[]): void {
    this.state.setState({ meals: transform(this.getMeals()) });
  }

  updateMeal(mealId: string, changes: Partial<Meal>): void {
    this.updateMeals(meals =>
      meals.map(meal => (meal.id === mealId ? { ...meal, ...changes } : meal)),
    );
  }

  updateItems(mealId: string, transform: (items: MealItem[]) => MealItem[]): void {
    this.updateMeals(meals =>
      meals.map(meal => (meal.id === mealId ? { ...meal, items: transform(meal.items) } : meal)),
    );
  }

  replaceItem(mealId: string, item: MealItem): void {
    this.updateItems(mealId, items => replaceEntry(items, item));
  }

  /** Undefined marks the item's amount as valid. */
  setInvalidAmount(itemId: string, text: string | undefined): void {
    const { invalidAmounts } = this.state.getState();
    if (invalidAmounts[itemId] !== text) {
      this.state.setState({ invalidAmounts: { ...invalidAmounts, [itemId]: text } });
    }
  }

  findInvalidItem(): MealItem | undefined {
    const { meals, invalidAmounts } = this.state.getState();
    return listItems(meals).find(item => invalidAmounts[item.id] !== undefined);
  }

  /** Returns whether there was an invalid amount. */
  focusInvalidAmount(): boolean {
    const item = this.findInvalidItem();
    this.amountInputs.get(item?.id ?? '')?.focus();
    return item !== undefined;
  }

  focusNextAmount(itemId: string): void {
    const items = listItems(this.getMeals());
    const nextItem = items[items.findIndex(item => item.id === itemId) + 1];
    if (nextItem) {
      this.amountInputs.get(nextItem.id)?.focus();
    } else {
      this.amountInputs.get(itemId)?.blur();
    }
  }

  applyFit(fitChanges: GramsChange[]): void {
    this.state.setState({ meals: applyChanges(this.getMeals(), fitChanges), fitChanges });
  }

  undoFit(): void {
    const { meals, fitChanges } = this.state.getState();
    this.state.setState({ meals: revertChanges(meals, fitChanges), fitChanges: [] });
  }
}
