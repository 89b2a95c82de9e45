import { pick } from '@react-native-documents/picker';
import { createNativeFilePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { csv: ['text/csv', 'text/comma-separated-values'] },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const pickDocument = pick as jest.Mock;

test('a picked file is uploaded from its URI', async () => {
  pickDocument.mockResolvedValue([{ uri: 'content://files/7', name: 'Tabela.xlsx', size: 2048 }]);

  expect(await createNativeFilePicker().pickSpreadsheet()).toMatchObject({
    name: 'Tabela.xlsx',
    sizeBytes: 2048,
    formValue: { uri: 'content://files/7' },
  });
});

test('cancelling the picker resolves to null', async () => {
  pickDocument.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createNativeFilePicker().pickSpreadsheet()).toBeNull();
});

test('any other picker error rejects', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pickDocument.mockRejectedValue(error);

  await expect(createNativeFilePicker().pickSpreadsheet()).rejects.toBe(error);
});
