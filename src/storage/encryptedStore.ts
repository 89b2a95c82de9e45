import type { Cipher } from '../adapters/cipher';
import type { KeyValueDatabase } from '../adapters/keyValueDatabase';

/** Android reads a value through a 2 MB cursor window, so longer ciphertexts are split. */
const MAXIMUM_CHUNK_LENGTH = 900_000;
/** SQLite limits the number of parameters in one query. */
const MAXIMUM_KEYS_PER_CALL = 500;

/** A stored value that exists but cannot be decrypted or parsed. */
export class UnreadableValueError extends Error {
  constructor(readonly key: string) {
    super(`The stored value of ${key} cannot be decrypted or parsed`);
  }
}

function splitIntoBatches(keys: string[]): string[][] {
  const batchCount = Math.ceil(keys.length / MAXIMUM_KEYS_PER_CALL);
  return Array.from({ length: batchCount }, (_, index) =>
    keys.slice(index * MAXIMUM_KEYS_PER_CALL, (index + 1) * MAXIMUM_KEYS_PER_CALL),
  );
}

/**
 * One user's JSON values, each encrypted on its own. `key` holds `<chunkCount>:<first chunk>`, and
 * `key#1`, `key#2`… hold any further chunks. Keys are not encrypted and must not contain user text.
 */
export class EncryptedStore {
  private isClosed = false;

  constructor(
    private readonly database: KeyValueDatabase,
    private readonly cipher: Cipher,
    private readonly encryptionKey: string,
  ) {}

  async readValue<Value>(key: string): Promise<Value | undefined> {
    return (await this.readValues<Value>([key])).get(key);
  }

  /** Undefined also when the value cannot be decrypted, for data that the app can do without. */
  readValueIfIntact<Value>(key: string): Promise<Value | undefined> {
    return this.readValue<Value>(key).catch(error =>
      error instanceof UnreadableValueError ? undefined : Promise.reject(error),
    );
  }

  /** The result lacks the keys that have no value. */
  async readValues<Value>(keys: string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    for (const batch of splitIntoBatches(keys)) {
      const heads = Object.entries(await this.database.getMany(batch));
      await Promise.all(
        heads.map(async ([key, head]) => {
          if (head !== null) {
            values.set(key, await this.decodeValue(key, head));
          }
        }),
      );
    }
    return values;
  }

  /** Writes every entry or none. */
  async writeValues(entries: Record<string, unknown>): Promise<void> {
    const chunks = await Promise.all(
      Object.entries(entries).map(([key, value]) => this.encodeValue(key, value)),
    );
    if (this.isClosed) {
      throw new Error('The store is closed');
    }
    await this.database.setMany(Object.fromEntries(chunks.flat()));
  }

  /** A long value's further chunks stay behind, unreadable without the nonce in the first. */
  async removeValues(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys)) {
      await this.database.removeMany(batch);
    }
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.database.getAllKeys();
    return keys.filter(key => key.startsWith(prefix) && !key.includes('#'));
  }

  async removeByPrefix(prefix: string): Promise<void> {
    const keys = await this.database.getAllKeys();
    await this.removeValues(keys.filter(key => key.startsWith(prefix)));
  }

  /** Refuses later writes, so that work still in flight leaves nothing behind after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private async encodeValue(key: string, value: unknown): Promise<[string, string][]> {
    const ciphertext = await this.cipher.encryptText(this.encryptionKey, JSON.stringify(value));
    const chunkCount = Math.ceil(ciphertext.length / MAXIMUM_CHUNK_LENGTH);
    return Array.from({ length: chunkCount }, (_, index) => {
      const start = index * MAXIMUM_CHUNK_LENGTH;
      const chunk = ciphertext.slice(start, start + MAXIMUM_CHUNK_LENGTH);
      return index === 0 ? [key, `${chunkCount}:${chunk}`] : [`${key}#${index}`, chunk];
    });
  }

  private async decodeValue<Value>(key: string, head: string): Promise<Value> {
    const chunkCount = parseInt(head, 10);
    let ciphertext = head.slice(head.indexOf(':') + 1);
    for (let index = 1; index < chunkCount; index += 1) {
      const chunkKey = `${key}#${index}`;
      const chunk = (await this.database.getMany([chunkKey]))[chunkKey];
      if (!chunk) {
        throw new UnreadableValueError(key);
      }
      ciphertext += chunk;
    }
    try {
      return JSON.parse(await this.cipher.decryptText(this.encryptionKey, ciphertext)) as Value;
    } catch {
      throw new UnreadableValueError(key);
    }
  }
}
