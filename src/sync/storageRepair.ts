/** Finds why the stored account does not open, and the repair that discards the least. */
import type { Adapters } from '../adapters/types';
import { readCredentials, removeCredentials } from '../storage/credentials';
import { UnreadableValueError, type EncryptedStore } from '../storage/encryptedStore';
import { eraseUserStore, listUserIds, openUserStore } from '../storage/userStorage';
import { LocalState } from './localState';
import { MutationQueue } from './mutationQueue';

/** Of the partitions and of the generation number. */
const REPLICA_KEY_PREFIX = 'replica';

type RepairAdapters = Pick<Adapters, 'cipher' | 'openDatabase' | 'secrets'>;

export interface StorageRepair {
  /** What `apply` discards. `store` is every stored value of a user, but not their audio. */
  target: 'credentials' | 'replica' | 'queue' | 'store';
  apply(): Promise<void>;
}

async function findUserRepair(
  adapters: RepairAdapters,
  userId: string,
): Promise<StorageRepair | null> {
  const storeRepair: StorageRepair = {
    target: 'store',
    apply: () => eraseUserStore(adapters, userId),
  };
  const store = await openUserStore(adapters, userId).catch(() => null);
  if (!store) {
    return storeRepair;
  }
  try {
    await MutationQueue.load(store);
  } catch (error) {
    return error instanceof UnreadableValueError
      ? { target: 'queue', apply: () => store.removeValues([error.key]) }
      : storeRepair;
  }
  return findReplicaRepair(store);
}

function findReplicaRepair(store: EncryptedStore): Promise<StorageRepair | null> {
  return LocalState.load(store).then(
    () => null,
    () => ({ target: 'replica', apply: () => store.removeByPrefix(REPLICA_KEY_PREFIX) }),
  );
}

/** A keychain that lost the credentials can have lost storage keys too, which would fail sign-in. */
async function findKeychainRepair(adapters: RepairAdapters): Promise<StorageRepair> {
  const userIds = await listUserIds(adapters);
  const repairs = await Promise.all(userIds.map(userId => findUserRepair(adapters, userId)));
  const storeRepairs = repairs.filter(repair => repair?.target === 'store');
  return {
    target: storeRepairs.length > 0 ? 'store' : 'credentials',
    async apply() {
      await Promise.all(storeRepairs.map(repair => repair?.apply()));
      await removeCredentials(adapters.secrets);
    },
  };
}

/** Resolves to null when the account opens as it is. */
export function findStorageRepair(adapters: RepairAdapters): Promise<StorageRepair | null> {
  return readCredentials(adapters.secrets).then(
    credentials => credentials && findUserRepair(adapters, credentials.user.id),
    () => findKeychainRepair(adapters),
  );
}
