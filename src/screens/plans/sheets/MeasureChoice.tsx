import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFoodMeasures } from '../../../hooks/useFoodMeasures';
import type { FoodPortion, HouseholdMeasure } from '../../../types/records';

const getKey = (measure: HouseholdMeasure | null) =>
  measure ? `${measure.grams}/${measure.name}` : 'grams';

interface Props {
  portion: FoodPortion;
  onChange(measure: HouseholdMeasure | null): void;
}

/** Grams or one of the food's measures. It renders nothing for a food without measures. */
export function MeasureChoice({ portion, onChange }: Props) {
  const { t } = useTranslation();
  // The food may have lost the measure that the portion copied.
  const [originalMeasure] = useState(portion.measure);
  const measures = [null, originalMeasure, ...useFoodMeasures(portion.foodId)];
  const measuresByKey = new Map(measures.map(measure => [getKey(measure), measure]));
  if (measuresByKey.size === 1) {
    return null;
  }
  return (
    <SegmentedControl
      kind="radio"
      label={t('plans.item.measure')}
      value={getKey(portion.measure)}
      options={[...measuresByKey].map(([value, measure]) => ({
        value,
        label: measure?.name ?? t('plans.item.grams'),
      }))}
      onChange={key => onChange(measuresByKey.get(key) ?? null)}
    />
  );
}
