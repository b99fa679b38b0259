import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// Matches {{name}}, and the <tag> of a Trans component.
const PLACEHOLDER_PATTERN = /{{[^}]+}}|<\/?\w+>/g;
const SAMPLE_COUNTS = [...Array(200).keys()];

// Reads <localesDirectory>/<language>/<namespace>.json.
export function readNamespaces(localesDirectory, language) {
  const directory = join(localesDirectory, language);
  return Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        basename(fileName, '.json'),
        JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
      ]),
  );
}

function flattenEntries(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenEntries(value, `${keyPrefix}${key}.`),
  );
}

function readTexts(localesDirectory, language) {
  return Object.fromEntries(
    flattenEntries(readNamespaces(localesDirectory, language)),
  );
}

function listExpectedKeys(englishTexts, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return Object.keys(englishTexts).flatMap(key => {
    if (key.endsWith('_other')) {
      return pluralCategories.map(category => key.replace(/other$/, category));
    }
    return key.endsWith('_one') ? [] : [key];
  });
}

// A plural form that covers a single number, such as the Arabic dual, can spell it out.
function canOmitCount(language, key) {
  const category = key.match(PLURAL_SUFFIX_PATTERN)?.[1];
  if (!category) {
    return false;
  }
  const pluralRules = new Intl.PluralRules(language);
  return (
    SAMPLE_COUNTS.filter(count => pluralRules.select(count) === category)
      .length <= 1
  );
}

function hasExpectedPlaceholders(englishTexts, language, [key, text]) {
  const englishText =
    englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? text;
  const serializePlaceholders = source =>
    [...new Set(source.match(PLACEHOLDER_PATTERN))]
      .filter(
        placeholder =>
          placeholder !== '{{count}}' || !canOmitCount(language, key),
      )
      .sort()
      .join();
  return serializePlaceholders(text) === serializePlaceholders(englishText);
}

// Each list of the result is empty when the language's files are complete.
export function compareLocaleWithEnglish(localesDirectory, language) {
  const englishTexts = readTexts(localesDirectory, 'en');
  const texts = readTexts(localesDirectory, language);
  const expectedKeys = listExpectedKeys(englishTexts, language);
  return {
    missingKeys: expectedKeys.filter(key => !texts[key]),
    extraKeys: Object.keys(texts).filter(key => !expectedKeys.includes(key)),
    placeholderMismatches: Object.entries(texts).filter(
      entry => !hasExpectedPlaceholders(englishTexts, language, entry),
    ),
  };
}
