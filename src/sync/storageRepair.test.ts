import { buildAccount, buildFood } from '../../tests/builders';
import { createFakeAdapters } from '../../tests/fakes';
import { writeCredentials } from '../storage/credentials';
import { readDraft, writeDraft } from '../storage/drafts';
import { registerAccount } from '../storage/storedAccounts';
import { openUserStore } from '../storage/userStorage';
import { AccountSession } from './accountSession';
import { LocalState } from './localState';
import { buildCreation } from './mutations';
import { findStorageRepair } from './storageRepair';

const USER = buildAccount();

/** A signed-in phone with one queued mutation and one draft. */
async function createPhone() {
  const adapters = createFakeAdapters();
  await writeCredentials(adapters.secrets, { user: USER, accessToken: 'a', refreshToken: 'r' });
  const store = await openUserStore(adapters, USER.id);
  await registerAccount(adapters, store, USER);
  await (await LocalState.load(store)).updateQueue(() => [buildCreation('foods', buildFood())]);
  await writeDraft(store, 'patient', 'plan', 'Oats');
  const values = adapters.device.databases.get(`user-${USER.id}`) as Map<string, string>;

  /** As on Android, a secret that cannot be decrypted rejects until it is removed. */
  function damageSecrets(namePattern: RegExp) {
    const { secrets } = adapters.device;
    [...secrets.keys()]
      .filter(name => namePattern.test(name))
      .forEach(name => secrets.set(name, ''));
    adapters.secrets.readSecret = async name =>
      secrets.get(name) === '' ? Promise.reject(new Error(name)) : (secrets.get(name) ?? null);
  }

  async function repairAndLaunch() {
    const repair = await findStorageRepair(adapters);
    await repair?.apply();
    const session = new AccountSession(adapters);
    await session.restoreSession();
    return { target: repair?.target, status: session.state.getState().status };
  }

  const countMutations = async () => (await LocalState.load(store)).getQueue().length;
  return { adapters, store, values, damageSecrets, repairAndLaunch, countMutations };
}

test('storage that opens needs no repair', async () => {
  expect(await findStorageRepair((await createPhone()).adapters)).toBeNull();
});

describe('a damaged queue', () => {
  test('is discarded, and the account opens', async () => {
    const { values, repairAndLaunch } = await createPhone();
    values.set('queue', '1:AAAA');
    expect(await repairAndLaunch()).toEqual({ target: 'queue', status: 'signedIn' });
  });

  test('does not take the drafts with it', async () => {
    const { store, values, repairAndLaunch } = await createPhone();
    values.set('queue', '1:AAAA');
    await repairAndLaunch();
    expect(await readDraft(store, 'patient', 'plan')).toBe('Oats');
  });

  test('is unchanged until the repair is applied', async () => {
    const { adapters, values } = await createPhone();
    values.set('queue', '1:AAAA');
    await findStorageRepair(adapters);
    expect(values.get('queue')).toBe('1:AAAA');
  });
});

test('a damaged replica on full storage is discarded, and the queue stays', async () => {
  const { adapters, values, repairAndLaunch, countMutations } = await createPhone();
  values.set('replica/0/position', '1:AAAA');
  adapters.device.isStorageFull = true;
  expect(await repairAndLaunch()).toEqual({ target: 'replica', status: 'signedIn' });
  expect(await countMutations()).toBe(1);
});

test('an unreadable storage key erases the store and keeps the sign-in', async () => {
  const { damageSecrets, repairAndLaunch } = await createPhone();
  damageSecrets(/^storage-key/);
  expect(await repairAndLaunch()).toEqual({ target: 'store', status: 'signedIn' });
});

test('unreadable credentials sign out, and the queue stays', async () => {
  const { damageSecrets, repairAndLaunch, countMutations } = await createPhone();
  damageSecrets(/^credentials/);
  expect(await repairAndLaunch()).toEqual({ target: 'credentials', status: 'signedOut' });
  expect(await countMutations()).toBe(1);
});

test('after the whole keychain is lost, the store opens for the next sign-in', async () => {
  const { adapters, damageSecrets, repairAndLaunch } = await createPhone();
  damageSecrets(/./);
  expect(await repairAndLaunch()).toEqual({ target: 'store', status: 'signedOut' });
  await expect(openUserStore(adapters, USER.id)).resolves.toBeDefined();
});
