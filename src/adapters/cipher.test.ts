import { pbkdf2Sync } from 'node:crypto';
import { createNativeCipher } from './cipher';

jest.mock('react-native-quick-crypto', () => require('../../tests/fakes/quickCrypto'));

const cipher = createNativeCipher();
const key = cipher.generateKey();

test('text survives encryption', async () => {
  const ciphertext = await cipher.encryptText(key, 'Ângela 🌿');
  expect(await cipher.decryptText(key, ciphertext)).toBe('Ângela 🌿');
});

test('one text encrypts differently each time', async () => {
  expect(await cipher.encryptText(key, 'Ana')).not.toBe(await cipher.encryptText(key, 'Ana'));
});

test('another key is refused', async () => {
  const ciphertext = await cipher.encryptText(key, 'Ana');
  await expect(cipher.decryptText(cipher.generateKey(), ciphertext)).rejects.toThrow();
});

test('a password is hashed with 600,000 iterations of PBKDF2-HMAC-SHA256', async () => {
  const expected = pbkdf2Sync('senhação', Buffer.from(key, 'base64'), 600_000, 32, 'sha256');
  expect(await cipher.hashPassword('senhação', key)).toBe(expected.toString('base64'));
});
