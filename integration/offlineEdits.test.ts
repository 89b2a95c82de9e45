import { buildAssessment, buildFood, buildPatient, buildPlan } from '../tests/builders';
import { registerBackend } from './support/backend';
import { createPractice } from './support/practice';

const getBackend = registerBackend();
const setUp = () => createPractice(getBackend().apiUrl);

test('offline edits survive a restart and apply once', async () => {
  const { first, patient, listOnServer } = await setUp();
  first.adapters.device.setOnline(false);
  await first.sync.createRecord('plans', buildPlan({ patientId: patient.id }));
  await first.restart();
  first.adapters.device.setOnline(true);
  await first.synchronize();
  await first.synchronize();
  expect(await listOnServer('plans')).toMatchObject([{ version: 1 }]);
});

test('a queued edit shows before it is sent', async () => {
  const { first, patient } = await setUp();
  await first.sync.updateRecord('patients', patient, { goal: 'Run' });
  expect(await first.readRecords('patients')).toMatchObject([{ goal: 'Run' }]);
});

test('a retry after a lost response does not undo a later edit', async () => {
  const { first, second, patient, listOnServer } = await setUp();
  await first.sync.updateRecord('patients', patient, { goal: 'Run' });
  first.chooseFault = () => 'dropResponse';
  await first.synchronize();
  await second.sync.updateRecord('patients', { ...patient, goal: 'Run' }, { goal: '' });
  await second.synchronize();
  first.chooseFault = () => undefined;
  await first.synchronize();
  expect(await listOnServer('patients')).toMatchObject([{ goal: '' }]);
});

test('a lost response duplicates no plan version', async () => {
  const { first, patient } = await setUp();
  await first.sync.createRecord('plans', buildPlan({ patientId: patient.id }));
  first.chooseFault = () => 'dropResponse';
  await first.synchronize();
  first.chooseFault = () => undefined;
  await first.synchronize();
  expect(await first.readRecords('plans', patient.id)).toMatchObject([{ version: 1 }]);
  expect(first.queue).toEqual([]);
});

test('an accepted edit stays visible until the pull succeeds', async () => {
  const { first, patient } = await setUp();
  await first.sync.updateRecord('patients', patient, { goal: 'Run' });
  first.chooseFault = ({ url }) => (url === '/sync/changes' ? 'dropRequest' : undefined);
  await first.synchronize();
  expect(await first.readRecords('patients')).toMatchObject([{ goal: 'Run' }]);
});

test('replaying the creation and deletion of one record after a restart fails neither', async () => {
  const { first } = await setUp();
  await first.sync.deleteRecord('foods', await first.sync.createRecord('foods', buildFood()));
  first.chooseFault = ({ url }) => (url === '/sync/changes' ? 'dropRequest' : undefined);
  await first.synchronize();
  await first.restart();
  first.chooseFault = () => undefined;
  await first.synchronize();
  expect(first.queue).toEqual([]);
});

test('two plan versions saved offline are both kept, in arrival order', async () => {
  const { first, second, patient } = await setUp();
  await first.sync.createRecord('plans', buildPlan({ patientId: patient.id, name: 'Later' }));
  await second.sync.createRecord('plans', buildPlan({ patientId: patient.id, name: 'Earlier' }));
  await second.synchronize();
  await first.synchronize();
  const plans = await first.readRecords('plans', patient.id);
  expect(plans.map(({ name, version, isActive }) => [version, name, isActive]).sort()).toEqual([
    [1, 'Earlier', false],
    [2, 'Later', true],
  ]);
});

test('a birth date is the same after two saves and syncs', async () => {
  const { first, second, patient } = await setUp();
  for (const goal of ['Run', 'Swim']) {
    const [current = patient] = await first.readRecords('patients');
    await first.sync.updateRecord('patients', current, { goal });
    await first.synchronize();
  }
  await second.synchronize();
  expect(await second.readRecords('patients')).toMatchObject([
    { birthDate: '1990-03-15', goal: 'Swim' },
  ]);
});

test('a refused creation holds back only the mutations that depend on it', async () => {
  const { first, listOnServer } = await setUp();
  const refused = await first.sync.createRecord(
    'patients',
    buildPatient({ birthDate: '2199-01-01' }),
  );
  await first.sync.createRecord('assessments', buildAssessment({ patientId: refused.id }));
  await first.sync.createRecord('foods', buildFood());
  await first.synchronize();
  expect(first.queue.map(({ resource, failure }) => [resource, failure?.code])).toEqual([
    ['patients', 'invalid'],
    ['assessments', undefined],
  ]);
  expect(await listOnServer('foods')).toHaveLength(1);
});

test('correcting a refused creation sends it and its dependents', async () => {
  const { first, listOnServer } = await setUp();
  const refused = await first.sync.createRecord(
    'patients',
    buildPatient({ birthDate: '2199-01-01' }),
  );
  await first.sync.createRecord('assessments', buildAssessment({ patientId: refused.id }));
  await first.synchronize();
  await first.sync.updateRecord('patients', refused, { birthDate: '1999-01-01' });
  await first.synchronize();
  expect(await listOnServer('assessments')).toMatchObject([{ patientId: refused.id }]);
});

test("another phone's write arrives over the WebSocket", async () => {
  const { first, server } = await setUp();
  const hasFood = new Promise<void>(resolve =>
    first.sync.state.snapshots.subscribe(async () => {
      if ((await first.readRecords('foods')).length > 0) {
        resolve();
      }
    }),
  );
  first.sync.loop.start();
  await first.synchronize();
  await server.saveRecord('foods', buildFood());
  await hasFood;
  first.sync.loop.stop();
  expect(await first.readRecords('foods')).toMatchObject([{ name: 'Rice' }]);
}, 50_000);
