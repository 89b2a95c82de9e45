import type { PickedFile } from '../adapters/filePicker';
import type { Schemas } from '../types/records';
import type { HttpClient } from './httpClient';

/** Covers a 5 MB upload on a slow connection, and the parsing. */
const UPLOAD_TIMEOUT_MILLISECONDS = 120_000;

export type ColumnMapping = Schemas['ColumnMapping'];
export type FoodImportPreview = Schemas['FoodImportPreview'];
export type FoodImportResult = Schemas['FoodImportResult'];

function uploadFile<Body>(api: HttpClient, url: string, file: PickedFile, mapping?: ColumnMapping) {
  const data = new FormData();
  data.append('file', file.formValue as Blob);
  return api.sendRequest<Body>({
    method: 'POST',
    url,
    params: mapping,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MILLISECONDS,
  });
}

/** Without `mapping`, the server detects the columns. */
export function previewFoodImport(api: HttpClient, file: PickedFile, mapping?: ColumnMapping) {
  return uploadFile<FoodImportPreview>(api, '/foods/import/preview', file, mapping);
}

export function importFoods(api: HttpClient, file: PickedFile, mapping: ColumnMapping) {
  return uploadFile<FoodImportResult>(api, '/foods/import', file, mapping);
}
