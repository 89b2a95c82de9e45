import { NativeModules } from 'react-native';
import type * as adapter from './deviceLock';

jest.mock('./specs/NativeUptimeClock', () => ({ getUptimeMilliseconds: () => 5000 }));

const bridge = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
// The library reads its native module when it is imported.
NativeModules.ReactNativeBiometrics = bridge;
const { createNativeDeviceLock } = require('./deviceLock') as typeof adapter;

const TEXTS = { title: 'Unlock', cancelLabel: 'Cancel', passcodeLabel: 'Use passcode' };
const authenticateOwner = () => createNativeDeviceLock().authenticateOwner(TEXTS);

beforeEach(() => {
  bridge.isSensorAvailable.mockResolvedValue({ available: true, biometryType: 'FaceID' });
  bridge.simplePrompt.mockResolvedValue({ success: true });
});

test('a recognised owner is a success', async () => {
  expect(await authenticateOwner()).toBe('success');
});

test('the prompt accepts the device passcode', async () => {
  await authenticateOwner();
  expect(bridge.simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowDeviceCredentials: true, promptMessage: 'Unlock' }),
  );
});

test('a dismissed prompt is cancelled', async () => {
  bridge.simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(await authenticateOwner()).toBe('cancelled');
});

test('a lockout is a failure', async () => {
  bridge.simplePrompt.mockRejectedValue(new Error('Too many attempts. Try again later.'));
  expect(await authenticateOwner()).toBe('failed');
});

test('a phone with no screen lock is unavailable', async () => {
  bridge.isSensorAvailable.mockResolvedValue({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });
  expect(await authenticateOwner()).toBe('unavailable');
});

test('uptime comes from the native clock', () => {
  expect(createNativeDeviceLock().getUptimeMilliseconds()).toBe(5000);
});
