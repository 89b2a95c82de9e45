import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { matchLanguage, type Language } from '../i18n/languages';
import { writeLanguage } from '../storage/preferences';

export function useLanguage() {
  const { i18n } = useTranslation();
  const { openDatabase } = useAdapters();
  return {
    language: matchLanguage(i18n.language),
    async changeLanguage(language: Language): Promise<void> {
      await writeLanguage(openDatabase, language);
      await i18n.changeLanguage(language);
    },
  };
}
