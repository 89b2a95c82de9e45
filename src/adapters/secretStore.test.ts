import * as Keychain from 'react-native-keychain';
import { createKeychainStore } from './secretStore';

jest.mock('react-native-keychain', () => ({ ACCESSIBLE: {}, getGenericPassword: jest.fn(), setGenericPassword: jest.fn() }));

test('a missing secret reads as null', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);
  expect(await createKeychainStore().readSecret('name')).toBeNull();
});

test('a read error is not a missing secret', async () => {
  jest.mocked(Keychain.getGenericPassword).mockRejectedValue(new Error('Keychain locked'));
  await expect(createKeychainStore().readSecret('name')).rejects.toThrow('Keychain locked');
});

test('a write that the keychain declines rejects', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue(false);
  await expect(createKeychainStore().writeSecret('name', 'value')).rejects.toThrow('did not store');
});
