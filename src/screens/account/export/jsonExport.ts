/** The data files. Their records have the API's field names. */
import { readRecords, type PatientRecord } from '../../../sync/exportReader';
import type { Profile } from '../../../types/records';
import { readSortedPatients, writePatientRecords, type PracticeExport } from './practiceExport';

const FORMAT_VERSION = 1;

function describeFile(profile: Profile) {
  return { formatVersion: FORMAT_VERSION, exportedAt: new Date().toISOString(), profile };
}

export function serializePatient(profile: Profile, record: PatientRecord): string {
  return JSON.stringify({ ...describeFile(profile), ...record }, null, 2);
}

/** Each patient has a line of their own. */
export async function writePracticeData(practiceExport: PracticeExport): Promise<void> {
  const { state, profile, appendText } = practiceExport;
  const library = {
    ...describeFile(profile),
    foods: await readRecords(state, 'foods'),
    planTemplates: await readRecords(state, 'planTemplates'),
  };
  const members = Object.entries(library).map(
    ([name, value]) => `"${name}": ${JSON.stringify(value)},\n`,
  );
  await appendText(`{\n${members.join('')}"patients": [`);
  await writePatientRecords(
    practiceExport,
    await readSortedPatients(state),
    (record, index) => (index === 0 ? '\n' : ',\n') + JSON.stringify(record),
  );
  await appendText('\n]\n}\n');
}
