import type { FilePicker } from '../../src/adapters/filePicker';

/** The browser's own file dialog. */
export function createPreviewFilePicker(): FilePicker {
  return {
    pickSpreadsheet: () =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = '.csv,.tsv,.txt,.xls,.xlsx';
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const file = input.files?.[0];
          resolve(file ? { name: file.name, sizeBytes: file.size, formValue: file } : null);
        });
        input.click();
      }),
  };
}
