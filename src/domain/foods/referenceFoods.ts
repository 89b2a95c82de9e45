import { REFERENCE_ID_PREFIX } from './food';
import type { PrefixIndex, SearchableFood } from './search';

export type ReferenceFoodRow = [
  ndbNumber: string,
  name: string,
  searchKey: string,
  baseCost: number,
  kcal100: number,
  protein100: number,
  carb100: number,
  fat100: number,
  measures: [name: string, grams: number][],
];

/** The content of assets/foods/usdaSr28.json, which `npm run generate:foods` writes. */
export interface ReferenceFoodAsset {
  rows: ReferenceFoodRow[];
  prefixIndex: PrefixIndex;
}

export interface ReferenceCatalog {
  /** Sorted by name. */
  foods: SearchableFood[];
  prefixIndex: PrefixIndex;
}

export function decodeReferenceCatalog({
  rows,
  prefixIndex,
}: ReferenceFoodAsset): ReferenceCatalog {
  // Indexing avoids the iterator that destructuring would create for every row.
  const foods = rows.map(row => ({
    id: REFERENCE_ID_PREFIX + row[0],
    name: row[1],
    searchKey: row[2],
    baseCost: row[3],
    kcal100: row[4],
    protein100: row[5],
    carb100: row[6],
    fat100: row[7],
    measures: row[8].map(measure => ({ name: measure[0], grams: measure[1] })),
  }));
  return { foods, prefixIndex };
}
