import { openAsyncStorageDatabase, type OpenDatabase } from '../../src/adapters/keyValueDatabase';
import type { SecretStore } from '../../src/adapters/secretStore';
import { defineControl } from '../preview/device';

const storage = defineControl('storage', 'Storage', ['working', 'full', 'unreadable', 'stalled']);

/** The real AsyncStorage adapter, on IndexedDB, with faults that the control selects. */
export const openPreviewDatabase: OpenDatabase = name => {
  const database = openAsyncStorageDatabase(name);
  return {
    getAllKeys: () => database.getAllKeys(),
    removeMany: keys => database.removeMany(keys),
    clear: () => database.clear(),
    async getMany(keys) {
      while (storage.getValue() === 'stalled') {
        await new Promise<void>(resolve => storage.subscribe(() => resolve()));
      }
      if (storage.getValue() === 'unreadable') {
        throw new Error('Simulated read error');
      }
      return database.getMany(keys);
    },
    async setMany(entries) {
      if (storage.getValue() === 'full') {
        throw new Error('Simulated full storage');
      }
      return database.setMany(entries);
    },
  };
};

export const previewSecrets: SecretStore = {
  readSecret: async name => localStorage.getItem(`secret:${name}`),
  writeSecret: async (name, value) => localStorage.setItem(`secret:${name}`, value),
  removeSecret: async name => localStorage.removeItem(`secret:${name}`),
};
