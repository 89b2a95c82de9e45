import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PromptResult, PromptTexts } from '../../adapters/deviceLock';
import type { Adapters } from '../../adapters/types';
import { MILLISECONDS_PER_MINUTE } from '../../helpers/calendar';

export const LOCK_TIMEOUT_MILLISECONDS = 5 * MILLISECONDS_PER_MINUTE;

export interface LockState {
  isLocked: boolean;
  /** False from a cold start until the first unlock. */
  hasOpened: boolean;
  isActive: boolean;
  /** Why the last system prompt did not unlock. Null until one has ended. */
  refusal: Exclude<PromptResult, 'success'> | null;
}

/** Decides when the app locks, and shows the system prompt once each time it does. */
export class LockController {
  readonly state: StoreApi<LockState>;
  /** The uptime at which the app stopped being active. */
  private backgroundStart: number | null = null;
  private isPrompting = false;

  constructor(
    private readonly adapters: Pick<Adapters, 'deviceLock' | 'lifecycle'>,
    private readonly getPromptTexts: () => PromptTexts,
    startsLocked: boolean,
  ) {
    this.state = createStore<LockState>(() => ({
      isLocked: startsLocked,
      hasOpened: !startsLocked,
      isActive: adapters.lifecycle.getState() === 'active',
      refusal: null,
    }));
  }

  /** Returns the function that stops watching. */
  watchLifecycle(): () => void {
    this.handleLifecycleChange();
    return this.adapters.lifecycle.subscribe(() => this.handleLifecycleChange());
  }

  async showPrompt(): Promise<void> {
    if (this.isPrompting) {
      return;
    }
    this.isPrompting = true;
    const result = await this.adapters.deviceLock.authenticateOwner(this.getPromptTexts());
    this.isPrompting = false;
    if (result === 'success') {
      this.unlock();
    } else {
      this.state.setState({ refusal: result });
    }
  }

  unlock(): void {
    // The system prompt makes the app inactive; the time spent on it does not count.
    if (this.backgroundStart !== null) {
      this.backgroundStart = this.adapters.deviceLock.getUptimeMilliseconds();
    }
    this.state.setState({ isLocked: false, hasOpened: true, refusal: null });
  }

  private handleLifecycleChange(): void {
    const now = this.adapters.deviceLock.getUptimeMilliseconds();
    if (this.adapters.lifecycle.getState() !== 'active') {
      this.backgroundStart ??= now;
      this.state.setState({ isActive: false });
      return;
    }
    const hasTimedOut = now - (this.backgroundStart ?? now) >= LOCK_TIMEOUT_MILLISECONDS;
    this.backgroundStart = null;
    // One update, so that no frame shows the app between the cover and the lock screen.
    this.state.setState({ isActive: true, ...(hasTimedOut && { isLocked: true, refusal: null }) });

    const { isLocked, refusal } = this.state.getState();
    // A dismissed prompt also makes the app active; prompting again then would trap the user.
    if (isLocked && refusal === null) {
      void this.showPrompt();
    }
  }
}
