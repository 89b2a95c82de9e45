import type { FoodPortion, MealItem } from '../../types/records';
import { roundToStep } from './portionSteps';

/** The grams of `substitute` with the energy of `item`. Null when either has no energy. */
export function suggestGrams(item: FoodPortion, substitute: FoodPortion): number | null {
  if (item.kcal100 === 0 || substitute.kcal100 === 0) {
    return null;
  }
  return roundToStep((item.grams * item.kcal100) / substitute.kcal100);
}

function applySuggestion(item: FoodPortion, substitute: FoodPortion): FoodPortion {
  return { ...substitute, grams: suggestGrams(item, substitute) ?? substitute.grams };
}

export function addSubstitution(item: MealItem, substitute: FoodPortion): MealItem {
  return { ...item, substitutions: [...item.substitutions, applySuggestion(item, substitute)] };
}

/** A substitution at its suggested grams follows the item; one that was set by hand stays. */
export function changeItemGrams(item: MealItem, grams: number): MealItem {
  const changedItem = { ...item, grams };
  const substitutions = item.substitutions.map(substitute =>
    substitute.grams === suggestGrams(item, substitute)
      ? applySuggestion(changedItem, substitute)
      : substitute,
  );
  return { ...changedItem, substitutions };
}
