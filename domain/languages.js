export const DEFAULT_LANGUAGE = 'en';

// The languages of screens and e-mails.
export const INTERFACE_LANGUAGES = [
  'en',
  'de',
  'it',
  'tr',
  'pl',
  'uk',
  'ru',
  'ar',
];

// The codes of a LibreTranslate server that has all of its models installed.
export const ENGINE_LANGUAGES = (
  'ar az bg bn ca cs da de el en eo es et eu fa fi fr ga gl he hi hu id it ja ' +
  'ko ky lt lv ms nb nl pl pt pt-BR ro ru sk sl sq sv sw th tl tr uk ur vi ' +
  'zh-Hans zh-Hant'
).split(' ');

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'fa', 'he', 'ku', 'ur'];

const ENGINE_CODE_RULES = [
  { pattern: /^zh-(hant|tw|hk|mo)\b/, code: 'zh-Hant' },
  { pattern: /^zh\b/, code: 'zh-Hans' },
  { pattern: /^pt-br\b/, code: 'pt-BR' },
  { pattern: /^(no|nn)\b/, code: 'nb' },
  { pattern: /^fil\b/, code: 'tl' },
];

// Maps a BCP-47 tag to the code that the engine uses: de-CH to de, zh-CN to zh-Hans.
export function normalizeLanguageTag(languageTag) {
  const tag = languageTag.trim().toLowerCase().replace(/_/g, '-');
  const rule = ENGINE_CODE_RULES.find(({ pattern }) => pattern.test(tag));
  return rule ? rule.code : tag.split('-')[0];
}

export function getInterfaceLanguage(language) {
  return INTERFACE_LANGUAGES.includes(language) ? language : DEFAULT_LANGUAGE;
}

export function isRightToLeftLanguage(language) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language);
}

export function needsTranslation({ text, lang }, targetLanguage) {
  return lang !== targetLanguage && /\p{L}/u.test(text);
}
