import { roundHalfUp } from '../../helpers/decimal';
import { LIMITS } from '../../types/generated/limits';
import type { Food, FoodPortion } from '../../types/records';
import { KCAL_PER_GRAM, MACROS, type Nutrient } from '../nutrients';

/** What an own food and a reference food have in common. */
export type LibraryFood = Omit<Food, 'createdAt' | 'updatedAt'>;
export type NutrientsPer100 = Pick<Food, `${Nutrient}100`>;

export const REFERENCE_ID_PREFIX = 'usda:';

const KILOJOULES_PER_KCAL = 4.184;
/** Fibre, alcohol and food-specific factors move the energy this far from the 4-4-9 estimate. */
const ENERGY_TOLERANCE = 0.25;
/** Without a measure, a portion is 100 g, or 30 g of a food as dense as nuts or oil. */
const DEFAULT_GRAMS = { regular: 100, dense: 30 };
const DENSE_KCAL_100 = 560;
/** A measure above either limit, such as a whole cake, is not one person's portion. */
const MAXIMUM_PORTION = { grams: 400, kcal: 320 };

export function isReferenceFoodId(foodId: string): boolean {
  return foodId.startsWith(REFERENCE_ID_PREFIX);
}

/** The energy in kcal if `kcal100` agrees with the macros only when read as kJ, else null. */
export function detectKilojoules(nutrients: NutrientsPer100): number | null {
  const macroKcal = MACROS.reduce(
    (sum, macro) => sum + nutrients[`${macro}100`] * KCAL_PER_GRAM[macro],
    0,
  );
  const convertedKcal = nutrients.kcal100 / KILOJOULES_PER_KCAL;
  const agreesWithMacros = Math.abs(convertedKcal - macroKcal) < macroKcal * ENERGY_TOLERANCE;
  return agreesWithMacros ? roundHalfUp(convertedKcal) : null;
}

/** One unit of the first measure that is a plausible portion, or a default weight. */
export function createDefaultPortion(food: LibraryFood): FoodPortion {
  const { id, name, kcal100, protein100, carb100, fat100, measures } = food;
  const measure = measures.find(
    ({ grams }) =>
      grams >= LIMITS.FoodPortion.grams.minimum &&
      grams <= MAXIMUM_PORTION.grams &&
      (grams * kcal100) / 100 <= MAXIMUM_PORTION.kcal,
  );
  return {
    foodId: id,
    foodName: name,
    kcal100,
    protein100,
    carb100,
    fat100,
    grams: measure?.grams ?? DEFAULT_GRAMS[kcal100 >= DENSE_KCAL_100 ? 'dense' : 'regular'],
    measure: measure ?? null,
  };
}
