/** A salted hash of the account password, in the keychain, for unlocking the app offline. */
import type { Adapters } from '../adapters/types';

const SECRET_NAME = 'unlock-password';
export const MAXIMUM_UNLOCK_ATTEMPTS = 5;

type PasswordAdapters = Pick<Adapters, 'cipher' | 'secrets'>;

interface StoredPassword {
  salt: string;
  hash: string;
  failureCount: number;
}

export type PasswordCheck = { isCorrect: true } | { isCorrect: false; remainingAttempts: number };

function writeStoredPassword({ secrets }: PasswordAdapters, stored: StoredPassword): Promise<void> {
  return secrets.writeSecret(SECRET_NAME, JSON.stringify(stored));
}

export async function storeUnlockPassword(
  adapters: PasswordAdapters,
  password: string,
): Promise<void> {
  const salt = adapters.cipher.generateKey();
  const hash = await adapters.cipher.hashPassword(password, salt);
  await writeStoredPassword(adapters, { salt, hash, failureCount: 0 });
}

export function removeUnlockPassword({ secrets }: PasswordAdapters): Promise<void> {
  return secrets.removeSecret(SECRET_NAME);
}

/** With no attempts remaining, every password is refused until the next sign-in. */
export async function checkUnlockPassword(
  adapters: PasswordAdapters,
  password: string,
): Promise<PasswordCheck> {
  const json = await adapters.secrets.readSecret(SECRET_NAME);
  const stored = json === null ? null : (JSON.parse(json) as StoredPassword);
  if (!stored || stored.failureCount >= MAXIMUM_UNLOCK_ATTEMPTS) {
    return { isCorrect: false, remainingAttempts: 0 };
  }
  // The attempt is counted first, so that killing the app during the hash does not undo it.
  const failureCount = stored.failureCount + 1;
  await writeStoredPassword(adapters, { ...stored, failureCount });
  if ((await adapters.cipher.hashPassword(password, stored.salt)) !== stored.hash) {
    return { isCorrect: false, remainingAttempts: MAXIMUM_UNLOCK_ATTEMPTS - failureCount };
  }
  await writeStoredPassword(adapters, { ...stored, failureCount: 0 });
  return { isCorrect: true };
}
