import type { HealthStore } from '../../src/adapters/healthStore';

// PLACEHOLDER
export function createFakeHealthStore(): HealthStore {
  return {};
}
