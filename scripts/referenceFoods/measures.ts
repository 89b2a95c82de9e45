import { roundHalfUp } from '../../src/helpers/decimal';
import { LIMITS } from '../../src/types/generated/limits';
import type { HouseholdMeasure } from '../../src/types/records';

interface Weight {
  /** Such as `.5 cup, chopped` or `5 crackers`. */
  description: string;
  grams: number;
}

/** Imperial weights, and yields of a whole purchase, tell a patient nothing that grams do not. */
const NOT_HOUSEHOLD =
  /^(oz|ounces?|lb|pound|g|grams?|cubic inch|milliliter)\b|yield from 1 lb|yields?\b(?! from)/i;

/** Listed after a food's other measure, since the first one is the default portion. */
const UNUSUAL_PREPARATION = /mashed|pureed|melted|whipped/;
const FLUID_OUNCES_PER_CUP = 8;

function toSingular(unit: string): string {
  return unit
    .replace(/(rr|tt|fr|nd)ies$/, '$1y')
    .replace(/(lea|hal)ves$/, '$1f')
    .replace(/(ch|to)es$/, '$1')
    .replace(/([^su])s$/, '$1');
}

/** The weight of one unit, named without its count or its parenthesised dimensions. */
function parseMeasure({ description, grams }: Weight): HouseholdMeasure | null {
  const [, countText, text = ''] = /^([\d.]+) (.+)$/.exec(description) ?? [];
  const count = Number(countText);
  if (!(count > 0) || NOT_HOUSEHOLD.test(text)) {
    return null;
  }
  if (text.startsWith('fl oz')) {
    return parseMeasure({ description: '1 cup', grams: (grams / count) * FLUID_OUNCES_PER_CUP });
  }
  const name = text
    .replace(/\(.*?(\)|$)|\bNLEA\b/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[ ,]*,/g, ',')
    .replace(/^[ ,]+|[ ,]+$/g, '')
    .replace(/^[a-z]+/, unit => (count > 1 ? toSingular(unit) : unit));
  const unitGrams = roundHalfUp(grams / count, 1);
  const { minimum, maximum } = LIMITS.HouseholdMeasure.grams;
  return name && unitGrams >= minimum && unitGrams <= maximum ? { name, grams: unitGrams } : null;
}

export function parseMeasures(weights: Weight[]): HouseholdMeasure[] {
  const rankWeight = ({ description }: Weight) =>
    Number(UNUSUAL_PREPARATION.test(description) || /^[\d.]+ fl oz/.test(description));
  return [...weights]
    .sort((left, right) => rankWeight(left) - rankWeight(right))
    .map(parseMeasure)
    .filter(measure => measure !== null);
}
