// The names are from the Unicode CLDR. They are stored as locale files because
// Hermes has no Intl.DisplayNames.
import i18n from '../locales/i18n';
import nativeLanguageNames from '../locales/nativeLanguageNames.json';

// In the reader's language, capitalized as in the middle of a sentence.
export function getLanguageName(language) {
  return i18n.t([`languages:${language}`, 'language.unknown']);
}

export function getNativeLanguageName(language) {
  return nativeLanguageNames[language] ?? getLanguageName(language);
}
