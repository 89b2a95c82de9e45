import { mkdir } from '@dr.pogodin/react-native-fs';
import { createNativeAudioFiles } from './audioFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  stat: jest.fn(async () => ({ size: 240_000 })),
}));

const PATH_IDS = ['user', 'patient'];
const audioFiles = createNativeAudioFiles();

test('a new directory is excluded from backup', async () => {
  await audioFiles.createDirectory(PATH_IDS);
  expect(mkdir).toHaveBeenCalledWith('/documents/audio/user/patient', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a missing directory has no files', async () => {
  expect(await audioFiles.listFileNames(PATH_IDS)).toEqual([]);
});

test('an unfinalized ADTS file is measured by its size', async () => {
  expect(await audioFiles.measureUnfinalizedFile(PATH_IDS, '1.open.aac')).toBe(60_000);
});

test('an unfinalized MP4 file has no decodable audio', async () => {
  expect(await audioFiles.measureUnfinalizedFile(PATH_IDS, '1.open.m4a')).toBe(0);
});

test('an upload part is a file URI with a name and a type', () => {
  expect(audioFiles.getUploadPart(PATH_IDS, '1.500.m4a')).toEqual({
    uri: 'file:///documents/audio/user/patient/1.500.m4a',
    name: '1.500.m4a',
    type: 'audio/mp4',
  });
});
