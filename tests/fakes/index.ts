/** In-memory adapters for Jest and the benchmarks. One instance is one phone. */
import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';
import type { Cipher } from '../../src/adapters/cipher';
import type { KeyValueDatabase } from '../../src/adapters/keyValueDatabase';
import type { LifecycleState } from '../../src/adapters/lifecycle';
import type { Adapters } from '../../src/adapters/types';
import { createFakeAudioFiles } from './audioFiles';
import { createFakeDeviceLock } from './deviceLock';
import { createFakeFilePicker } from './filePicker';
import { createFakeHealthStore } from './healthStore';
import { createFakeRecorder } from './recorder';

const nodeCipher: Cipher = {
  generateKey: () => randomBytes(32).toString('base64'),
  async encryptText(key, plaintext) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    return Buffer.concat([
      nonce,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  },
  async decryptText(key, ciphertext) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      bytes.subarray(0, 12),
    );
    decipher.setAuthTag(bytes.subarray(-16));
    return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString();
  },
  // One iteration keeps the tests fast.
  hashPassword: async (password, salt) =>
    pbkdf2Sync(password, salt, 1, 32, 'sha256').toString('base64'),
};

function createSignal<Value>(initialValue: Value) {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue: Value) {
      value = nextValue;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** `device` exposes the phone's state to the test. */
export function createFakeAdapters(serverUrl = 'http://server.invalid') {
  const online = createSignal(true);
  const lifecycle = createSignal<LifecycleState>('active');
  const device = {
    databases: new Map<string, Map<string, string>>(),
    secrets: new Map<string, string>(),
    sharedItems: [] as unknown[],
    isStorageFull: false,
    setOnline: online.setValue,
    setLifecycleState: lifecycle.setValue,
  };
  const recordItem = async (item: unknown) => void device.sharedItems.push(item);

  function openDatabase(name: string): KeyValueDatabase {
    const values = device.databases.get(name) ?? new Map<string, string>();
    device.databases.set(name, values);
    return {
      getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
      async setMany(entries) {
        if (device.isStorageFull) {
          throw new Error('Simulated full storage');
        }
        Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      },
      removeMany: async keys => keys.forEach(key => values.delete(key)),
      getAllKeys: async () => [...values.keys()],
      clear: async () => values.clear(),
    };
  }

  const adapters = {
    serverUrl,
    audioFiles: createFakeAudioFiles(),
    cipher: nodeCipher,
    connectivity: { isOnline: online.getValue, subscribe: online.subscribe },
    dateTimePicker: { presentation: 'dialog', View: () => null },
    deviceLocale: {
      getLanguageTag: () => 'en-US',
      getCountry: () => 'BR',
      getCurrency: () => 'BRL',
      getTimeZone: () => 'America/Sao_Paulo',
    },
    deviceLock: createFakeDeviceLock(),
    filePicker: createFakeFilePicker(),
    healthStore: createFakeHealthStore(),
    lifecycle: { getState: lifecycle.getValue, subscribe: lifecycle.subscribe },
    openDatabase,
    recorder: createFakeRecorder(),
    secrets: {
      readSecret: async name => device.secrets.get(name) ?? null,
      writeSecret: async (name, value) => void device.secrets.set(name, value),
      removeSecret: async name => void device.secrets.delete(name),
    },
    sharing: {
      shareText: recordItem,
      shareFile: recordItem,
      async shareStreamedFile({ writeContent, ...file }) {
        const parts: string[] = [];
        await writeContent(async text => void parts.push(text));
        await recordItem({ ...file, content: parts.join('') });
      },
      sharePdf: (fileStem, document) => recordItem({ fileStem, markup: document.markup }),
      removeSharedFiles: async () => undefined,
      copyText: text => void recordItem(text),
      openUrl: recordItem,
      openSystemSettings: () => recordItem('app-settings:'),
    },
  } satisfies Adapters;
  return { ...adapters, device };
}
