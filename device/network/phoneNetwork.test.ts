import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createPhoneNetwork } from './phoneNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

it.each([
  ['Wi-Fi', 'wifi', { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } }],
  [
    'a hotspot',
    'cellular',
    { type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } },
  ],
  [
    'mobile data',
    'cellular',
    { type: 'cellular', isConnected: true, details: { isConnectionExpensive: false } },
  ],
  ['an unknown state', 'cellular', { type: 'unknown', isConnected: null, details: null }],
  ['airplane mode', 'none', { type: 'none', isConnected: false, details: null }],
])('treats %s as %s', async (_description, expectedType, state) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue(state as NetInfoState);

  expect(await createPhoneNetwork().getType()).toBe(expectedType);
});
