/** Each user id has its own database and its own encryption key in the keychain. */
import type { Adapters } from '../adapters/types';
import { EncryptedStore } from './encryptedStore';

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'format-version';
/** Its keys are the user ids that have a database, which AsyncStorage cannot list. */
const USER_INDEX_DATABASE_NAME = 'users';

type StorageAdapters = Pick<Adapters, 'cipher' | 'openDatabase' | 'secrets'>;

const getDatabaseName = (userId: string) => `user-${userId}`;
const getSecretName = (userId: string) => `storage-key-${userId}`;

export async function openUserStore(
  adapters: StorageAdapters,
  userId: string,
): Promise<EncryptedStore> {
  const database = adapters.openDatabase(getDatabaseName(userId));
  let encryptionKey = await adapters.secrets.readSecret(getSecretName(userId));
  if (encryptionKey === null) {
    // Whatever the database holds, such as files copied from another phone, has no key here.
    await database.clear();
    encryptionKey = adapters.cipher.generateKey();
    await adapters.secrets.writeSecret(getSecretName(userId), encryptionKey);
  }

  const storedVersion = (await database.getMany([FORMAT_VERSION_KEY]))[FORMAT_VERSION_KEY];
  if (!storedVersion) {
    await database.setMany({ [FORMAT_VERSION_KEY]: FORMAT_VERSION });
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new Error(`Stored format version is ${storedVersion}; expected ${FORMAT_VERSION}`);
  }
  return new EncryptedStore(database, adapters.cipher, encryptionKey);
}

export async function eraseUserStore(adapters: StorageAdapters, userId: string): Promise<void> {
  await adapters.secrets.removeSecret(getSecretName(userId));
  await adapters.openDatabase(getDatabaseName(userId)).clear();
  await adapters.openDatabase(USER_INDEX_DATABASE_NAME).removeMany([userId]);
}

export function registerUserStore(adapters: StorageAdapters, userId: string): Promise<void> {
  return adapters.openDatabase(USER_INDEX_DATABASE_NAME).setMany({ [userId]: 'true' });
}

export function listUserIds(adapters: StorageAdapters): Promise<string[]> {
  return adapters.openDatabase(USER_INDEX_DATABASE_NAME).getAllKeys();
}
