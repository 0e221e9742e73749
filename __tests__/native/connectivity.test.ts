import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from '@/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

beforeEach(() => jest.clearAllMocks());

it('turns off the reachability requests', () => {
  createConnectivity();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it('does not watch the network without a subscriber', () => {
  createConnectivity();

  expect(netInfo.addEventListener).not.toHaveBeenCalled();
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  netInfo.addEventListener.mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener.mock.calls).toEqual([[expected]]);
});
