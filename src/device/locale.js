import { I18nManager } from 'react-native';
import { getLocales } from 'react-native-localize';
import RNRestart from 'react-native-restart';

export function getLanguageTags() {
  return getLocales().map(locale => locale.languageTag);
}

export function isLayoutRightToLeft() {
  return I18nManager.isRTL;
}

export async function setLayoutDirection(isRightToLeft) {
  // Both flags are stored even without a restart, so that a later change of
  // the system language does not change the direction.
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  if (isRightToLeft !== isLayoutRightToLeft()) {
    RNRestart.restart();
  }
}
