/** A practice's file runs to tens of megabytes, so it is written one patient at a time. */
import type { AppendText } from '../../../adapters/sharing';
import { sortByName } from '../../../helpers/text';
import { readPatientRecord, readRecords, type PatientRecord } from '../../../sync/exportReader';
import type { LocalState } from '../../../sync/localState';
import type { Patient, Profile } from '../../../types/records';

export interface PracticeExport {
  state: LocalState;
  profile: Profile;
  /** Yields to the event loop, which keeps the screen responsive. */
  appendText: AppendText;
  /** Receives a whole number from 0 to 100. */
  onProgress(percent: number): void;
  /** Aborting it rejects the export after the current patient. */
  signal: AbortSignal;
}

export async function readSortedPatients(state: LocalState): Promise<Patient[]> {
  return sortByName(await readRecords(state, 'patients'));
}

export async function writePatientRecords(
  { state, appendText, onProgress, signal }: PracticeExport,
  patients: readonly Patient[],
  formatRecord: (record: PatientRecord, index: number) => string,
): Promise<void> {
  for (const [index, patient] of patients.entries()) {
    await appendText(formatRecord(await readPatientRecord(state, patient), index));
    if (signal.aborted) {
      throw new Error(`The export was aborted at patient ${index + 1} of ${patients.length}`);
    }
    onProgress(Math.floor((100 * (index + 1)) / patients.length));
  }
}
