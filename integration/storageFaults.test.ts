import { writeDraft } from '../src/storage/drafts';
import { buildFood } from '../tests/builders';
import { registerBackend } from './support/backend';
import { createBackup } from './support/backup';
import { createPractice } from './support/practice';
import type { TestPhone } from './support/testPhone';

const getBackend = registerBackend();
const setUp = () => createPractice(getBackend().apiUrl);

function damageValues(phone: TestPhone, keyPattern: RegExp) {
  for (const values of phone.adapters.device.databases.values()) {
    [...values.keys()]
      .filter(key => keyPattern.test(key))
      .forEach(key => values.set(key, '1:AAAA'));
  }
}

test('no patient name can be found in the stored keys or values', async () => {
  const { first, patient } = await setUp();
  await first.sync.updateRecord('patients', patient, { goal: 'Run' });
  await writeDraft(first.workspace.store, patient.id, 'plan', { name: patient.name });
  const { databases, secrets } = first.adapters.device;
  const texts = [...databases.values(), secrets].flatMap(values => [...values].flat());
  const decodedTexts = texts.map(text =>
    Buffer.from(text.replace(/^\d+:/, ''), 'base64').toString(),
  );
  expect(texts.length).toBeGreaterThan(8);
  expect([...texts, ...decodedTexts].filter(text => text.includes('Ribeiro'))).toEqual([]);
});

test('a save on full storage is refused and shows nowhere', async () => {
  const { first } = await setUp();
  first.adapters.device.isStorageFull = true;
  await expect(first.sync.createRecord('foods', buildFood())).rejects.toThrow();
  expect(await first.readRecords('foods')).toEqual([]);
});

test('a pull on full storage reports the problem and keeps the queue', async () => {
  const { first } = await setUp();
  await first.sync.createRecord('foods', buildFood());
  first.adapters.device.isStorageFull = true;
  await first.synchronize();
  expect([first.sync.loop.status.getState().problem, first.queue.length]).toEqual(['storage', 1]);
});

test('sync completes once storage has room again', async () => {
  const { first } = await setUp();
  await first.sync.createRecord('foods', buildFood());
  first.adapters.device.isStorageFull = true;
  await first.synchronize();
  first.adapters.device.isStorageFull = false;
  await first.synchronize();
  expect([(await first.readRecords('foods')).length, first.queue.length]).toEqual([1, 0]);
});

test.each([
  ['a partition', /^replica\/.*\/patients\//],
  ['the whole cache', /^replica/],
])('damage to %s downloads the practice again and keeps the queue', async (_name, keyPattern) => {
  const { first, listOnServer } = await setUp();
  await first.sync.createRecord('foods', buildFood());
  damageValues(first, keyPattern);
  await first.restart();
  await first.readRecords('patients');
  await first.synchronize();
  expect([
    (await first.readRecords('patients')).length,
    (await listOnServer('foods')).length,
  ]).toEqual([1, 1]);
});

test('damage that several reads find at once resets the cache once', async () => {
  const { first } = await setUp();
  damageValues(first, /^replica\/.*\/patients\//);
  await first.restart();
  const onReplicaReset = jest.fn();
  first.sync.state.onReplicaReset = onReplicaReset;
  await Promise.all([first.readRecords('patients'), first.readRecords('patients')]);
  expect(onReplicaReset).toHaveBeenCalledTimes(1);
});

test('damage found during the download of a restored server offers no deletion', async () => {
  const { first } = await setUp();
  const restoreBackup = await createBackup(getBackend());
  await restoreBackup();
  damageValues(first, /^replica\/.*\/patients\//);
  await first.restart();
  first.chooseFault = ({ params }) => {
    if (params?.cursor === 0) {
      void first.readRecords('patients');
    }
    return undefined;
  };
  await first.synchronize();
  expect([(await first.readRecords('patients')).length, first.queue]).toEqual([1, []]);
});

test('an unreadable queue stops the launch instead of being replaced', async () => {
  const { first } = await setUp();
  await first.sync.createRecord('foods', buildFood());
  damageValues(first, /^queue$/);
  await first.restart();
  expect(first.session.state.getState().status).toBe('unreadable');
});
