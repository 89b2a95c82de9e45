/** Immutable edits. Whatever an edit does not touch keeps its identity, for memoised rows. */
import { v4 as createUuid } from 'uuid';
import type { ClockTime, FoodPortion, Meal, MealItem } from '../../types/records';

interface Identified {
  id: string;
}

export function insertEntry<T>(entries: readonly T[], index: number, entry: T): T[] {
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}

export function removeEntry<T extends Identified>(entries: readonly T[], id: string): T[] {
  return entries.filter(entry => entry.id !== id);
}

export function replaceEntry<T extends Identified>(entries: readonly T[], replacement: T): T[] {
  return entries.map(entry => (entry.id === replacement.id ? replacement : entry));
}

export function moveEntry<T extends Identified>(entries: readonly T[], entry: T, index: number) {
  return insertEntry(removeEntry(entries, entry.id), index, entry);
}

export function createMeal(name: string, time: ClockTime): Meal {
  return { id: createUuid(), name, time, instructions: '', items: [] };
}

export function createItem(portion: FoodPortion): MealItem {
  return { ...portion, id: createUuid(), isLocked: false, substitutions: [] };
}

export function copyItem(item: MealItem): MealItem {
  return { ...item, id: createUuid() };
}

export function copyMeal(meal: Meal): Meal {
  return { ...meal, id: createUuid(), items: meal.items.map(copyItem) };
}

/** Free text can be about the other patient, so it is never copied. */
export function copyMealsOfOtherPatient(meals: readonly Meal[]): Meal[] {
  return meals.map(meal => ({ ...copyMeal(meal), instructions: '' }));
}

/** Adds or moves `meal` to just before the first later meal. */
export function positionMealByTime(meals: readonly Meal[], meal: Meal): Meal[] {
  const otherMeals = removeEntry(meals, meal.id);
  const laterIndex = otherMeals.findIndex(other => other.time > meal.time);
  return insertEntry(otherMeals, laterIndex === -1 ? otherMeals.length : laterIndex, meal);
}

export function listItems(meals: readonly Meal[]): MealItem[] {
  return meals.flatMap(meal => meal.items);
}

export interface GramsChange {
  before: MealItem;
  after: MealItem;
}

function replaceItems(meals: readonly Meal[], replacements: Map<MealItem, MealItem>): Meal[] {
  return meals.map(meal => ({
    ...meal,
    items: meal.items.map(item => replacements.get(item) ?? item),
  }));
}

export function applyChanges(meals: readonly Meal[], changes: readonly GramsChange[]): Meal[] {
  return replaceItems(meals, new Map(changes.map(({ before, after }) => [before, after])));
}

/** An item that was edited since `applyChanges` keeps that edit. */
export function revertChanges(meals: readonly Meal[], changes: readonly GramsChange[]): Meal[] {
  return replaceItems(meals, new Map(changes.map(({ before, after }) => [after, before])));
}
