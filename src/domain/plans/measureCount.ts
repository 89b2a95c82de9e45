/** Expresses grams as a count of a household measure: `½ cup`, `2 slices`, `3 fatias`. */
import type { HouseholdMeasure } from '../../types/records';

const QUARTER_SYMBOLS = ['', '¼', '½', '¾'];
/** A count whose weight is further than this from the real grams is marked as approximate. */
const EXACT_TOLERANCE = 0.05;

const REGULAR_NOUNS = `bag bar bottle bowl breast can clove container cube cup egg fillet fruit
  handful ladle link roll package packet piece plate portion pot scoop serving sheet slice spear spoon
  square stalk stick strip tablespoon teaspoon unit wedge
  barra bife cheia cheio concha copo dente dose escumadeira fatia filé fina folha gomo grossa lata
  média médio pedaço pequena pequeno pitada posta pote prato punhado rasa raso rodela sachê
  unidade xícara grande espiga quadrado`;
const INVARIANT_WORDS = 'extra fl jumbo large medium ml oz small tbsp thick thin tsp whole';
const IRREGULAR_PLURALS = {
  glass: 'glasses',
  half: 'halves',
  leaf: 'leaves',
  patty: 'patties',
  pinch: 'pinches',
  colher: 'colheres',
  pegador: 'pegadores',
  porção: 'porções',
};

/** Measure names are free text in either language, so only known words are inflected. */
const PLURALS = new Map<string, string>([
  ...REGULAR_NOUNS.split(/\s+/).map(word => [word, `${word}s`] as const),
  ...INVARIANT_WORDS.split(' ').map(word => [word, word] as const),
  ...Object.entries(IRREGULAR_PLURALS),
]);

/** Inflects the leading known words of `name`. Null when its first word is unknown. */
function pluralizeName(name: string): string | null {
  const [, word = '', separator = '', rest = ''] = /^([^\s,(]*)(\s*)([^]*)$/.exec(name) ?? [];
  const plural = PLURALS.get(word.toLowerCase());
  return plural ? plural + separator + (pluralizeName(rest) ?? rest) : null;
}

interface MeasureCount {
  text: string;
  isApproximate: boolean;
}

/** Rounds to quarters. Null when `grams` is too little to be told in `measure`. */
export function describeMeasureCount(
  grams: number,
  measure: HouseholdMeasure,
): MeasureCount | null {
  const quarterCount = Math.round((grams / measure.grams) * 4);
  if (quarterCount === 0) {
    return null;
  }
  const count = quarterCount / 4;
  const countText = `${Math.floor(count) || ''}${QUARTER_SYMBOLS[quarterCount % 4]}`;
  const startsWithDigit = /^\d/.test(measure.name);
  const name = count > 1 || startsWithDigit ? pluralizeName(measure.name) : measure.name;
  return {
    text: name ? `${countText} ${name}` : `${countText} × ${measure.name}`,
    isApproximate: Math.abs(count * measure.grams - grams) > grams * EXACT_TOLERANCE,
  };
}
