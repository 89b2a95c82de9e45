import { normalizeText } from '../helpers/text';

function normalizeName(name: string): string {
  // iOS types curly apostrophes, and Android straight ones.
  return normalizeText(name).replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}

/** Whether `typedName` is `expectedName`, ignoring case, accents and stray spaces. */
export function matchesName(typedName: string, expectedName: string): boolean {
  return normalizeName(typedName) === normalizeName(expectedName);
}
