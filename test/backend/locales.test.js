import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { INTERFACE_LANGUAGES } from '@domelda/domain';
import { compareLocaleWithEnglish } from '../helpers/localeChecks.js';

const LOCALES_DIRECTORY = fileURLToPath(
  new URL('../../backend/locales', import.meta.url),
);

for (const language of INTERFACE_LANGUAGES) {
  test(`the server's ${language} texts have every key, plural form and placeholder`, () => {
    const differences = compareLocaleWithEnglish(LOCALES_DIRECTORY, language);

    assert.deepEqual(differences, {
      missingKeys: [],
      extraKeys: [],
      placeholderMismatches: [],
    });
  });
}
