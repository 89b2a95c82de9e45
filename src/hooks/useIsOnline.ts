import { useSyncExternalStore } from 'react';
import { useAdapters } from '../context/AdaptersContext';

export function useIsOnline(): boolean {
  const { connectivity } = useAdapters();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
