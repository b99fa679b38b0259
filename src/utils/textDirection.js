import { isRightToLeftLanguage } from '@domelda/domain';
import i18n from '../locales/i18n';

const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export function hasRightToLeftScript(text) {
  return RIGHT_TO_LEFT_SCRIPT_PATTERN.test(text);
}

// Without a language, returns the direction of the screens.
export function getTextDirection(language) {
  return isRightToLeftLanguage(language ?? i18n.language) ? 'rtl' : 'ltr';
}

// Typed text has no known language, so its first letter sets the direction.
export function getInputDirection(text) {
  if (!text) {
    return getTextDirection();
  }
  const firstLetter = text.match(/\p{L}/u)?.[0] ?? '';
  return hasRightToLeftScript(firstLetter) ? 'rtl' : 'ltr';
}
