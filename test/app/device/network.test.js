import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../../src/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const API_URL = 'https://domelda.example.org';

function subscribeToNetwork() {
  const listener = jest.fn();
  const unsubscribe = createNetwork(API_URL).addStatusListener(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return { listener, unsubscribe, emitState };
}

test('reachability is checked against the health route of apiUrl', () => {
  createNetwork(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${API_URL}/health`,
      useNativeReachability: false,
    }),
  );
});

test('a 503 from the health route counts as reachable', async () => {
  createNetwork(API_URL);

  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;
  expect(await reachabilityTest({ status: 503 })).toBe(true);
});

test.each([
  [true, true, true],
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s and isInternetReachable %s give isOnline %s',
  (isConnected, isInternetReachable, expectedIsOnline) => {
    const { listener, emitState } = subscribeToNetwork();

    emitState({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  },
);

test('a change of connection type does not call the listener again', () => {
  const { listener, emitState } = subscribeToNetwork();
  emitState({ type: 'wifi', isConnected: true });

  emitState({ type: 'cellular', isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);

  subscribeToNetwork().unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
