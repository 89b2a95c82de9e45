import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented by `UptimeClockModule.kt` and `RCTNativeUptimeClock.mm`. */
export interface Spec extends TurboModule {
  /** Since boot, including the time asleep, which `performance.now` omits. */
  getUptimeMilliseconds(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeUptimeClock');
