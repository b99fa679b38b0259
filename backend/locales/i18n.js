import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import {
  DEFAULT_LANGUAGE,
  getInterfaceLanguage,
  INTERFACE_LANGUAGES,
} from '@domelda/domain';
import { createInstance } from 'i18next';

// Each JSON file in a language's directory is a namespace.
function readNamespaces(language) {
  const directoryUrl = new URL(`${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(directoryUrl)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        basename(fileName, '.json'),
        JSON.parse(readFileSync(new URL(fileName, directoryUrl), 'utf8')),
      ]),
  );
}

const i18n = createInstance();
i18n.init({
  resources: Object.fromEntries(
    INTERFACE_LANGUAGES.map(language => [language, readNamespaces(language)]),
  ),
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

// Returns i18next's t(key, values). Its result is plain text: escape it for HTML.
export function getTextFunction(language, namespace) {
  return i18n.getFixedT(getInterfaceLanguage(language), namespace);
}
