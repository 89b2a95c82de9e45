/**
 * The everyday foods of commonFoods.csv, which rank first and in that file's order.
 *
 * The Portuguese names are model-written translations. A usual measure is a model-written typical
 * weight, for a food whose first SR28 measure is no usual portion, such as a cup of sliced banana.
 */
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import type { HouseholdMeasure } from '../../src/types/records';

const PATH = 'scripts/referenceFoods/commonFoods.csv';

type CommonFoodRecord = Record<'number' | 'portugueseName' | 'usualMeasure' | 'usualGrams', string>;

export interface CommonFood {
  /** The NDB number. */
  number: string;
  portugueseName: string;
  usualMeasure: HouseholdMeasure | null;
}

export async function readCommonFoods(): Promise<CommonFood[]> {
  const options = { delimiter: ';', header: true, skipEmptyLines: true };
  const { data, errors } = Papa.parse<CommonFoodRecord>(await readFile(PATH, 'utf8'), options);
  if (errors.length > 0) {
    throw new Error(`Cannot parse ${PATH}: ${JSON.stringify(errors[0])}`);
  }
  return data.map(({ number, portugueseName, usualMeasure, usualGrams }) => ({
    number,
    portugueseName,
    usualMeasure: usualMeasure ? { name: usualMeasure, grams: Number(usualGrams) } : null,
  }));
}
