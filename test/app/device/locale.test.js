import { I18nManager } from 'react-native';
import { getLocales } from 'react-native-localize';
import RNRestart from 'react-native-restart';
import {
  getLanguageTags,
  setLayoutDirection,
} from '../../../src/device/locale';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));
jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('getLanguageTags keeps the order of preference', () => {
  getLocales.mockReturnValue([
    { languageTag: 'de-CH' },
    { languageTag: 'ar-EG' },
  ]);

  expect(getLanguageTags()).toEqual(['de-CH', 'ar-EG']);
});

test.each([true, false])(
  'setLayoutDirection(%s) overrides the direction of the system language',
  async isRightToLeft => {
    jest.spyOn(I18nManager, 'allowRTL');
    jest.spyOn(I18nManager, 'forceRTL');

    await setLayoutDirection(isRightToLeft);

    expect(I18nManager.allowRTL).toHaveBeenCalledWith(isRightToLeft);
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(isRightToLeft);
  },
);

test('a new direction restarts the app', async () => {
  await setLayoutDirection(!I18nManager.isRTL);

  expect(RNRestart.restart).toHaveBeenCalledTimes(1);
});

test('an unchanged direction does not restart the app', async () => {
  await setLayoutDirection(I18nManager.isRTL);

  expect(RNRestart.restart).not.toHaveBeenCalled();
});
