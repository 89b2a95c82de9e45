import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import type { CalendarDate } from '../types/records';
import { createHealthConnectStore } from './healthConnect';
import { createHealthKitStore } from './healthKit';

export interface ActiveEnergyDay {
  /** The date on the phone's clock. */
  date: CalendarDate;
  activeKcal: number;
}

export type ActiveEnergyResult =
  /** `days` omits each day without wearable data, including one with only the phone's estimate. */
  | { status: 'granted'; days: ActiveEnergyDay[] }
  /** `deniedOrEmpty` is iOS, which reports a denied read as an empty store. */
  | { status: 'denied' | 'deniedOrEmpty' | 'unavailable' };

export interface HealthStore {
  /** Sent to the server with each day. */
  source: 'HealthKit' | 'HealthConnect';
  /** Shows the system prompt where it can. `readActiveEnergy` reports the outcome. */
  requestPermission(): Promise<void>;
  /** Reads the last `dayCount` local days, today included. It never prompts. */
  readActiveEnergy(dayCount: number): Promise<ActiveEnergyResult>;
  /** Opens the system screen in which the user changes the permission. */
  openSettings(): Promise<void>;
}

export function createNativeHealthStore(): HealthStore {
  return Platform.OS === 'ios'
    ? createHealthKitStore(getTimeZone)
    : createHealthConnectStore(getTimeZone);
}
