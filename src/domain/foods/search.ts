/** Ranked search by word prefix. Keys and index are prepared ahead, never while typing. */
import type { LibraryFood } from './food';
import { listIrregularSingulars, listPortugueseCompletions, translateToEnglish } from './glossary';
import { stemWord, tokenizeText, toStemmedPhrase } from './words';

export interface SearchableFood extends LibraryFood {
  /** The result of `createSearchKey`. */
  searchKey: string;
  /** How far the food is from its plain form. Lower ranks first. */
  baseCost: number;
}

/** The ascending indexes of the foods that have a word starting with each three letters. */
export type PrefixIndex = Partial<Record<string, number[]>>;

/** A query word and its translations, as the substrings of a search key that match it. */
interface Term {
  prefixes: string[];
  words: string[];
  segments: string[];
}

const MATCH_COSTS = { segment: 0, word: 3, prefix: 12, outsideFirstSegment: 8 };
const INDEXED_PREFIX_LENGTH = 3;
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

export function buildPrefixIndex(searchKeys: readonly string[]): PrefixIndex {
  const prefixIndex: PrefixIndex = {};
  searchKeys.forEach((searchKey, foodIndex) => {
    const words = searchKey.split(' ').filter(word => word.length >= INDEXED_PREFIX_LENGTH);
    for (const prefix of new Set(words.map(word => word.slice(0, INDEXED_PREFIX_LENGTH)))) {
      (prefixIndex[prefix] ??= []).push(foodIndex);
    }
  });
  return prefixIndex;
}

function createTerm(word: string): Term {
  const stem = stemWord(word);
  const portugueseStems =
    stem.length >= MINIMUM_COMPLETION_LENGTH ? listPortugueseCompletions(stem) : [stem];
  const singulars = listIrregularSingulars(word);
  const englishStems = [...portugueseStems, ...singulars].flatMap(translateToEnglish);
  const translations = [...singulars, ...englishStems].map(text => ` ${text} `);
  const words = [` ${stem} `, ...translations];
  const spellings = word.startsWith(stem) ? [` ${stem}`] : [` ${stem}`, ` ${word}`];
  return {
    // A translation matches whole words only: `cha` finds tea and not teaspoon.
    prefixes: [...spellings, ...translations],
    words,
    segments: words.map(text => `,${text},`),
  };
}

/** The search's inner loop; `some` would allocate a closure for every food. */
function includesAny(text: string, substrings: readonly string[]): boolean {
  for (let index = 0; index < substrings.length; index += 1) {
    if (text.includes(substrings[index] as string)) {
      return true;
    }
  }
  return false;
}

function parseQuery(query: string): Term[] {
  const words = tokenizeText(query);
  const significantWords = words.filter(word => !CONNECTIVES.has(word));
  return (significantWords.length > 0 ? significantWords : words).map(createTerm);
}

/** The ascending indexes of the foods that can match `term`; null if it is too short to look up. */
function lookUpTerm(prefixIndex: PrefixIndex, term: Term): number[] | null {
  const keys = new Set(term.prefixes.map(text => text.trim().slice(0, INDEXED_PREFIX_LENGTH)));
  if ([...keys].some(key => key.length < INDEXED_PREFIX_LENGTH)) {
    return null;
  }
  const indexes = [...keys].flatMap(key => prefixIndex[key] ?? []);
  return keys.size === 1 ? indexes : [...new Set(indexes)].sort((left, right) => left - right);
}

function selectCandidates<Food>(foods: readonly Food[], terms: Term[], index: PrefixIndex) {
  const [fewestIndexes] = terms
    .map(term => lookUpTerm(index, term))
    .filter(indexes => indexes !== null)
    .sort((left, right) => left.length - right.length);
  return fewestIndexes?.map(foodIndex => foods[foodIndex] as Food) ?? foods;
}

function filterByTerm<Food extends SearchableFood>(
  foods: readonly Food[],
  term: Term,
): readonly Food[] {
  return foods.filter(food => includesAny(food.searchKey, term.prefixes));
}

function calculateTermCost(searchKey: string, term: Term): number {
  if (!includesAny(searchKey, term.words)) {
    return MATCH_COSTS.prefix;
  }
  return includesAny(searchKey, term.segments) ? MATCH_COSTS.segment : MATCH_COSTS.word;
}

function calculateMatchCost(searchKey: string, terms: Term[]): number {
  const firstSegment = searchKey.slice(0, searchKey.indexOf(',', 1));
  const isInFirstSegment = terms.some(term => includesAny(firstSegment, term.prefixes));
  return terms.reduce(
    (cost, term) => cost + calculateTermCost(searchKey, term),
    isInFirstSegment ? 0 : MATCH_COSTS.outsideFirstSegment,
  );
}

/** The foods that match every word of `query`, best first. Ties keep the order of `foods`. */
export function searchFoods<Food extends SearchableFood>(
  foods: readonly Food[],
  query: string,
  prefixIndex?: PrefixIndex,
): readonly Food[] {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return foods;
  }
  const candidates = prefixIndex ? selectCandidates(foods, terms, prefixIndex) : foods;
  // Costs are small integers, so a bucket sort ranks the matches in one pass.
  const foodsByCost: Food[][] = [];
  for (const food of terms.reduce(filterByTerm, candidates)) {
    const cost = food.baseCost + calculateMatchCost(food.searchKey, terms);
    (foodsByCost[cost] ??= []).push(food);
  }
  return foodsByCost.flat();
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
