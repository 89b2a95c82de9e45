import type { ReactNode } from 'react';

// PLACEHOLDER
export function ConsultationProvider({ children }: { children: ReactNode }) {
  return children;
}

/** The number of recordings whose audio exists only on this phone. */
export function usePendingRecordingCount(): number {
  return 0;
}
