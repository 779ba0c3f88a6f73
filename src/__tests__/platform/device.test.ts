import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../platform/native/device';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));

function emitNetworkState(type: string) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  listener?.({ type, isConnected: type !== 'none' } as NetInfoState);
}

it.each([
  ['cellular', [[true]]],
  ['none', [[false]]],
  ['wifi', []],
])('reports a change from wifi to %s as %j', (newType, expectedCalls) => {
  const network = createNetworkMonitor();
  emitNetworkState('wifi');
  const listener = jest.fn();
  network.subscribe(listener);

  emitNetworkState(newType);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
