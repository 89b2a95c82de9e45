import type { Plan } from '../../types/records';
import { KCAL_PER_GRAM, mapMacros, type Nutrient } from '../nutrients';

/** Energy in kcal and macros in grams per day. Null means no target. */
export type DailyTargets = Record<Nutrient, number | null>;

/** A g/kg target needs `weightKg`, and a percent target needs `kcalTarget`. */
export function resolveDailyTargets(
  kcalTarget: number | null,
  macroTargets: Plan['macroTargets'],
  weightKg: number | undefined,
): DailyTargets {
  const grams = mapMacros(macro => {
    const amount = macroTargets?.[macro] ?? null;
    if (amount === null) {
      return null;
    }
    if (macroTargets?.unit === 'gramsPerKg') {
      return weightKg === undefined ? null : amount * weightKg;
    }
    return kcalTarget === null ? null : (kcalTarget * amount) / 100 / KCAL_PER_GRAM[macro];
  });
  return { kcal: kcalTarget, ...grams };
}
