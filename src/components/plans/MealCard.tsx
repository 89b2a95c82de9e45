import type { Meal } from '../../types/records';

// PLACEHOLDER
export function MealCard(_props: { meal: Meal; isNext?: boolean; showsTotals?: boolean }) {
  return null;
}
