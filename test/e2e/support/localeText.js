import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { DEFAULT_LANGUAGE } from '@domelda/domain';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = join(import.meta.dirname, '../../../src/locales');

// Node cannot import src/locales/i18n.js, whose imports are written for Metro.
const i18n = createInstance();
await i18n.init({
  resources: {},
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  interpolation: { escapeValue: false },
});
for (const path of readdirSync(LOCALES_DIRECTORY, { recursive: true })) {
  const { dir: language, name: namespace, ext } = parse(path);
  if (ext === '.json') {
    const texts = JSON.parse(readFileSync(join(LOCALES_DIRECTORY, path)));
    i18n.addResourceBundle(language, namespace, texts);
  }
}

// Returns the app's text for a key such as 'auth:signIn.submit'.
export function getLocaleText(language, key, values) {
  const options = { lng: language, ...values };
  assert.ok(i18n.exists(key, options), `Locale key ${key} does not exist`);
  return i18n.t(key, options);
}
