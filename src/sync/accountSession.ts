import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../adapters/types';
import { ApiClient } from '../services/apiClient';
import { revokeSession } from '../services/auth.service';
import { createHttpClient, type HttpClient } from '../services/httpClient';
import {
  readCredentials,
  removeCredentials,
  writeCredentials,
  type Credentials,
} from '../storage/credentials';
import type { EncryptedStore } from '../storage/encryptedStore';
import { removeUnlockPassword, storeUnlockPassword } from '../storage/unlockPassword';
import { eraseUserStore, openUserStore } from '../storage/userStorage';
import type { Account } from '../types/records';
import { LocalState } from './localState';
import { SyncClient } from './syncClient';

/** Everything that belongs to the signed-in user. */
export interface Workspace {
  /** The account as it was at sign-in. */
  user: Account;
  api: ApiClient;
  store: EncryptedStore;
  /** Null for a patient account, which holds no practice. */
  sync: SyncClient | null;
}

export type SignOutReason = 'requested' | 'expired' | 'deleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; workspace: Workspace; isRestored: boolean };

/** Who is signed in on this phone. */
export class AccountSession {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  /** For the requests that need no token. */
  readonly http: HttpClient;

  constructor(private readonly adapters: Adapters) {
    this.http = createHttpClient(adapters);
  }

  /** Opens the stored account without the network. */
  async restoreSession(): Promise<void> {
    try {
      const credentials = await readCredentials(this.adapters.secrets);
      this.setState(
        credentials
          ? {
              status: 'signedIn',
              workspace: await this.openWorkspace(credentials),
              isRestored: true,
            }
          : { status: 'signedOut', reason: null },
      );
    } catch {
      this.setState({ status: 'unreadable' });
    }
  }

  /** A hash of `password` is kept, so that the app lock can check it offline. */
  async startSession(credentials: Credentials, password: string): Promise<void> {
    const workspace = await this.openWorkspace(credentials);
    await storeUnlockPassword(this.adapters, password);
    await writeCredentials(this.adapters.secrets, credentials);
    this.setState({ status: 'signedIn', workspace, isRestored: false });
  }

  /** Only `expired` keeps the user's data, so that its queue is sent after the next sign-in. */
  async endSession(reason: SignOutReason): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'signedIn') {
      return;
    }
    const { user, store, sync } = state.workspace;
    await removeCredentials(this.adapters.secrets);
    sync?.loop.stop();
    store.close();
    if (reason === 'requested') {
      this.revokeTokens(state.workspace);
    }
    try {
      await removeUnlockPassword(this.adapters);
      if (reason !== 'expired') {
        await eraseUserStore(this.adapters, user.id);
        await this.adapters.audioFiles.removeDirectory([user.id]);
      }
      await this.adapters.sharing.removeSharedFiles();
    } finally {
      this.setState({ status: 'signedOut', reason });
    }
  }

  /** Signs out from the lock screen. Whoever holds the phone must not erase unsent changes. */
  async suspendSession(): Promise<void> {
    const state = this.state.getState();
    if (state.status === 'signedIn') {
      await this.endSession('expired');
      this.revokeTokens(state.workspace);
    }
  }

  /** Offline, the server's session is left to expire; this phone no longer holds its token. */
  private revokeTokens({ api }: Workspace): void {
    revokeSession(this.http, api.getTokens().refreshToken).catch(() => undefined);
  }

  private setState(state: SessionState): void {
    this.state.setState(state, true);
  }

  private async openWorkspace({ user, ...tokens }: Credentials): Promise<Workspace> {
    const { adapters } = this;
    const api: ApiClient = new ApiClient(this.http, tokens, errorCode => {
      const state = this.state.getState();
      // A request of an earlier session can be refused after another user has signed in.
      if (state.status === 'signedIn' && state.workspace.api === api) {
        void this.endSession(errorCode === 'account_deleted' ? 'deleted' : 'expired');
      }
    });
    const store = await openUserStore(adapters, user.id);
    if (user.role === 'patient') {
      return { user, api, store, sync: null };
    }
    const state = await LocalState.load(store);
    return {
      user,
      api,
      store,
      sync: new SyncClient({ adapters, api, store, state, userId: user.id }),
    };
  }
}
