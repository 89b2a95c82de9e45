import type { ActiveEnergyResult, HealthStore } from '../../src/adapters/healthStore';

export interface FakeHealthStore extends HealthStore {
  /** What the next read returns. An error rejects it. */
  result: ActiveEnergyResult | Error;
}

export function createFakeHealthStore(): FakeHealthStore {
  const store: FakeHealthStore = {
    source: 'HealthKit',
    result: { status: 'granted', days: [] },
    requestPermission: async () => undefined,
    async readActiveEnergy() {
      if (store.result instanceof Error) {
        throw store.result;
      }
      return store.result;
    },
    openSettings: async () => undefined,
  };
  return store;
}
