import { useEffect, useState } from 'react';
import { useWorkspace } from '../context/SessionContext';

const STORAGE_KEY = 'recentFoodIds';
const MAXIMUM_RECENT_COUNT = 20;

/**
 * The foods last picked on this phone, newest first; undefined while loading. The list only orders
 * search results, so a storage failure is not reported.
 */
export function useRecentFoods() {
  const { store } = useWorkspace();
  const [recentIds, setRecentIds] = useState<string[]>();

  useEffect(() => {
    store.readValue<string[]>(STORAGE_KEY).then(
      storedIds => setRecentIds(storedIds ?? []),
      () => setRecentIds([]),
    );
  }, [store]);

  function recordFoodUse(foodId: string): void {
    const ids = [...new Set([foodId, ...(recentIds ?? [])])].slice(0, MAXIMUM_RECENT_COUNT);
    store.writeValues({ [STORAGE_KEY]: ids }).catch(() => undefined);
  }

  return { recentIds, recordFoodUse };
}
