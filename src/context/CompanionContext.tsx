import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CompanionClient } from '../sync/companionClient';
import type { CompanionState } from '../sync/companionState';
import { useAdapters } from './AdaptersContext';
import { useWorkspace } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const CompanionContext = createContext<CompanionClient | null>(null);

interface Props {
  /** Shown while the stored state loads. */
  fallback: ReactNode;
  children: ReactNode;
}

/** Runs a patient account's sync for as long as it is mounted. */
export function CompanionProvider({ fallback, children }: Props) {
  const adapters = useAdapters();
  const { api, store } = useWorkspace();
  const [client] = useState(() => new CompanionClient(adapters, api, store));
  const [isLoaded, setIsLoaded] = useState(false);
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    client.loadState().then(() => setIsLoaded(true), setLoadError);
  }, [client]);

  useEffect(() => (isLoaded ? client.start() : undefined), [client, isLoaded]);

  if (loadError) {
    // The error boundary shows it with a Retry button.
    throw loadError;
  }
  return isLoaded ? <CompanionContext value={client}>{children}</CompanionContext> : fallback;
}

export function useCompanionClient(): CompanionClient {
  return useRequiredContext(CompanionContext, 'CompanionProvider');
}

export function useCompanionState(): CompanionState {
  return useStore(useCompanionClient().state);
}
