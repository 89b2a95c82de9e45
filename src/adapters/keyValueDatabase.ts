import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export interface KeyValueDatabase {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export type OpenDatabase = (name: string) => KeyValueDatabase;

export const openAsyncStorageDatabase: OpenDatabase = name => createAsyncStorage(name);
