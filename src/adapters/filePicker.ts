import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** What `FormData.append` takes to upload the file. */
  formValue: unknown;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export function createNativeFilePicker(): FilePicker {
  return {
    async pickSpreadsheet() {
      try {
        const [file] = await pick({
          type: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
        });
        return {
          name: file.name ?? '',
          sizeBytes: file.size,
          // The server reads the format from the content, so the part needs no real name or type.
          formValue: { uri: file.uri, name: 'spreadsheet', type: 'application/octet-stream' },
        };
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
