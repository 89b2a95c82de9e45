import ReactNativeBiometrics from 'react-native-biometrics';
import NativeUptimeClock from './specs/NativeUptimeClock';

export interface PromptTexts {
  title: string;
  cancelLabel: string;
  passcodeLabel: string;
}

/** `failed` covers a lockout and a prompt that the system closed. `unavailable`: no screen lock. */
export type PromptResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceLock {
  /** Shows the system prompt for biometrics or the passcode. It never rejects. */
  authenticateOwner(texts: PromptTexts): Promise<PromptResult>;
  /** Counts while the phone sleeps, and does not change when the user sets the time. */
  getUptimeMilliseconds(): number;
}

export function createNativeDeviceLock(): DeviceLock {
  const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });
  return {
    async authenticateOwner({ title, cancelLabel, passcodeLabel }) {
      try {
        const { available } = await biometrics.isSensorAvailable();
        if (!available) {
          return 'unavailable';
        }
        const { success } = await biometrics.simplePrompt({
          promptMessage: title,
          cancelButtonText: cancelLabel,
          fallbackPromptMessage: passcodeLabel,
        });
        return success ? 'success' : 'cancelled';
      } catch {
        return 'failed';
      }
    },
    getUptimeMilliseconds: () => NativeUptimeClock.getUptimeMilliseconds(),
  };
}
