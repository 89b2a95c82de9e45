import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  pbkdf2,
  randomBytes,
} from 'react-native-quick-crypto';
import { decodeUtf8 } from './textEncoding';

/** AES-256-GCM. A key is base64; a ciphertext is the base64 of nonce, data and tag. */
export interface Cipher {
  generateKey(): string;
  encryptText(key: string, plaintext: string): Promise<string>;
  /** Rejects when the ciphertext was altered or belongs to another key. */
  decryptText(key: string, ciphertext: string): Promise<string>;
  /** PBKDF2-HMAC-SHA256, which is slow on purpose. `salt` and the result are base64. */
  hashPassword(password: string, salt: string): Promise<string>;
}

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const PASSWORD_HASH_ITERATIONS = 600_000;

export function createNativeCipher(): Cipher {
  return {
    generateKey: () => randomBytes(KEY_BYTES).toString('base64'),
    async encryptText(key, plaintext) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
      const data = [cipher.update(plaintext, 'utf8'), cipher.final()];
      return Buffer.concat([nonce, ...data, cipher.getAuthTag()]).toString('base64');
    },
    async decryptText(key, ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const copyRange = (start: number, end?: number) => Buffer.from(bytes.subarray(start, end));
      const nonce = copyRange(0, NONCE_BYTES);
      const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
      decipher.setAuthTag(copyRange(-TAG_BYTES));
      const data = [decipher.update(copyRange(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
      return decodeUtf8(Buffer.concat(data));
    },
    hashPassword: (password, salt) =>
      new Promise((resolve, reject) => {
        const saltBytes = Buffer.from(salt, 'base64');
        pbkdf2(password, saltBytes, PASSWORD_HASH_ITERATIONS, KEY_BYTES, 'sha256', (error, hash) =>
          hash ? resolve(hash.toString('base64')) : reject(error),
        );
      }),
  };
}
