// PLACEHOLDER
export type HealthStore = object;

export function createNativeHealthStore(): HealthStore {
  return {};
}
