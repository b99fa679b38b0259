import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@domelda/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setMomentLocale } from './momentLocales';
import * as resources from './resources';

const i18n = createInstance();

i18n.on('languageChanged', setMomentLocale);
i18n.use(initReactI18next).init({
  resources: { ...resources },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export default i18n;
