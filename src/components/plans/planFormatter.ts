import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { describeMeasureCount } from '../../domain/plans/measureCount';
import type { Macro } from '../../domain/nutrients';
import type { Formatter } from '../../helpers/formatter';
import type { FoodPortion } from '../../types/records';

export function createPlanFormatter(t: TFunction, { formatNumber, formatDecimal }: Formatter) {
  const formatGrams = (grams: number) => t('plans.grams', { grams: formatDecimal(grams) });

  /** `2 slices`, or null for a portion that is told in grams only. */
  function formatMeasure({ grams, measure }: FoodPortion): string | null {
    const count = measure && describeMeasureCount(grams, measure);
    if (!count) {
      return null;
    }
    return count.isApproximate
      ? t('plans.amount.approximate', { measure: count.text })
      : count.text;
  }

  return {
    formatGrams,
    formatMeasure,
    formatKcal: (kcal: number) => t('plans.kcal', { kcal: formatNumber(kcal) }),
    /** Always one decimal: `42.0 g`. */
    formatMacroGrams: (grams: number) => t('plans.grams', { grams: formatNumber(grams, 1) }),
    /** `2 slices (50 g)` or `50 g`. */
    formatAmount(portion: FoodPortion): string {
      const measure = formatMeasure(portion);
      const grams = formatGrams(portion.grams);
      return measure ? t('plans.amount.withGrams', { measure, grams }) : grams;
    },
    /** `P 4.1 · C 42.0 · F 0.5`. */
    formatMacros: ({ protein, carb, fat }: Record<Macro, number>) =>
      t('plans.macroLine', {
        protein: formatNumber(protein, 1),
        carb: formatNumber(carb, 1),
        fat: formatNumber(fat, 1),
      }),
  };
}

export function usePlanFormatter() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createPlanFormatter(t, formatter), [t, formatter]);
}
