import { Linking } from 'react-native';
import {
  addUrlListener,
  getInitialUrl,
  openUrl,
} from '../../../src/device/links';

const THREAD_URL = 'domelda://threads/1';

test('getInitialUrl returns the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(THREAD_URL);

  expect(await getInitialUrl()).toBe(THREAD_URL);
});

test('getInitialUrl returns null after a start without a link', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(undefined);

  expect(await getInitialUrl()).toBeNull();
});

test('a URL listener receives the URL as a string', () => {
  const listener = jest.fn();
  addUrlListener(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: THREAD_URL });

  expect(listener).toHaveBeenCalledWith(THREAD_URL);
});

test('unsubscribing removes the Linking subscription', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = addUrlListener(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(openUrl('tel:+493023125000')).rejects.toThrow(
    'Unable to open URL',
  );
});
