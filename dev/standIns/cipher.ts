import type { Cipher } from '../../src/adapters/cipher';

const NONCE_BYTES = 12;
const PASSWORD_HASH_ITERATIONS = 600_000;

// Browsers have these since 2025; TypeScript's library does not declare them yet.
declare global {
  interface Uint8Array {
    toBase64(): string;
  }
  interface Uint8ArrayConstructor {
    fromBase64(text: string): Uint8Array<ArrayBuffer>;
  }
}

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', Uint8Array.fromBase64(key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
}

/** The phone's algorithm and layout, on Web Crypto. */
export function createWebCipher(): Cipher {
  return {
    generateKey: () => crypto.getRandomValues(new Uint8Array(32)).toBase64(),
    async encryptText(key, plaintext) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const data = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await importKey(key),
        new TextEncoder().encode(plaintext),
      );
      // Twelve bytes encode without padding, so the two parts join into one base64 text.
      return iv.toBase64() + new Uint8Array(data).toBase64();
    },
    async decryptText(key, ciphertext) {
      const bytes = Uint8Array.fromBase64(ciphertext);
      const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, NONCE_BYTES) };
      return new TextDecoder().decode(
        await crypto.subtle.decrypt(algorithm, await importKey(key), bytes.subarray(NONCE_BYTES)),
      );
    },
    async hashPassword(password, salt) {
      const passwordBytes = new TextEncoder().encode(password);
      const key = await crypto.subtle.importKey('raw', passwordBytes, 'PBKDF2', false, [
        'deriveBits',
      ]);
      const algorithm = {
        name: 'PBKDF2',
        hash: 'SHA-256',
        salt: Uint8Array.fromBase64(salt),
        iterations: PASSWORD_HASH_ITERATIONS,
      };
      return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256)).toBase64();
    },
  };
}
