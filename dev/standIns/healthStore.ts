import type { HealthStore } from '../../src/adapters/healthStore';

// PLACEHOLDER
export function createPreviewHealthStore(): HealthStore {
  return {};
}
