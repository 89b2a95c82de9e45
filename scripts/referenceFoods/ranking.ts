/** Estimates from a food's name and metadata how far it is from the plain, everyday form. */
import { tokenizeText } from '../../src/domain/foods/words';
import type { SourceFood } from './sourceFoods';

/** The foods of commonFoods.csv cost 0, and every other food at least this much. */
const MINIMUM_COST = 10;
const COSTS = { qualifier: 2, processing: 4, outsideSurvey: 5, brand: 8, specialGroup: 10 };

/** Baby foods, fast foods, meals and entrees, Native American foods, restaurant foods. */
const SPECIAL_GROUPS = new Set(['0300', '2100', '2200', '3500', '3600']);

const CATEGORY_PREFIX =
  /^(Beverages|Cereals|Crustaceans|Fish|Melons|Mollusks|Nuts|Seeds|Spices), (.*)/;

/** Phrases that describe the ordinary form of a food, so they do not count as qualifiers. */
const NEUTRAL_PHRASES = new RegExp(
  [
    String.raw`\(.*?\)`,
    'broilers? or fryers|hard-boiled',
    'meat only|skinless|boneless|separable lean only|all grades|trimmed to \\S+ fat',
    String.raw`(with|without) added vitamin.*|without salt|with skin|flesh and skin|[\d.]+% milkfat`,
    'all commercial varieties|year round average|mature seeds|long-grain|commercially prepared',
    'prepared with tap water|salad or cooking|dry heat|mixed species|all types|red or green',
  ].join('|'),
  'gi',
);
const NEUTRAL_WORDS = new Set(
  tokenizeText(`raw fresh whole plain regular fluid ripe cooked boiled drained roasted baked grilled
    brewed enriched and or with`),
);
const PROCESSING_WORDS = new Set(
  tokenizeText(`canned frozen dried dry dehydrated powder imitation substitute mix instant sweetened
    breaded fried flavored concentrate condensed human cured sausage bologna`),
);

/** `Fish, salmon, raw` becomes `salmon, raw, Fish`, so that it ranks as a salmon. */
export function moveCategoryToEnd(name: string): string {
  return name.replace(CATEGORY_PREFIX, '$2, $1');
}

export function calculateBaseCost(food: SourceFood): number {
  const description = food.name.replace(CATEGORY_PREFIX, '$2').replace(NEUTRAL_PHRASES, '');
  const qualifiers = tokenizeText(description).filter(word => !NEUTRAL_WORDS.has(word));
  const isBranded = food.hasManufacturer || /[A-Z]{3}/.test(food.name.replace('USDA', ''));
  return (
    MINIMUM_COST +
    qualifiers.length * COSTS.qualifier +
    (qualifiers.some(word => PROCESSING_WORDS.has(word)) ? COSTS.processing : 0) +
    (food.isInSurvey ? 0 : COSTS.outsideSurvey) +
    (isBranded ? COSTS.brand : 0) +
    (SPECIAL_GROUPS.has(food.group) ? COSTS.specialGroup : 0)
  );
}
