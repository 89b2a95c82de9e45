import * as Keychain from 'react-native-keychain';
import { Mutex } from '../helpers/mutex';
import type { KeyValueDatabase } from './keyValueDatabase';

export interface SecretStore {
  /** Resolves to null only when the secret does not exist; a read error rejects. */
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}

const SERVICE_PREFIX = 'app.alecrim.';
const INSTALLATION_KEY = 'is-installed';

const getServiceName = (name: string) => SERVICE_PREFIX + name;

/** iOS keeps the keychain when the app is deleted, so a reinstalled app would start signed in. */
async function removeSecretsOfEarlierInstallation(database: KeyValueDatabase): Promise<void> {
  if ((await database.getMany([INSTALLATION_KEY]))[INSTALLATION_KEY]) {
    return;
  }
  const services = await Keychain.getAllGenericPasswordServices();
  for (const service of services.filter(name => name.startsWith(SERVICE_PREFIX))) {
    await Keychain.resetGenericPassword({ service });
  }
  await database.setMany({ [INSTALLATION_KEY]: 'true' });
}

/** `installationDatabase` is deleted with the app, which is how a reinstallation is detected. */
export function createKeychainStore(installationDatabase: KeyValueDatabase): SecretStore {
  const mutex = new Mutex();
  const prepareKeychain = () =>
    mutex.runExclusive(() => removeSecretsOfEarlierInstallation(installationDatabase));

  return {
    async readSecret(name) {
      await prepareKeychain();
      const credentials = await Keychain.getGenericPassword({ service: getServiceName(name) });
      return credentials ? credentials.password : null;
    },
    async writeSecret(name, value) {
      await prepareKeychain();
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
