/** Settings of the phone rather than of an account. They hold no personal data. */
import type { OpenDatabase } from '../adapters/keyValueDatabase';
import { matchLanguage, type Language } from '../i18n/languages';

const DATABASE_NAME = 'preferences';

export async function readLanguage(openDatabase: OpenDatabase): Promise<Language | null> {
  const { language } = await openDatabase(DATABASE_NAME).getMany(['language']);
  return language ? matchLanguage(language) : null;
}

export function writeLanguage(openDatabase: OpenDatabase, language: Language): Promise<void> {
  return openDatabase(DATABASE_NAME).setMany({ language });
}
