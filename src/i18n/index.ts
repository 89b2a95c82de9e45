import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import type { Language } from './languages';
import { ptBR } from './pt-BR';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
    // React Native renders text as text, and documents are escaped by the html tag.
    interpolation: { escapeValue: false },
  });
  return instance;
}
