import type { FieldValues, Schemas, WritableResource } from '../types/records';
import type { HttpClient } from './httpClient';

export interface RecordRequest {
  resource: WritableResource;
  recordId: string;
  idempotencyKey: string;
}

function describeRequest({ resource, recordId, idempotencyKey }: RecordRequest) {
  const path = resource.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
  return { url: `/${path}/${recordId}`, headers: { 'Idempotency-Key': idempotencyKey } };
}

export function putRecord(
  api: HttpClient,
  request: RecordRequest,
  data: FieldValues,
): Promise<unknown> {
  return api.sendRequest({ method: 'PUT', ...describeRequest(request), data });
}

export function deleteRecord(api: HttpClient, request: RecordRequest): Promise<void> {
  return api.sendRequest({ method: 'DELETE', ...describeRequest(request) });
}

export function fetchChanges(api: HttpClient, cursor: number): Promise<Schemas['ChangePage']> {
  return api.sendRequest({ url: '/sync/changes', params: { cursor } });
}
