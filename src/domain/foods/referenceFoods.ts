import type { Language } from '../../i18n/languages';
import { REFERENCE_ID_PREFIX } from './food';
import type { PrefixIndex, SearchableFood } from './search';

export type MeasureRow = [name: string, grams: number];

export type ReferenceFoodRow = [
  ndbNumber: string,
  name: string,
  searchKey: string,
  baseCost: number,
  kcal100: number,
  protein100: number,
  carb100: number,
  fat100: number,
  measures: MeasureRow[],
];

export type TranslationRow = [name: string, searchKey: string, measures: MeasureRow[]];

/** The content of assets/foods/usdaSr28.json, which `npm run generate:foods` writes. */
export interface ReferenceFoodAsset {
  /** The everyday foods, then the others by name. */
  rows: ReferenceFoodRow[];
  /** The everyday foods in Portuguese, at their indexes in `rows`. */
  portugueseRows: TranslationRow[];
  prefixIndex: PrefixIndex;
}

export interface ReferenceFood extends SearchableFood {
  /** USDA's own name, which differs from `name` in a translated food. */
  sourceName: string;
}

export interface ReferenceCatalog {
  foods: ReferenceFood[];
  prefixIndex: PrefixIndex;
}

export function decodeReferenceCatalog(
  { rows, portugueseRows, prefixIndex }: ReferenceFoodAsset,
  language: Language,
): ReferenceCatalog {
  const translations = language === 'pt-BR' ? portugueseRows : [];
  // Indexing avoids the iterator that destructuring would create for every row.
  const foods = rows.map((row, index) => {
    const translation = translations[index];
    const measures = translation?.[2] ?? row[8];
    return {
      id: REFERENCE_ID_PREFIX + row[0],
      name: translation?.[0] ?? row[1],
      sourceName: row[1],
      searchKey: translation?.[1] ?? row[2],
      baseCost: row[3],
      kcal100: row[4],
      protein100: row[5],
      carb100: row[6],
      fat100: row[7],
      measures: measures.map(measure => ({ name: measure[0], grams: measure[1] })),
    };
  });
  return { foods, prefixIndex };
}
