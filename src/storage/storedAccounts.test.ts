import { createFakeAdapters } from '../../tests/fakes';
import { eraseAccount, listSupersededAccounts, registerAccount } from './storedAccounts';
import { openUserStore } from './userStorage';

const EARLIER_USER = { id: 'earlier', email: 'marina@example.com' };
const RECREATED_USER = { ...EARLIER_USER, id: 'recreated' };

async function createPhoneWithEarlierUser() {
  const adapters = createFakeAdapters();
  await registerAccount(adapters, await openUserStore(adapters, EARLIER_USER.id), EARLIER_USER);
  return adapters;
}

test('an account is superseded by another id with its e-mail', async () => {
  const adapters = await createPhoneWithEarlierUser();
  expect(await listSupersededAccounts(adapters, RECREATED_USER)).toEqual(['earlier']);
});

test.each([
  ['itself', EARLIER_USER],
  ['a colleague', { id: 'colleague', email: 'paulo@example.com' }],
])('an account is not superseded by %s', async (_description, user) => {
  expect(await listSupersededAccounts(await createPhoneWithEarlierUser(), user)).toEqual([]);
});

test('erasing an account leaves no key, value or audio', async () => {
  const adapters = await createPhoneWithEarlierUser();
  const { audioFiles, device } = adapters;
  audioFiles.files.set('earlier/patient/consultation/1.500.aac', 500);
  await eraseAccount(adapters, EARLIER_USER.id);
  const stores = [device.secrets, audioFiles.files, ...device.databases.values()];
  expect(stores.flatMap(store => [...store.keys()])).toEqual([]);
});
