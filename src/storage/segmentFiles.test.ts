import { createFakeAudioFiles } from '../../tests/fakes/audioFiles';
import type { Recording } from '../domain/recording';
import { SegmentFiles } from './segmentFiles';

const RECORDING: Recording = {
  consultationId: 'consultation',
  patientId: 'patient',
  language: 'en',
  stage: 'open',
  failure: null,
};

function createSegmentFiles(fileNames: string[]): SegmentFiles {
  const audioFiles = createFakeAudioFiles();
  fileNames.forEach(name => audioFiles.files.set(`user/patient/consultation/${name}`, 0));
  return new SegmentFiles(audioFiles, 'user');
}

test('segments are uploaded in numeric order', async () => {
  const parts = await createSegmentFiles(['10.500.m4a', '2.500.m4a']).listUploadParts(RECORDING);
  expect(parts).toMatchObject([{ name: '2.500.m4a' }, { name: '10.500.m4a' }]);
});

test('unfinalized and unrelated files are not uploaded', async () => {
  const segmentFiles = createSegmentFiles(['1.open.m4a', '.DS_Store']);
  expect(await segmentFiles.listUploadParts(RECORDING)).toEqual([]);
});

test('a new segment never overwrites an unfinalized one', async () => {
  const { path } = await createSegmentFiles(['1.open.m4a']).allocateSegment(RECORDING, 'm4a');
  expect(path).toBe('user/patient/consultation/2.open.m4a');
});

test('a directory of several segments is found as one open recording', async () => {
  const segmentFiles = createSegmentFiles(['1.500.aac', '2.open.aac']);
  expect(await segmentFiles.findRecordings('en')).toEqual([RECORDING]);
});
