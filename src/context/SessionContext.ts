import { createContext } from 'react';
import type { AccountSession, Workspace } from '../sync/accountSession';
import type { SyncClient } from '../sync/syncClient';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<AccountSession | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useAccountSession(): AccountSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

export function useSyncClient(): SyncClient {
  const { sync, user } = useWorkspace();
  if (!sync) {
    throw new Error(`An account with role ${user.role} has no sync client`);
  }
  return sync;
}
