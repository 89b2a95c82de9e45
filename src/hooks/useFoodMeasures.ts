import { useMemo } from 'react';
import { isReferenceFoodId } from '../domain/foods/food';
import type { HouseholdMeasure } from '../types/records';
import { useRecord } from './useRecords';
import { useReferenceCatalog } from './useReferenceCatalog';

const NO_MEASURES: HouseholdMeasure[] = [];

/** The measures of an own or a reference food; none while it loads or once it is deleted. */
export function useFoodMeasures(foodId: string): HouseholdMeasure[] {
  const isReference = isReferenceFoodId(foodId);
  const ownFood = useRecord('foods', isReference ? undefined : foodId);
  const catalog = useReferenceCatalog(isReference);
  const referenceFood = useMemo(
    () => (isReference ? catalog?.foods.find(food => food.id === foodId) : undefined),
    [catalog, foodId, isReference],
  );
  return (ownFood ?? referenceFood)?.measures ?? NO_MEASURES;
}
