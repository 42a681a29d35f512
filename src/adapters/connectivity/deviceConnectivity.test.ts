import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivityAdapter } from './deviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

function emitState(isConnected: boolean | null) {
  jest.mocked(addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected=%p as isOnline=%p', (isConnected, expected) => {
  const adapter = createConnectivityAdapter();

  emitState(isConnected);

  expect(adapter.isOnline()).toBe(expected);
});

test('notifies a listener of changes only', () => {
  const states: boolean[] = [];
  createConnectivityAdapter().subscribe((isOnline) => states.push(isOnline));

  [true, false, false, true].forEach(emitState);

  expect(states).toEqual([false, true]);
});

test('disables the reachability request to a third party', () => {
  createConnectivityAdapter();

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
