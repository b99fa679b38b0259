import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeLanguageTag } from '@domelda/domain';

const ENGINE_CODE_BY_TAG = {
  'de-CH': 'de',
  en_US: 'en',
  'zh-CN': 'zh-Hans',
  'zh-Hant-TW': 'zh-Hant',
  'pt-PT': 'pt',
  'pt-BR': 'pt-BR',
  no: 'nb',
};

for (const [tag, expectedCode] of Object.entries(ENGINE_CODE_BY_TAG)) {
  test(`the language tag ${tag} becomes ${expectedCode}`, () => {
    assert.equal(normalizeLanguageTag(tag), expectedCode);
  });
}
