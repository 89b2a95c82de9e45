import type { ApiSession } from '../../dev/seed/apiSession';
import type { Phone } from './phone';

/** Replaces the stored value of `key` with one that cannot be decrypted. */
export async function damageStoredValue(phone: Phone, account: ApiSession, key: string) {
  const target = { databaseName: `user-${account.credentials.user.id}`, key };
  await phone.page.evaluate(
    ({ databaseName, key: storedKey }) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(databaseName);
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put('1:AAAA', storedKey);
          transaction.oncomplete = resolve;
        };
      }),
    target,
  );
}

export function hasStorageKey(phone: Phone, account: ApiSession): Promise<boolean> {
  const name = `secret:storage-key-${account.credentials.user.id}`;
  return phone.page.evaluate(key => localStorage.getItem(key) !== null, name);
}
