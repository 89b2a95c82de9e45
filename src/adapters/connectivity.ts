import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes, and returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export function createNativeConnectivity(serverUrl: string): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // Without this, NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(state => {
    // Both fields are null while unknown, which must not hold a request back.
    const isReachable = state.isConnected !== false && state.isInternetReachable !== false;
    if (isReachable !== isOnline) {
      isOnline = isReachable;
      listeners.forEach(listener => listener());
    }
  });
  if (Platform.OS === 'ios') {
    // iOS reports no network change that happened while the app was in the background.
    AppState.addEventListener('change', state => state === 'active' && void NetInfo.refresh());
  }

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
