/** A signed-in user of the public API, for seeding and for tests. */
import { randomUUID } from 'node:crypto';
import { createHttpClient, type HttpClient } from '../../src/services/httpClient';
import { putRecord } from '../../src/services/records.service';
import type { NewRecord } from '../../src/sync/mutations';
import type { RecordOf, Schemas, WritableResource } from '../../src/types/records';

export const DEMO_TIME_ZONE = 'America/Sao_Paulo';

export interface ApiSession extends HttpClient {
  credentials: Schemas['SignInResponse'];
  /** Omitted fields take the server's defaults. */
  saveRecord<R extends WritableResource>(
    resource: R,
    fields: Partial<NewRecord<R>>,
    id?: string,
  ): Promise<RecordOf<R>>;
}

export async function signUpThroughApi(
  apiUrl: string,
  request: Partial<Schemas['SignUpRequest']>,
): Promise<ApiSession> {
  const connectivity = { isOnline: () => true, subscribe: () => () => undefined };
  const http = createHttpClient({ serverUrl: apiUrl, connectivity });
  const data = { name: 'Marina Costa', role: 'nutritionist', timeZone: DEMO_TIME_ZONE, ...request };
  const credentials = await http.sendRequest<Schemas['SignInResponse']>({
    method: 'POST',
    url: '/auth/signup',
    data,
  });
  const api: HttpClient = {
    sendRequest: config =>
      http.sendRequest({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${credentials.accessToken}` },
      }),
  };
  return {
    ...api,
    credentials,
    saveRecord: <R extends WritableResource>(
      resource: R,
      fields: Partial<NewRecord<R>>,
      recordId: string = randomUUID(),
    ) =>
      putRecord(api, { resource, recordId, idempotencyKey: randomUUID() }, fields) as Promise<
        RecordOf<R>
      >,
  };
}
