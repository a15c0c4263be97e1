import { getNetworkStateAsync } from 'expo-network';

import { expoNetwork } from './network';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('isConnected for %j is %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await expoNetwork.isConnected()).toBe(expected);
});
