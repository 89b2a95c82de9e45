import { readDraft, writeDraft } from '../src/storage/drafts';
import { APPOINTMENTS_BY_MONTH } from '../src/sync/collections';
import { resolveConflict, retryMutation } from '../src/sync/queueRules';
import { buildAppointment, buildAssessment, buildFood } from '../tests/builders';
import { registerBackend } from './support/backend';
import { createPractice } from './support/practice';

const getBackend = registerBackend();
const setUp = () => createPractice(getBackend().apiUrl);

async function createGoalConflict() {
  const practice = await setUp();
  const { first, second, patient } = practice;
  await first.sync.updateRecord('patients', patient, { goal: 'Run' });
  await second.sync.updateRecord('patients', patient, { goal: 'Swim', phone: '123' });
  await first.synchronize();
  await second.synchronize();
  return { ...practice, serverPatient: { ...patient, goal: 'Run' } };
}

test('edits to different fields merge', async () => {
  const { first, second, patient } = await setUp();
  await first.sync.updateRecord('patients', patient, { goal: 'Run' });
  await second.sync.updateRecord('patients', patient, { phone: '123' });
  await first.synchronize();
  await second.synchronize();
  await first.synchronize();
  expect(await first.readRecords('patients')).toMatchObject([{ goal: 'Run', phone: '123' }]);
});

test('edits to one field ask the user', async () => {
  const { second } = await createGoalConflict();
  expect(second.queue).toMatchObject([
    { record: { goal: 'Swim' }, failure: { code: 'edit_conflict', fields: ['goal'] } },
  ]);
});

test.each([
  [['goal'], 'Swim'],
  [[], 'Run'],
])(
  'resolving a conflict with kept fields %j stores %s and the other edits',
  async (keptFields, expectedGoal) => {
    const { second, serverPatient, listOnServer } = await createGoalConflict();
    await second.sync.editQueue(queue =>
      queue.map(mutation => resolveConflict(mutation, serverPatient, keptFields)),
    );
    await second.synchronize();
    expect(await listOnServer('patients')).toMatchObject([{ goal: expectedGoal, phone: '123' }]);
  },
);

test('a deleted patient stays deleted when another phone has edits', async () => {
  const { first, second, patient, listOnServer } = await setUp();
  await second.sync.updateRecord('patients', patient, { goal: 'Swim' });
  await second.sync.createRecord('assessments', buildAssessment({ patientId: patient.id }));
  await first.sync.deleteRecord('patients', patient);
  await first.synchronize();
  await second.synchronize();
  expect([
    await listOnServer('patients'),
    await second.readRecords('patients'),
    second.queue,
  ]).toEqual([[], [], []]);
});

test("a patient's tombstone erases that patient's drafts", async () => {
  const { first, second, patient } = await setUp();
  await writeDraft(second.workspace.store, patient.id, 'plan', { name: 'Draft' });
  await first.sync.deleteRecord('patients', patient);
  await first.synchronize();
  await second.synchronize();
  expect(await readDraft(second.workspace.store, patient.id, 'plan')).toBeUndefined();
});

test("a patient's tombstone removes that patient's appointments from the month", async () => {
  const { first, second, patient, server } = await setUp();
  await server.saveRecord('appointments', buildAppointment({ patientId: patient.id }));
  await second.synchronize();
  await first.sync.deleteRecord('patients', patient);
  await first.synchronize();
  await second.synchronize();
  await second.restart();
  expect(await second.sync.state.loadEntries(APPOINTMENTS_BY_MONTH, ['2027-01'])).toEqual([]);
});

test('a rescheduled appointment leaves its old month', async () => {
  const { first, second, patient, server } = await setUp();
  const appointment = await server.saveRecord(
    'appointments',
    buildAppointment({ patientId: patient.id }),
  );
  await second.synchronize();
  await first.sync.updateRecord('appointments', appointment, { start: '2027-02-01T13:00:00.000Z' });
  await first.synchronize();
  await second.synchronize();
  const countEntries = async (month: string) =>
    (await second.sync.state.loadEntries(APPOINTMENTS_BY_MONTH, [month])).length;
  expect([await countEntries('2027-01'), await countEntries('2027-02')]).toEqual([0, 1]);
});

test('an edit of a record that was deleted elsewhere can be saved as a new record', async () => {
  const { first, second, server, listOnServer } = await setUp();
  const food = await server.saveRecord('foods', buildFood());
  await first.sync.deleteRecord('foods', food);
  await first.synchronize();
  await second.sync.updateRecord('foods', food, { name: 'Brown rice' });
  await second.synchronize();
  await second.sync.editQueue(queue => retryMutation(queue, queue[0].id));
  await second.synchronize();
  expect(await listOnServer('foods')).toMatchObject([{ name: 'Brown rice' }]);
});
