import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../adapters/types';
import { ApiError } from '../services/apiError';
import type { ApiClient } from '../services/apiClient';
import { connectLiveUpdates } from '../services/liveUpdates.service';

const POLL_INTERVAL_MILLISECONDS = 60_000;
const INITIAL_RETRY_DELAY_MILLISECONDS = 1000;
const MAXIMUM_RETRY_DELAY_MILLISECONDS = 60_000;

export type SyncProblem = 'server' | 'storage';
export type LoopAdapters = Pick<Adapters, 'serverUrl' | 'connectivity' | 'lifecycle'>;

/** Exponential and capped, with jitter so that phones do not return to a server together. */
export function calculateRetryDelay(failureCount: number): number {
  const delay = INITIAL_RETRY_DELAY_MILLISECONDS * 2 ** (failureCount - 1);
  return Math.min(delay, MAXIMUM_RETRY_DELAY_MILLISECONDS) * (0.5 + Math.random() / 2);
}

/** Runs `runCycle`, never twice at once: on request, foreground, reconnect and live update. */
export class SyncLoop {
  /** Why the last cycle failed, or null if it succeeded. */
  readonly status = createStore<{ problem: SyncProblem | null }>(() => ({ problem: null }));
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStarted = false;
  private cycleFailureCount = 0;
  private socketFailureCount = 0;
  private cycleTimer?: ReturnType<typeof setTimeout>;
  private socketTimer?: ReturnType<typeof setTimeout>;
  private closeSocket?: () => void;
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly adapters: LoopAdapters,
    private readonly api: ApiClient,
    private readonly runCycle: () => Promise<void>,
  ) {}

  start(): void {
    const resume = () => {
      this.reconnectSocket();
      void this.requestSync();
    };
    this.isStarted = true;
    const { connectivity, lifecycle } = this.adapters;
    this.unsubscribers = [connectivity.subscribe(resume), lifecycle.subscribe(resume)];
    resume();
  }

  stop(): void {
    this.isStarted = false;
    this.isRunRequested = false;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    clearTimeout(this.cycleTimer);
    this.disconnectSocket();
  }

  /** Resolves once a cycle that began after this call has ended. It never rejects. */
  requestSync(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runRequestedCycles();
    return this.activeRun;
  }

  /** Like `requestSync`, but does nothing unless the loop is started. */
  scheduleSync(): void {
    if (this.isStarted) {
      void this.requestSync();
    }
  }

  private async runRequestedCycles(): Promise<void> {
    while (this.isRunRequested) {
      this.isRunRequested = false;
      await this.runCycleOnce();
    }
    this.activeRun = null;
    clearTimeout(this.cycleTimer);
    if (this.isStarted) {
      const hasFailed = this.cycleFailureCount > 0;
      const delay = hasFailed
        ? calculateRetryDelay(this.cycleFailureCount)
        : POLL_INTERVAL_MILLISECONDS;
      this.cycleTimer = setTimeout(() => this.scheduleSync(), delay);
    }
  }

  private async runCycleOnce(): Promise<void> {
    if (!this.adapters.connectivity.isOnline()) {
      return;
    }
    try {
      await this.runCycle();
      this.cycleFailureCount = 0;
      this.status.setState({ problem: null });
    } catch (error) {
      this.cycleFailureCount += 1;
      this.status.setState({ problem: error instanceof ApiError ? 'server' : 'storage' });
    }
  }

  private disconnectSocket(): void {
    clearTimeout(this.socketTimer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }

  private reconnectSocket(): void {
    this.disconnectSocket();
    const { serverUrl, connectivity, lifecycle } = this.adapters;
    if (!connectivity.isOnline() || lifecycle.getState() === 'background') {
      return;
    }
    this.closeSocket = connectLiveUpdates(serverUrl, () => this.api.getTokens().accessToken, {
      onChange: () => {
        this.socketFailureCount = 0;
        this.scheduleSync();
      },
      onClose: () => {
        this.socketFailureCount += 1;
        const delay = calculateRetryDelay(this.socketFailureCount);
        this.socketTimer = setTimeout(() => this.reconnectSocket(), delay);
      },
    });
  }
}
