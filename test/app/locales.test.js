import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  ENGINE_LANGUAGES,
  FIELD_ERROR_CODES,
  HTTP_STATUS_BY_ERROR_CODE,
  INTERFACE_LANGUAGES,
  TICKET_CATEGORIES,
  TICKET_STATUSES,
  UNIT_TYPES,
  WORK_ORDER_KINDS,
  WORK_ORDER_STATUSES,
} from '@domelda/domain';
import i18n from '../../src/locales/i18n';
import {
  compareLocaleWithEnglish,
  readNamespaces,
} from '../helpers/localeChecks';

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/locales');

test('the locale directories match the interface languages', () => {
  const directoryNames = readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

  expect(new Set(directoryNames)).toEqual(new Set(INTERFACE_LANGUAGES));
});

describe.each(INTERFACE_LANGUAGES)('locale %s', language => {
  test('registers every file with i18next', () => {
    expect(i18n.getDataByLanguage(language)).toEqual(
      readNamespaces(LOCALES_DIRECTORY, language),
    );
  });

  test('has the keys, plural forms and placeholders of English', () => {
    expect(compareLocaleWithEnglish(LOCALES_DIRECTORY, language)).toEqual({
      missingKeys: [],
      extraKeys: [],
      placeholderMismatches: [],
    });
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

test.each([
  ['tr', 1, '1 daire'],
  ['tr', 5, '5 daire'],
  ['pl', 1, '1 lokal'],
  ['pl', 12, '12 lokali'],
  ['pl', 21, '21 lokali'],
  ['pl', 22, '22 lokale'],
  ['uk', 3, '3 квартири'],
  ['uk', 11, '11 квартир'],
  ['uk', 21, '21 квартира'],
  ['ru', 3, '3 квартиры'],
  ['ru', 11, '11 квартир'],
  ['ru', 21, '21 квартира'],
  ['ar', 0, 'لا وحدات'],
  ['ar', 1, 'وحدة واحدة'],
  ['ar', 2, 'وحدتان'],
  ['ar', 3, '3 وحدات'],
  ['ar', 11, '11 وحدة'],
])('in %s, a unit count of %d is "%s"', (language, count, expectedText) => {
  const t = i18n.getFixedT(language, 'admin');

  expect(t('properties.unitCount', { count })).toBe(expectedText);
});
