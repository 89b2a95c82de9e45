/** The accounts whose data is on this phone. A forced sign-out keeps an account's data. */
import type { Adapters } from '../adapters/types';
import type { Account } from '../types/records';
import type { EncryptedStore } from './encryptedStore';
import { eraseUserStore, listUserIds, openUserStore, registerUserStore } from './userStorage';

const EMAIL_KEY = 'account-email';

type AccountAdapters = Pick<Adapters, 'audioFiles' | 'cipher' | 'openDatabase' | 'secrets'>;
type Identity = Pick<Account, 'id' | 'email'>;

/** Records whose data `store` holds, since the credentials are removed at sign-out. */
export async function registerAccount(
  adapters: AccountAdapters,
  store: EncryptedStore,
  { id, email }: Identity,
): Promise<void> {
  await store.writeValues({ [EMAIL_KEY]: email });
  await registerUserStore(adapters, id);
}

/**
 * The ids of stored accounts that had the e-mail of `user`. An e-mail has one account, so those no
 * longer exist: they were deleted, or the server was restored from a backup that predates them.
 */
export async function listSupersededAccounts(
  adapters: AccountAdapters,
  user: Identity,
): Promise<string[]> {
  const supersededIds: string[] = [];
  for (const userId of (await listUserIds(adapters)).filter(id => id !== user.id)) {
    const store = await openUserStore(adapters, userId);
    if ((await store.readValue<string>(EMAIL_KEY)) === user.email) {
      supersededIds.push(userId);
    }
  }
  return supersededIds;
}

export async function eraseAccount(adapters: AccountAdapters, userId: string): Promise<void> {
  await adapters.audioFiles.removeDirectory([userId]);
  await eraseUserStore(adapters, userId);
}
