import { normalizeText } from '../../helpers/text';

/** Lower-case words without accents or punctuation. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text)
    .split(/[\s!-/:-@[-`{-~‘’“”–—]+/)
    .filter(Boolean);
}

/** Gives a singular and its plural one form: `berry` and `berries` both become `berri`. */
export function stemWord(word: string): string {
  if (word.length <= 3) {
    return word;
  }
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/(i|o|z|ch|sh)e$/, '$1')
    .replace(/([^aeiou])y$/, '$1i');
}

/** The stems of `text` with a space around each, so that `includes` matches whole words. */
export function toStemmedPhrase(text: string): string {
  return ` ${tokenizeText(text).map(stemWord).join(' ')} `;
}
