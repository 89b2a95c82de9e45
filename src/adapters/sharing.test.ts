import { appendFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { createNativeSharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-quick-crypto', () => require('../../tests/fakes/quickCrypto'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'payments.csv', mimeType: 'text/csv' };
const sharing = createNativeSharing();

afterEach(() => jest.clearAllMocks());

test("a file is shared from the cache, which the library's file provider exposes", async () => {
  await sharing.shareFile({ ...FILE, content: 'Ana' });
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/payments.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('text is written as UTF-8', async () => {
  await sharing.shareFile({ ...FILE, content: 'Ângela' });
  expect(appendFile).toHaveBeenCalledWith('/cache/shared/payments.csv', 'w4JuZ2VsYQ==', 'base64');
});

test('a streamed file whose writer rejects is not shared', async () => {
  const writeContent = () => Promise.reject(new Error('Read error'));
  await expect(sharing.shareStreamedFile({ ...FILE, writeContent })).rejects.toThrow('Read error');
  expect(Share.open).not.toHaveBeenCalled();
});
