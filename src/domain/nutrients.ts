/** Sums are exact decimals and are rounded once, half up, for display. */
import Big from 'big.js';
import { divideHalfUp, roundHalfUp, sumDecimals } from '../helpers/decimal';
import type { FoodPortion } from '../types/records';

export const MACROS = ['protein', 'carb', 'fat'] as const;
export const KCAL_PER_GRAM = { protein: 4, carb: 4, fat: 9 } as const;

export type Macro = (typeof MACROS)[number];
export type Nutrient = Macro | 'kcal';
type Portion = Pick<FoodPortion, 'grams' | `${Nutrient}100`>;

/** Energy in whole kcal and macros in grams to one decimal. */
export interface NutrientTotals extends Record<Nutrient, number> {
  /** Each macro's whole-number percentage of the energy from macros. */
  energyShares: Record<Macro, number>;
}

type ExactSums = Record<Nutrient, Big>;

export function mapMacros<Value>(getValue: (macro: Macro) => Value): Record<Macro, Value> {
  return { protein: getValue('protein'), carb: getValue('carb'), fat: getValue('fat') };
}

function mapNutrients(getValue: (nutrient: Nutrient) => Big): ExactSums {
  return { kcal: getValue('kcal'), ...mapMacros(getValue) };
}

function addSums(sums: readonly ExactSums[]): ExactSums {
  return mapNutrients(nutrient => sumDecimals(sums.map(sum => sum[nutrient])));
}

/** Portions and their lists are immutable, so an edit recalculates only what it replaced. */
function memoizeSums<Key extends object>(calculateSums: (key: Key) => ExactSums) {
  const cache = new WeakMap<Key, ExactSums>();
  return (key: Key) => {
    const sums = cache.get(key) ?? calculateSums(key);
    cache.set(key, sums);
    return sums;
  };
}

const sumPortion = memoizeSums((portion: Portion) =>
  mapNutrients(nutrient => new Big(portion.grams).times(portion[`${nutrient}100`]).times(0.01)),
);
const sumPortions = memoizeSums((portions: readonly Portion[]) =>
  addSums(portions.map(sumPortion)),
);

function roundSums(sums: ExactSums): NutrientTotals {
  const energy = mapMacros(macro => sums[macro].times(KCAL_PER_GRAM[macro]));
  const macroEnergy = sumDecimals(Object.values(energy));
  return {
    kcal: roundHalfUp(sums.kcal),
    ...mapMacros(macro => roundHalfUp(sums[macro], 1)),
    energyShares: mapMacros(macro =>
      macroEnergy.eq(0) ? 0 : divideHalfUp(energy[macro].times(100), macroEnergy),
    ),
  };
}

export function calculateTotals(portions: readonly Portion[]): NutrientTotals {
  return roundSums(sumPortions(portions));
}

/** The energy of `calculateTotals`, without the cost of its shares. */
export function calculateKcal(portions: readonly Portion[]): number {
  return roundHalfUp(sumDecimals(portions.map(portion => sumPortion(portion).kcal)));
}

export function calculateDayTotals(
  meals: readonly { items: readonly Portion[] }[],
): NutrientTotals {
  return roundSums(addSums(meals.map(meal => sumPortions(meal.items))));
}
