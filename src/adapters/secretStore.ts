import * as Keychain from 'react-native-keychain';

export interface SecretStore {
  /** Resolves to null only when the secret does not exist; a read error rejects. */
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}

const getServiceName = (name: string) => `app.alecrim.${name}`;

export function createKeychainStore(): SecretStore {
  return {
    async readSecret(name) {
      const credentials = await Keychain.getGenericPassword({ service: getServiceName(name) });
      return credentials ? credentials.password : null;
    },
    async writeSecret(name, value) {
      const result = await Keychain.setGenericPassword(name, value, {
        service: getServiceName(name),
        // A recording continues, and is saved, while the screen is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain did not store the secret ${name}`);
      }
    },
    async removeSecret(name) {
      await Keychain.resetGenericPassword({ service: getServiceName(name) });
    },
  };
}
