import { createFakeAdapters } from '../../tests/fakes';
import { openUserStore } from './userStorage';

const LARGE_VALUE = 'é'.repeat(1_500_000);

async function setUp() {
  const adapters = createFakeAdapters();
  const store = await openUserStore(adapters, 'user');
  return { adapters, store, values: adapters.device.databases.get('user-user') };
}

test('a large value is read back whole', async () => {
  const { store } = await setUp();
  await store.writeValues({ large: LARGE_VALUE });
  expect(await store.readValue('large')).toBe(LARGE_VALUE);
});

test('no stored value reaches 1 MB', async () => {
  const { store, values } = await setUp();
  await store.writeValues({ large: LARGE_VALUE });
  expect(Math.max(...[...values.values()].map(value => value.length))).toBeLessThan(1_000_000);
});

test('a value that shrinks is read without its old chunks', async () => {
  const { store } = await setUp();
  await store.writeValues({ key: LARGE_VALUE });
  await store.writeValues({ key: 'short' });
  expect(await store.readValue('key')).toBe('short');
});

test('a keychain read error erases nothing', async () => {
  const { adapters, store } = await setUp();
  await store.writeValues({ key: 'value' });
  jest.spyOn(adapters.secrets, 'readSecret').mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(openUserStore(adapters, 'user')).rejects.toThrow('Keychain locked');
  expect(await (await openUserStore(adapters, 'user')).readValue('key')).toBe('value');
});

test('a store of an unknown format version is refused', async () => {
  const { adapters, values } = await setUp();
  values.set('format-version', '2');
  await expect(openUserStore(adapters, 'user')).rejects.toThrow('format version is 2');
});
