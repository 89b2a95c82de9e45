import { useEffect, useState } from 'react';
import { useFormatter } from '../context/FormatterContext';
import { decodeReferenceCatalog, type ReferenceCatalog } from '../domain/foods/referenceFoods';
import type { Language } from '../i18n/languages';
import { readReferenceFoodAsset } from '../storage/referenceFoodAsset';

type Catalogs = Partial<Record<Language, ReferenceCatalog>>;

const loadedCatalogs: Catalogs = {};

async function loadCatalog(language: Language): Promise<Catalogs> {
  const asset = await readReferenceFoodAsset();
  loadedCatalogs[language] ??= decodeReferenceCatalog(asset, language);
  return { ...loadedCatalogs };
}

/** The USDA foods, undefined until loaded. They ship in the app and are decoded on first use. */
export function useReferenceCatalog(isNeeded = true): ReferenceCatalog | undefined {
  const { language } = useFormatter();
  const [catalogs, setCatalogs] = useState(loadedCatalogs);
  const [loadError, setLoadError] = useState<unknown>();
  const catalog = catalogs[language];

  useEffect(() => {
    if (isNeeded && !catalog) {
      loadCatalog(language).then(setCatalogs, setLoadError);
    }
  }, [isNeeded, catalog, language]);

  if (loadError) {
    // The error boundary shows it with a Retry button.
    throw loadError;
  }
  return catalog;
}
