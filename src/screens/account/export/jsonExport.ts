/** The data files. Their records have the API's field names. */
import {
  mapPatientRecords,
  readRecords,
  type PatientRecord,
  type ProgressListener,
} from '../../../sync/exportReader';
import type { LocalState } from '../../../sync/localState';
import type { Profile } from '../../../types/records';

const FORMAT_VERSION = 1;

function describeFile(profile: Profile) {
  return { formatVersion: FORMAT_VERSION, exportedAt: new Date().toISOString(), profile };
}

export function serializePatient(profile: Profile, record: PatientRecord): string {
  return JSON.stringify({ ...describeFile(profile), ...record }, null, 2);
}

/** Each patient is serialised as it is read, onto a line of its own. */
export async function serializePractice(
  state: LocalState,
  profile: Profile,
  onProgress?: ProgressListener,
): Promise<string> {
  const library = {
    ...describeFile(profile),
    foods: await readRecords(state, 'foods'),
    planTemplates: await readRecords(state, 'planTemplates'),
  };
  const members = Object.entries(library).map(
    ([name, value]) => `"${name}": ${JSON.stringify(value)}`,
  );
  const patients = await mapPatientRecords(state, record => JSON.stringify(record), onProgress);
  return `{\n${members.join(',\n')},\n"patients": [\n${patients.join(',\n')}\n]\n}\n`;
}
