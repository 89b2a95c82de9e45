import type { AxiosRequestConfig } from 'axios';
import { ApiError } from '../../src/services/apiError';
import { signIn } from '../../src/services/auth.service';
import { AccountSession, type Workspace } from '../../src/sync/accountSession';
import { getPrimaryCollection, PRACTICE_KEYS } from '../../src/sync/collections';
import { retryMutation, type Queue } from '../../src/sync/queueRules';
import type { SyncClient } from '../../src/sync/syncClient';
import type { RecordOf, Resource } from '../../src/types/records';
import { createFakeAdapters, type FakeAdapters } from '../../tests/fakes';

export const PASSWORD = 'correct horse battery';

export type NetworkFault = 'dropRequest' | 'dropResponse' | 'rejectToken';

/** The app's real session and sync client on in-memory storage. It syncs only when told to. */
export class TestPhone {
  readonly adapters: FakeAdapters;
  session: AccountSession;
  /** Selects the fault to inject into each request, if any. */
  chooseFault: (request: AxiosRequestConfig) => NetworkFault | undefined = () => undefined;

  constructor(apiUrl: string) {
    this.adapters = createFakeAdapters(apiUrl);
    this.session = this.createSession();
  }

  get workspace(): Workspace {
    const state = this.session.state.getState();
    if (state.status !== 'signedIn') {
      throw new Error(`Session status is ${state.status}; expected signedIn`);
    }
    return state.workspace;
  }

  get sync(): SyncClient {
    return this.workspace.sync as SyncClient;
  }

  get queue(): Queue {
    return this.sync.state.getQueue();
  }

  async signIn(email: string, password = PASSWORD): Promise<void> {
    await this.session.startSession(await signIn(this.session.http, { email, password }), password);
  }

  /** Discards the in-memory state, as a killed app does. */
  async restart(): Promise<void> {
    this.sync.loop.stop();
    this.workspace.store.close();
    this.session = this.createSession();
    await this.session.restoreSession();
  }

  synchronize(): Promise<void> {
    return this.sync.loop.requestSync();
  }

  /** Sends every failed mutation again. */
  async retryQueue(): Promise<void> {
    await this.sync.editQueue(queue => queue.map(({ id }) => id).reduce(retryMutation, queue));
    await this.synchronize();
  }

  /** What a screen would show. A patient's records need `patientId`. */
  readRecords<R extends Resource>(resource: R, patientId?: string): Promise<RecordOf<R>[]> {
    return this.sync.state.loadEntries(
      getPrimaryCollection(resource),
      patientId ? [patientId] : PRACTICE_KEYS,
    );
  }

  private createSession(): AccountSession {
    const session = new AccountSession(this.adapters);
    const sendRequest = session.http.sendRequest.bind(session.http);
    session.http.sendRequest = async <Body>(request: AxiosRequestConfig) => {
      const fault = this.chooseFault(request);
      if (fault === 'rejectToken') {
        return sendRequest<Body>({
          ...request,
          headers: { ...request.headers, Authorization: 'Bearer expired' },
        });
      }
      if (fault === 'dropResponse') {
        await sendRequest(request).catch(() => undefined);
      }
      if (fault) {
        throw new ApiError(null, 'unreachable');
      }
      return sendRequest<Body>(request);
    };
    return session;
  }
}
