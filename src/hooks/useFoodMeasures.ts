import { isReferenceFoodId } from '../domain/foods/food';
import type { HouseholdMeasure } from '../types/records';
import { useRecord } from './useRecords';

const NO_MEASURES: HouseholdMeasure[] = [];

/** The measures of an own or a reference food; none while it loads or once it is deleted. */
export function useFoodMeasures(foodId: string): HouseholdMeasure[] {
  const ownFood = useRecord('foods', isReferenceFoodId(foodId) ? undefined : foodId);
  return ownFood?.measures ?? NO_MEASURES;
}
