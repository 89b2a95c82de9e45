import { createFakeAdapters } from '../../tests/fakes';
import type { Recording } from '../domain/recording';
import { RecordingStore } from './recordingStore';
import { openUserStore } from './userStorage';

const RECORDING: Recording = {
  consultationId: 'consultation',
  patientId: 'patient',
  language: 'en',
  stage: 'open',
  failure: null,
};

async function createRecordingStore(adapters = createFakeAdapters()) {
  return new RecordingStore(await openUserStore(adapters, 'user'));
}

test('a list that cannot be decrypted accepts the recordings found on disk', async () => {
  const adapters = createFakeAdapters();
  const recordings = await createRecordingStore(adapters);
  adapters.device.databases.get('user-user')?.set('recordings', '1:AAAA');
  await recordings.addMissingRecordings([RECORDING]);
  expect(await recordings.listRecordings()).toEqual([RECORDING]);
});

test('a listed recording keeps its stage when it is found on disk', async () => {
  const recordings = await createRecordingStore();
  await recordings.addRecording({ ...RECORDING, stage: 'queued' });
  await recordings.addMissingRecordings([RECORDING]);
  expect(await recordings.listRecordings()).toMatchObject([{ stage: 'queued' }]);
});
