import { discardMutation } from '../src/sync/queueRules';
import type { Food } from '../src/types/records';
import { buildAssessment, buildFood, buildPatient } from '../tests/builders';
import { registerBackend } from './support/backend';
import { createBackup } from './support/backup';
import { createPractice } from './support/practice';
import type { TestPhone } from './support/testPhone';

const getBackend = registerBackend();
const setUp = () => createPractice(getBackend().apiUrl);

const listOffers = (phone: TestPhone) =>
  phone.queue.map(({ action, resource, failure }) => [action, resource, failure?.code]);

test('a phone offers exactly the creations, edits and deletions that the restored server lacks', async () => {
  const { first, server, patient } = await setUp();
  const food = await server.saveRecord('foods', buildFood());
  const restoreBackup = await createBackup(getBackend());
  await first.sync.updateRecord('patients', patient, { goal: 'Run' });
  await first.sync.deleteRecord('foods', food);
  await first.sync.createRecord('assessments', buildAssessment({ patientId: patient.id }));
  await first.synchronize();
  await restoreBackup();
  await first.synchronize();
  expect(listOffers(first)).toEqual([
    ['put', 'patients', 'restored'],
    ['delete', 'foods', 'restored'],
    ['put', 'assessments', 'restored'],
  ]);
});

test('a queued record of a lost patient is sent after that patient', async () => {
  const { first, listOnServer } = await setUp();
  const restoreBackup = await createBackup(getBackend());
  const lostPatient = await first.sync.createRecord('patients', buildPatient());
  await first.synchronize();
  await first.sync.createRecord('assessments', buildAssessment({ patientId: lostPatient.id }));
  await restoreBackup();
  await first.synchronize();
  await first.retryQueue();
  expect(await listOnServer('assessments')).toMatchObject([{ patientId: lostPatient.id }]);
});

test("discarding an offer shows the restored server's value", async () => {
  const { first, patient } = await setUp();
  const restoreBackup = await createBackup(getBackend());
  await first.sync.updateRecord('patients', patient, { goal: 'Run' });
  await first.synchronize();
  await restoreBackup();
  await first.synchronize();
  await first.sync.editQueue(queue => discardMutation(queue, queue[0].id));
  expect(await first.readRecords('patients')).toMatchObject([{ goal: '' }]);
});

test('a phone that was behind the backup catches up with no offer', async () => {
  const { second, server, patient } = await setUp();
  await server.saveRecord('patients', { ...patient, goal: 'Run' }, patient.id);
  await server.saveRecord('foods', buildFood());
  const restoreBackup = await createBackup(getBackend());
  await restoreBackup();
  await second.synchronize();
  expect([await second.readRecords('patients'), second.queue]).toMatchObject([
    [{ goal: 'Run' }],
    [],
  ]);
});

test('after a backup under write load, the phones bring back every later write', async () => {
  const { first, second } = await setUp();
  const createdFoods: Food[] = [];
  let isBackingUp = true;
  const backup = createBackup(getBackend()).finally(() => (isBackingUp = false));
  do {
    createdFoods.push(await first.sync.createRecord('foods', buildFood()));
    await first.synchronize();
  } while (isBackingUp);
  createdFoods.push(await first.sync.createRecord('foods', buildFood()));
  await first.synchronize();

  await (
    await backup
  )();
  await first.synchronize();
  await first.retryQueue();
  await second.synchronize();

  const listIds = (foods: Food[]) => foods.map(({ id }) => id).sort();
  expect(listIds(await second.readRecords('foods'))).toEqual(listIds(createdFoods));
});
