import { useMemo } from 'react';
import { toSearchableFood, type SearchableFood } from '../domain/foods/search';
import { sortByName } from '../helpers/text';
import type { Food } from '../types/records';
import { usePracticeRecords } from './useRecords';

/** Saving one food then prepares that food only, however large the library is. */
const searchableFoods = new WeakMap<Food, SearchableFood>();

function getSearchableFood(food: Food): SearchableFood {
  const searchableFood = searchableFoods.get(food) ?? toSearchableFood(food);
  searchableFoods.set(food, searchableFood);
  return searchableFood;
}

/** The nutritionist's foods, sorted by name. */
export function useOwnFoods(): SearchableFood[] | undefined {
  const foods = usePracticeRecords('foods');
  return useMemo(() => foods && sortByName(foods).map(getSearchableFood), [foods]);
}
