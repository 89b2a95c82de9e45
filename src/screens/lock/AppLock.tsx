import type { ReactNode } from 'react';

// PLACEHOLDER
export function AppLock({ children }: { startsLocked: boolean; children: ReactNode }) {
  return children;
}
