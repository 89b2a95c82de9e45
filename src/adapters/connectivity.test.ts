import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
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
