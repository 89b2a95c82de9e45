/** The signed-in user and their tokens, in the keychain. */
import type { SecretStore } from '../adapters/secretStore';
import type { Schemas } from '../types/records';

const SECRET_NAME = 'credentials';

export type Credentials = Schemas['SignInResponse'];

export async function readCredentials(secrets: SecretStore): Promise<Credentials | null> {
  const json = await secrets.readSecret(SECRET_NAME);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export function writeCredentials(secrets: SecretStore, credentials: Credentials): Promise<void> {
  return secrets.writeSecret(SECRET_NAME, JSON.stringify(credentials));
}

export function removeCredentials(secrets: SecretStore): Promise<void> {
  return secrets.removeSecret(SECRET_NAME);
}
