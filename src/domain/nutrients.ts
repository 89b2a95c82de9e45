/** Sums are exact decimals and are rounded once, half up, for display. */
import Big from 'big.js';
import { roundHalfUp, sumDecimals } from '../helpers/decimal';
import type { FoodPortion } from '../types/records';

export const MACROS = ['protein', 'carb', 'fat'] as const;
export const KCAL_PER_GRAM = { protein: 4, carb: 4, fat: 9 } as const;

export type Macro = (typeof MACROS)[number];
export type Nutrient = Macro | 'kcal';
export type Portion = Pick<FoodPortion, 'grams' | `${Nutrient}100`>;

/** Energy in whole kcal and macros in grams to one decimal. */
export interface NutrientTotals extends Record<Nutrient, number> {
  /** Each macro's whole-number percentage of the energy from macros. */
  energyShares: Record<Macro, number>;
}

function sumNutrient(portions: readonly Portion[], nutrient: Nutrient): Big {
  return sumDecimals(
    portions.map(portion => new Big(portion.grams).times(portion[`${nutrient}100`])),
  ).times(0.01);
}

function mapMacros<Value>(getValue: (macro: Macro) => Value): Record<Macro, Value> {
  return { protein: getValue('protein'), carb: getValue('carb'), fat: getValue('fat') };
}

export function calculateTotals(portions: readonly Portion[]): NutrientTotals {
  const grams = mapMacros(macro => sumNutrient(portions, macro));
  const energy = mapMacros(macro => grams[macro].times(KCAL_PER_GRAM[macro]));
  const macroEnergy = sumDecimals(Object.values(energy));
  return {
    kcal: roundHalfUp(sumNutrient(portions, 'kcal')),
    ...mapMacros(macro => roundHalfUp(grams[macro], 1)),
    energyShares: mapMacros(macro =>
      macroEnergy.eq(0) ? 0 : roundHalfUp(energy[macro].times(100).div(macroEnergy)),
    ),
  };
}

export function calculateDayTotals(
  meals: readonly { items: readonly Portion[] }[],
): NutrientTotals {
  return calculateTotals(meals.flatMap(meal => meal.items));
}
