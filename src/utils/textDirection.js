import { isRightToLeftLanguage } from '@domelda/domain';
import i18n from '../locales/i18n';

// Without a language, returns the direction of the screens.
export function getTextDirection(language) {
  return isRightToLeftLanguage(language ?? i18n.language) ? 'rtl' : 'ltr';
}
