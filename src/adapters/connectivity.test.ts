import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

test("reachability is checked against the server's health endpoint", () => {
  createNativeConnectivity('https://example.com');
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://example.com/health' }),
  );
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('state %j is online: %s', (state, expected) => {
  const connectivity = createNativeConnectivity('https://example.com');
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
  expect(connectivity.isOnline()).toBe(expected);
});

test('iOS reads the network state again on return to the foreground', () => {
  createNativeConnectivity('https://example.com');
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
