// PLACEHOLDER
export type DeviceLock = object;

export function createNativeDeviceLock(): DeviceLock {
  return {};
}
