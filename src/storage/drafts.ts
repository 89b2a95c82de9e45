/** Unsaved work about one patient. It is erased with that patient. */
import type { EncryptedStore } from './encryptedStore';

const getPrefix = (patientId: string) => `drafts/${patientId}/`;

/** Undefined when there is none, or it cannot be decrypted. */
export function readDraft<Draft>(
  store: EncryptedStore,
  patientId: string,
  name: string,
): Promise<Draft | undefined> {
  return store.readValueIfIntact<Draft>(getPrefix(patientId) + name);
}

export function writeDraft(
  store: EncryptedStore,
  patientId: string,
  name: string,
  draft: unknown,
): Promise<void> {
  return store.writeValues({ [getPrefix(patientId) + name]: draft });
}

export function removeDraft(store: EncryptedStore, patientId: string, name: string): Promise<void> {
  return store.removeValues([getPrefix(patientId) + name]);
}

export function removePatientDrafts(store: EncryptedStore, patientId: string): Promise<void> {
  return store.removeByPrefix(getPrefix(patientId));
}
