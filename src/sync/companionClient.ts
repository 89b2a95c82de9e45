import { createStore } from 'zustand/vanilla';
import type { ActiveEnergyResult } from '../adapters/healthStore';
import type { Adapters } from '../adapters/types';
import { ADHERENCE_DAY_COUNT } from '../domain/adherence';
import { Mutex } from '../helpers/mutex';
import type { ApiClient } from '../services/apiClient';
import { hasErrorCode } from '../services/apiError';
import {
  fetchSnapshot,
  leavePractice,
  putActivityDay,
  redeemInvite,
} from '../services/companion.service';
import type { EncryptedStore } from '../storage/encryptedStore';
import {
  applyDelivery,
  applyHealthDays,
  applySnapshot,
  INITIAL_COMPANION_STATE,
  listReadings,
  type CompanionState,
  type StoredReading,
} from './companionState';
import { SyncLoop, type LoopAdapters } from './syncLoop';

const STORAGE_KEY = 'companion';

/** The outcome of the last read of the health store. */
export type HealthStatus = ActiveEnergyResult['status'] | 'unread' | 'noWatchData' | 'failed';

/** A patient account's cached snapshot and its queue of activity days. */
export class CompanionClient {
  /** The initial state until `loadState` resolves. */
  readonly state = createStore<CompanionState>(() => INITIAL_COMPANION_STATE);
  readonly health = createStore<{ status: HealthStatus }>(() => ({ status: 'unread' }));
  readonly loop: SyncLoop;
  private readonly writeLock = new Mutex();

  constructor(
    private readonly adapters: LoopAdapters & Pick<Adapters, 'healthStore'>,
    private readonly api: ApiClient,
    private readonly store: EncryptedStore,
  ) {
    this.loop = new SyncLoop(adapters, api, () => this.runCycle());
  }

  async loadState(): Promise<void> {
    // The server and the health store hold the originals of a corrupt value.
    const stored = await this.store.readValueIfIntact<CompanionState>(STORAGE_KEY);
    this.state.setState(stored ?? INITIAL_COMPANION_STATE, true);
  }

  /** Syncs now and on each return to the foreground. Returns the function that stops it. */
  start(): () => void {
    const { lifecycle } = this.adapters;
    const syncIfActive = () => {
      if (lifecycle.getState() === 'active') {
        this.syncActivity().catch(() => this.loop.status.setState({ problem: 'storage' }));
      }
    };
    const unsubscribe = lifecycle.subscribe(syncIfActive);
    this.loop.start();
    syncIfActive();
    return () => {
      unsubscribe();
      this.loop.stop();
    };
  }

  async startSharing(): Promise<void> {
    await this.adapters.healthStore.requestPermission();
    await this.updateState(state => ({ ...state, isSharing: true }));
    await this.syncActivity();
  }

  /** Discards the days that are still queued. */
  async stopSharing(): Promise<void> {
    await this.updateState(state => ({ ...state, isSharing: false, readings: [] }));
    this.health.setState({ status: 'unread' });
  }

  /** Reads the health store, queues its days, and sends them if there is a connection. */
  async syncActivity(): Promise<void> {
    if (!this.state.getState().isSharing) {
      return;
    }
    const { healthStore } = this.adapters;
    const origin = { source: healthStore.source, syncedAt: new Date().toISOString() };
    const result = await healthStore.readActiveEnergy(ADHERENCE_DAY_COUNT).catch(() => null);
    if (result?.status !== 'granted') {
      this.health.setState({ status: result?.status ?? 'failed' });
      return;
    }
    await this.updateState(state => applyHealthDays(state, result.days, origin));
    this.health.setState({ status: result.days.length > 0 ? 'granted' : 'noWatchData' });
    await this.loop.requestSync();
  }

  /** Whether the last read found watch data and the server has accepted all of it. */
  isUpToDate(): boolean {
    const { readings } = this.state.getState();
    return (
      this.health.getState().status === 'granted' &&
      readings.every(reading => reading.delivery === 'sent')
    );
  }

  async joinPractice(inviteCode: string): Promise<void> {
    try {
      await redeemInvite(this.api, inviteCode);
    } catch (error) {
      // The response to an earlier attempt was lost.
      if (!hasErrorCode(error, 'already_linked')) {
        throw error;
      }
    }
    await this.loop.requestSync();
  }

  async leavePractice(): Promise<void> {
    await leavePractice(this.api);
    await this.updateState(state => applySnapshot(state, null));
  }

  /** Screens see a state only once it is stored. */
  private updateState(transform: (state: CompanionState) => CompanionState): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const state = transform(this.state.getState());
      await this.store.writeValues({ [STORAGE_KEY]: state });
      this.state.setState(state, true);
    });
  }

  /** The download comes first, since it reveals an ended link or a restored server. */
  private async runCycle(): Promise<void> {
    const snapshot = await fetchSnapshot(this.api);
    await this.updateState(state => applySnapshot(state, snapshot));
    for (const reading of listReadings(this.state.getState(), 'queued')) {
      // Sharing can stop, or a newer read can replace the reading, during an earlier upload.
      if (this.state.getState().readings.includes(reading)) {
        await this.uploadReading(reading);
      }
    }
  }

  private async uploadReading(reading: StoredReading): Promise<void> {
    try {
      await putActivityDay(this.api, reading);
      await this.updateState(state => applyDelivery(state, reading, 'sent'));
    } catch (error) {
      if (!hasErrorCode(error, 'invalid')) {
        throw error;
      }
      await this.updateState(state => applyDelivery(state, reading, 'refused'));
    }
  }
}
