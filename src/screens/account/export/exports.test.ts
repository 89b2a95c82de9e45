import {
  buildAccount,
  buildAppointment,
  buildAssessment,
  buildFood,
  buildMetadata,
  buildPatient,
  buildPayment,
  buildPlan,
} from '../../../../tests/builders';
import { createFakeAdapters } from '../../../../tests/fakes';
import { createFormatter } from '../../../helpers/formatter';
import { createI18n } from '../../../i18n';
import { openUserStore } from '../../../storage/userStorage';
import { RESOURCES } from '../../../sync/collections';
import { readPatientRecord } from '../../../sync/exportReader';
import { LocalState } from '../../../sync/localState';
import { buildCreation, buildDeletion, buildUpdate, type Mutation } from '../../../sync/mutations';
import type { Schemas } from '../../../types/records';
import { renderPatientDocument, writePracticeDocument } from './documentExport';
import { serializePatient, writePracticeData } from './jsonExport';
import type { PracticeExport } from './practiceExport';

type Records = Schemas['ChangedRecords'];

const profile = { ...buildAccount(), ...buildMetadata() };
const { t } = createI18n('en');
const formatter = createFormatter({
  language: 'en',
  timeZone: 'America/Sao_Paulo',
  currency: 'BRL',
  today: '2027-01-11',
  t,
});
const patient = buildPatient({ name: 'Ana Ribeiro', inviteCode: 'K7M4QX' });
const patientId = patient.id;

async function loadState(records: Partial<Records>, queue: Mutation[] = []) {
  const state = await LocalState.load(await openUserStore(createFakeAdapters(), profile.id));
  const emptyRecords = Object.fromEntries(RESOURCES.map(resource => [resource, []]));
  await state.replica.applyPage({
    epoch: 'epoch',
    backupTakenAt: null,
    serverTime: profile.createdAt,
    cursor: 1,
    hasMore: false,
    records: { ...emptyRecords, patients: [patient], ...records } as Records,
    tombstones: [],
  });
  await state.updateQueue(() => queue);
  return state;
}

async function renderRecord(records: Partial<Records>, exportedPatient = patient) {
  const record = await readPatientRecord(await loadState(records), exportedPatient);
  return renderPatientDocument(t, formatter, profile, record).markup;
}

/** Returns the texts that `writeFile` appended, in order. */
async function collectAppends(
  writeFile: (practiceExport: PracticeExport) => Promise<void>,
  state: LocalState,
  overrides: Partial<PracticeExport> = {},
) {
  const texts: string[] = [];
  await writeFile({
    state,
    profile,
    appendText: async text => void texts.push(text),
    onProgress: () => undefined,
    signal: new AbortController().signal,
    ...overrides,
  });
  return texts;
}

async function serializePractice(state: LocalState, overrides?: Partial<PracticeExport>) {
  return (await collectAppends(writePracticeData, state, overrides)).join('');
}

function collectDocumentAppends(state: LocalState) {
  return collectAppends(
    practiceExport => writePracticeDocument(t, formatter, practiceExport),
    state,
  );
}

test('a record holds queued creations and edits, and omits queued deletions', async () => {
  const [edited, deleted] = [buildAssessment({ patientId }), buildAssessment({ patientId })];
  const created = buildAssessment({ patientId, weightKg: 70 });
  const state = await loadState({ assessments: [edited, deleted] }, [
    buildUpdate('assessments', edited, { weightKg: 71 }),
    buildDeletion('assessments', deleted),
    buildCreation('assessments', created),
  ]);
  const { assessments } = await readPatientRecord(state, patient);
  expect(assessments.map(({ weightKg }) => weightKg)).toEqual([71, 70]);
});

test('a patient file holds nothing of another patient', async () => {
  const other = buildPatient();
  const state = await loadState(
    { patients: [patient, other], plans: [buildPlan({ patientId: other.id })] },
    [buildCreation('payments', buildPayment({ patientId: other.id }))],
  );
  expect(serializePatient(profile, await readPatientRecord(state, patient))).not.toContain(
    other.id,
  );
});

test('an export omits the invite code', async () => {
  expect(await serializePractice(await loadState({}))).not.toContain('K7M4QX');
});

test('the practice file parses back to the records', async () => {
  const records = { foods: [buildFood()], plans: [buildPlan({ patientId })] };
  const file = JSON.parse(await serializePractice(await loadState(records)));
  expect(file).toMatchObject({
    profile,
    foods: records.foods,
    patients: [{ patient: { name: patient.name }, plans: records.plans }],
  });
});

test('the practice file has a member for every resource', async () => {
  const file = JSON.parse(await serializePractice(await loadState({})));
  const memberNames = ['profiles', ...Object.keys(file), ...Object.keys(file.patients[0])];
  expect(RESOURCES.filter(resource => !memberNames.includes(resource))).toEqual([]);
});

test('progress is reported after each patient', async () => {
  const onProgress = jest.fn();
  await serializePractice(await loadState({ patients: [patient, buildPatient()] }), { onProgress });
  expect(onProgress.mock.calls).toEqual([[50], [100]]);
});

test('an aborted export rejects', async () => {
  const controller = new AbortController();
  const state = await loadState({ patients: [patient, buildPatient()] });
  const overrides = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(serializePractice(state, overrides)).rejects.toThrow('at patient 2 of 2');
});

test('the practice file lists its patients by name', async () => {
  const patients = ['Bruno', 'Ângela', 'Clara'].map(name => buildPatient({ name }));
  const file = JSON.parse(await serializePractice(await loadState({ patients })));
  expect(file.patients).toMatchObject(
    ['Ângela', 'Bruno', 'Clara'].map(name => ({ patient: { name } })),
  );
});

test('the practice document is appended one patient at a time', async () => {
  const texts = await collectDocumentAppends(
    await loadState({ patients: [patient, buildPatient()] }),
  );
  expect(texts.filter(text => text.includes('<section'))).toHaveLength(2);
});

test('the practice document lists every food of a large library once', async () => {
  const foods = Array.from({ length: 120 }, () => buildFood({ name: 'Pequi' }));
  const markup = (await collectDocumentAppends(await loadState({ foods }))).join('');
  expect(markup.match(/Pequi/g)).toHaveLength(120);
});

test('an empty practice gives a valid file', async () => {
  const content = await serializePractice(await loadState({ patients: [] }));
  expect(JSON.parse(content).patients).toEqual([]);
});

test('exporting the practice keeps no partition in memory', async () => {
  const state = await loadState({ plans: [buildPlan({ patientId })] });
  await collectDocumentAppends(state);
  expect(state.replica.getLoadedPartition(`plans/${patientId}`)).toBeUndefined();
});

test('the document shows an appointment in the practice time zone', async () => {
  const appointments = [buildAppointment({ patientId, start: '2027-01-12T01:30:00.000Z' })];
  expect(await renderRecord({ appointments })).toContain('11 Jan 2027, 22:30');
});

test('the document shows the BMI of an assessment', async () => {
  const assessments = [buildAssessment({ patientId, weightKg: 72, heightCm: 170 })];
  expect(await renderRecord({ assessments })).toContain('24.9');
});

test('markup in a note stays text', async () => {
  const markup = await renderRecord({}, { ...patient, notes: '<script>alert(1)</script>' });
  expect(markup).toContain('&lt;script&gt;alert(1)');
});
