import * as Network from 'expo-network';

import { deviceNetwork } from '@/services/adapters/network';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI' },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

it.each([
  [
    { type: 'WIFI', isConnected: true },
    { isConnected: true, isWifi: true },
  ],
  [
    { type: 'CELLULAR', isConnected: true },
    { isConnected: true, isWifi: false },
  ],
  [
    { type: 'NONE', isConnected: false },
    { isConnected: false, isWifi: false },
  ],
  [{}, { isConnected: true, isWifi: false }],
])('maps the state %j to %j', async (state, expected) => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(state);

  expect(await deviceNetwork.getStatus()).toEqual(expected);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(Network.addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = deviceNetwork.subscribe(() => {});

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

it('reports a status only when it differs from the previous one', () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);
  const [emitState] = jest.mocked(Network.addNetworkStateListener).mock.lastCall;

  ['WIFI', 'WIFI', 'CELLULAR'].forEach((type) => emitState({ type, isConnected: true }));

  expect(listener.mock.calls.map(([status]) => status.isWifi)).toEqual([true, false]);
});
