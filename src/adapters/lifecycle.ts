import { AppState } from 'react-native';

/** `inactive` is iOS's state in the app switcher and under a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  /** Calls `listener` when the state changes, and returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export function createNativeLifecycle(): Lifecycle {
  return {
    getState() {
      const state = AppState.currentState;
      return state === 'background' || state === 'inactive' ? state : 'active';
    },
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
