import { useStore } from 'zustand';
import { useCompanionClient, useCompanionState } from '../context/CompanionContext';
import type { HealthStatus } from '../sync/companionClient';

export type SharingStatus = HealthStatus | 'notStarted';

export function useSharingStatus(): SharingStatus {
  const { isSharing } = useCompanionState();
  const healthStatus = useStore(useCompanionClient().health, health => health.status);
  return isSharing ? healthStatus : 'notStarted';
}
