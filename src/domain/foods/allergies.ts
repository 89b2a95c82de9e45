/** Compares names, not ingredients: no match does not mean that a food is safe. */
import { ALLERGEN_GROUPS, FILLER_WORDS } from './allergenGroups';
import { translateToEnglish, translateToPortuguese } from './glossary';
import { toStemmedPhrase } from './words';

const ENTRY_SEPARATOR = /[,;./\n]|\s(?:and|or|e|ou)\s/i;
const MINIMUM_WORD_LENGTH = 3;

function parsePhrases(list = ''): string[] {
  return list ? list.split(',').map(toStemmedPhrase) : [];
}

function parseGroups() {
  return ALLERGEN_GROUPS.map(group => ({
    triggers: parsePhrases(group.triggers),
    foods: parsePhrases(group.foods),
    exceptions: parsePhrases(group.exceptions),
  }));
}

let parsedGroups: ReturnType<typeof parseGroups> | undefined;
const FILLER_PHRASE = toStemmedPhrase(FILLER_WORDS);

function removePhrases(text: string, phrases: readonly string[]): string {
  return phrases.reduce((remainder, phrase) => remainder.split(phrase).join(' '), text);
}

/** Whether `name` declares the absence of `phrase`, as `gluten-free` and `sem glúten` do. */
function declaresAbsence(name: string, phrase: string): boolean {
  const declarations = [`${phrase}free `, ` without${phrase}`, ` sem${phrase}`, ` zero${phrase}`];
  return declarations.some(declaration => name.includes(declaration));
}

function matchesGroup(name: string, entry: string, group: ReturnType<typeof parseGroups>[number]) {
  const triggers = group.triggers.filter(trigger => entry.includes(trigger));
  if (triggers.every(trigger => declaresAbsence(name, trigger))) {
    return false;
  }
  const remainder = removePhrases(name, group.exceptions);
  return group.foods.some(food => remainder.includes(food));
}

/** Matches a word that belongs to no group, such as `kiwi`, in either language. */
function matchesWord(name: string, stem: string): boolean {
  if (stem.length < MINIMUM_WORD_LENGTH || FILLER_PHRASE.includes(` ${stem} `)) {
    return false;
  }
  return [stem, ...translateToEnglish(stem), ...translateToPortuguese(stem)]
    .map(word => ` ${word} `)
    .some(phrase => name.includes(phrase) && !declaresAbsence(name, phrase));
}

function matchesEntry(name: string, entry: string): boolean {
  parsedGroups ??= parseGroups();
  const triggers = parsedGroups.flatMap(group => group.triggers);
  const otherWords = removePhrases(entry, triggers).split(' ');
  return (
    parsedGroups.some(group => matchesGroup(name, entry, group)) ||
    otherWords.some(stem => matchesWord(name, stem))
  );
}

/** The entries of the free text `allergies`, as written, that `foodName` matches. */
export function findAllergyMatches(foodName: string, allergies: string): string[] {
  const name = toStemmedPhrase(foodName);
  return allergies
    .split(ENTRY_SEPARATOR)
    .map(entry => entry.trim())
    .filter(entry => entry !== '' && matchesEntry(name, toStemmedPhrase(entry)));
}
