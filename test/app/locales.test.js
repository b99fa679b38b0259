import { readdirSync } from 'node:fs';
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
import {
  compareLocaleWithEnglish,
  readNamespaces,
} from '../helpers/localeChecks';

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/locales');

const languages = readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

describe.each(languages)('locale %s', language => {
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
