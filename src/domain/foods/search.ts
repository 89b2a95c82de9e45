/** Ranked search by word prefix. It scans precomputed keys, so there is no index to build. */
import { compareText } from '../../helpers/text';
import type { LibraryFood } from './food';
import { listPortugueseCompletions, translateToEnglish } from './glossary';
import { stemWord, tokenizeText, toStemmedPhrase } from './words';

export interface SearchableFood extends LibraryFood {
  /** The result of `createSearchKey`. */
  searchKey: string;
  /** How far the food is from its plain form. Lower ranks first. */
  baseCost: number;
}

/** One spelling of a query word, as the substrings of a search key that it can match. */
interface Pattern {
  prefix: string;
  word: string;
  segment: string;
}

const MATCH_COSTS = { segment: 0, word: 3, prefix: 12, outsideFirstSegment: 8 };
const CONNECTIVES = new Set(['and', 'of', 'with', 'com', 'da', 'de', 'do', 'e', 'em']);
/** A shorter prefix would complete to too many unrelated Portuguese words. */
const MINIMUM_COMPLETION_LENGTH = 4;

/** `Eggs, hard-boiled` becomes `, egg , hard boiled ,`. Commas delimit the segments. */
export function createSearchKey(name: string): string {
  return `,${name.split(',').map(toStemmedPhrase).join(',')},`;
}

export function toSearchableFood(food: LibraryFood): SearchableFood {
  const baseCost = tokenizeText(food.name).length;
  return { ...food, searchKey: createSearchKey(food.name), baseCost };
}

function createPatterns(word: string): Pattern[] {
  const stem = stemWord(word);
  const portugueseStems =
    stem.length >= MINIMUM_COMPLETION_LENGTH ? listPortugueseCompletions(stem) : [stem];
  const toPattern = (text: string, prefix: string) => ({
    prefix,
    word: ` ${text} `,
    segment: `, ${text} ,`,
  });
  const spellings = word.startsWith(stem) ? [stem] : [stem, word];
  return [
    ...spellings.map(text => toPattern(text, ` ${text}`)),
    // A translation is a complete word: `cha` finds tea and not teaspoon.
    ...portugueseStems.flatMap(translateToEnglish).map(text => toPattern(text, ` ${text} `)),
  ];
}

function parseQuery(query: string): Pattern[][] {
  const words = tokenizeText(query);
  const significantWords = words.filter(word => !CONNECTIVES.has(word));
  return (significantWords.length > 0 ? significantWords : words).map(createPatterns);
}

/** Infinity unless `searchKey` matches every term. */
function calculateMatchCost(searchKey: string, terms: Pattern[][]): number {
  let totalCost = 0;
  let firstMatchIndex = Infinity;
  for (const patterns of terms) {
    let termCost = Infinity;
    for (const { prefix, word, segment } of patterns) {
      const index = searchKey.indexOf(prefix);
      if (index >= 0) {
        const kind = searchKey.includes(segment)
          ? 'segment'
          : searchKey.includes(word)
            ? 'word'
            : 'prefix';
        termCost = Math.min(termCost, MATCH_COSTS[kind]);
        firstMatchIndex = Math.min(firstMatchIndex, index);
      }
    }
    if (termCost === Infinity) {
      return Infinity;
    }
    totalCost += termCost;
  }
  const isInFirstSegment = firstMatchIndex < searchKey.indexOf(',', 1);
  return totalCost + (isInFirstSegment ? 0 : MATCH_COSTS.outsideFirstSegment);
}

/** The foods that match every word of `query`, best first; all of `foods` for an empty query. */
export function searchFoods(
  foods: readonly SearchableFood[],
  query: string,
): readonly SearchableFood[] {
  const terms = parseQuery(query);
  const [firstTerm] = terms;
  if (!firstTerm) {
    return foods;
  }
  return foods
    .map(food => ({ food, cost: food.baseCost + calculateMatchCost(food.searchKey, terms) }))
    .filter(({ cost }) => cost !== Infinity)
    .sort((left, right) => left.cost - right.cost || compareText(left.food.name, right.food.name))
    .map(({ food }) => food);
}

/** Moves the foods of `recentIds` to the front, in that order. */
export function putRecentFirst<Item extends { id: string }>(
  foods: readonly Item[],
  recentIds: readonly string[],
): Item[] {
  const recentIdSet = new Set(recentIds);
  const recentFoods = foods
    .filter(food => recentIdSet.has(food.id))
    .sort((left, right) => recentIds.indexOf(left.id) - recentIds.indexOf(right.id));
  return recentFoods.concat(foods.filter(food => !recentIdSet.has(food.id)));
}
