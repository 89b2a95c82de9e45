/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', 'pt-BR': 'Português (Brasil)' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

/** The supported language for a BCP 47 tag. */
export function matchLanguage(languageTag: string): Language {
  return languageTag.toLowerCase().startsWith('pt') ? 'pt-BR' : 'en';
}
