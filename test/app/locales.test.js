import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  ENGINE_LANGUAGES,
  FIELD_ERROR_CODES,
  HTTP_STATUS_BY_ERROR_CODE,
  TICKET_CATEGORIES,
  TICKET_STATUSES,
  UNIT_TYPES,
  WORK_ORDER_KINDS,
  WORK_ORDER_STATUSES,
} from '@domelda/domain';
import i18n from '../../src/locales/i18n';

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/locales');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// Matches {{name}}, and the <tag> of a Trans component.
const PLACEHOLDER_PATTERN = /{{[^}]+}}|<\/?\w+>/g;
const SAMPLE_COUNTS = [...Array(200).keys()];

const languages = readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

function readNamespaces(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  return Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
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

function readTexts(language) {
  return Object.fromEntries(flattenEntries(readNamespaces(language)));
}

const englishTexts = readTexts('en');

function listExpectedKeys(language) {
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

function hasExpectedPlaceholders(language, key, text) {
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

describe.each(languages)('locale %s', language => {
  const texts = readTexts(language);
  const expectedKeys = listExpectedKeys(language);

  test('registers every file with i18next', () => {
    expect(i18n.getDataByLanguage(language)).toEqual(readNamespaces(language));
  });

  test('has a text for every key and plural form', () => {
    expect(expectedKeys.filter(key => !texts[key])).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect(
      Object.keys(texts).filter(key => !expectedKeys.includes(key)),
    ).toEqual([]);
  });

  test('uses the placeholders of the English text', () => {
    const mismatches = Object.entries(texts).filter(
      ([key, text]) => !hasExpectedPlaceholders(language, key, text),
    );

    expect(mismatches).toEqual([]);
  });
});

test.each([
  ['errors:codes.', Object.keys(HTTP_STATUS_BY_ERROR_CODE)],
  ['errors:fields.', FIELD_ERROR_CODES],
  ['languages:', ENGINE_LANGUAGES],
  ['ticketStatus.', TICKET_STATUSES],
  ['category.', TICKET_CATEGORIES],
  ['workOrderStatus.', WORK_ORDER_STATUSES],
  ['workOrderKind.', WORK_ORDER_KINDS],
  ['unitType.', UNIT_TYPES],
])('%s has a text for every domain value', (keyPrefix, values) => {
  const missingValues = values.filter(
    value => !i18n.exists(keyPrefix + value, { count: 2 }),
  );

  expect(missingValues).toEqual([]);
});
