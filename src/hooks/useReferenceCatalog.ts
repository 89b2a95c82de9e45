import { useEffect, useState } from 'react';
import { decodeReferenceCatalog, type ReferenceCatalog } from '../domain/foods/referenceFoods';
import { readReferenceFoodAsset } from '../storage/referenceFoodAsset';

let loadedCatalog: ReferenceCatalog | undefined;

async function loadCatalog(): Promise<ReferenceCatalog> {
  const asset = await readReferenceFoodAsset();
  loadedCatalog ??= decodeReferenceCatalog(asset);
  return loadedCatalog;
}

/** The USDA foods, undefined until loaded. They ship in the app and are decoded on first use. */
export function useReferenceCatalog(isNeeded = true): ReferenceCatalog | undefined {
  const [catalog, setCatalog] = useState(loadedCatalog);
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    if (isNeeded && !catalog) {
      loadCatalog().then(setCatalog, setLoadError);
    }
  }, [isNeeded, catalog]);

  if (loadError) {
    // The error boundary shows it with a Retry button.
    throw loadError;
  }
  return catalog;
}
