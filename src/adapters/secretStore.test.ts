import * as Keychain from 'react-native-keychain';
import { createFakeAdapters } from '../../tests/fakes';
import { createKeychainStore } from './secretStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getAllGenericPasswordServices: async () => ['app.alecrim.credentials', 'other.library'],
}));

const createDatabase = () => createFakeAdapters().openDatabase('installation');

beforeEach(() => jest.resetAllMocks());

test('a missing secret reads as null', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);
  expect(await createKeychainStore(createDatabase()).readSecret('name')).toBeNull();
});

test('a read error is not a missing secret', async () => {
  jest.mocked(Keychain.getGenericPassword).mockRejectedValue(new Error('Keychain locked'));
  await expect(createKeychainStore(createDatabase()).readSecret('name')).rejects.toThrow(
    'Keychain locked',
  );
});

test('a write that the keychain declines rejects', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue(false);
  await expect(createKeychainStore(createDatabase()).writeSecret('name', 'value')).rejects.toThrow(
    'did not store',
  );
});

test('the first launch removes the secrets of an earlier installation', async () => {
  await createKeychainStore(createDatabase()).readSecret('credentials');
  expect(jest.mocked(Keychain.resetGenericPassword).mock.calls).toEqual([
    [{ service: 'app.alecrim.credentials' }],
  ]);
});

test('a later launch keeps the secrets', async () => {
  const database = createDatabase();
  await createKeychainStore(database).readSecret('credentials');
  jest.mocked(Keychain.resetGenericPassword).mockClear();
  await createKeychainStore(database).readSecret('credentials');
  expect(Keychain.resetGenericPassword).not.toHaveBeenCalled();
});
