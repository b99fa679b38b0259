import {
  DEFAULT_LANGUAGE,
  ENGINE_LANGUAGES,
  getInterfaceLanguage,
  isRightToLeftLanguage,
  normalizeLanguageTag,
} from '@domelda/domain';
import { create } from 'zustand';
import i18n from '../locales/i18n';

const LANGUAGE_KEY = 'language';
const RESTART_FLAG_KEY = 'language.restartFlag';

// `language` is any language of the engine; i18n.language is that of the screens.
export const useLanguageStore = create(() => ({ language: DEFAULT_LANGUAGE }));

function getDeviceLanguage(device) {
  return device.locale
    .getLanguageTags()
    .map(normalizeLanguageTag)
    .find(language => ENGINE_LANGUAGES.includes(language));
}

function hasRightToLeftLayout(language) {
  return isRightToLeftLanguage(getInterfaceLanguage(language));
}

// Changes the text only: nothing is stored and the app does not restart.
export async function displayLanguage(language) {
  useLanguageStore.setState({ language });
  await i18n.changeLanguage(getInterfaceLanguage(language));
}

async function applyLanguage(device, language) {
  await displayLanguage(language);
  await device.locale.setLayoutDirection(hasRightToLeftLayout(language));
}

export async function restoreLanguage(device) {
  const storedLanguage = await device.storage.getItem(LANGUAGE_KEY);
  await applyLanguage(
    device,
    storedLanguage ?? getDeviceLanguage(device) ?? DEFAULT_LANGUAGE,
  );
}

// Restarts the app when the layout direction changes.
export async function selectLanguage(device, language) {
  try {
    await device.storage.setItem(LANGUAGE_KEY, language);
    if (
      hasRightToLeftLayout(language) !== device.locale.isLayoutRightToLeft()
    ) {
      await device.storage.setItem(RESTART_FLAG_KEY, 'true');
    }
  } catch {
    // With full storage a restart would lose the choice, so the direction stays.
    await displayLanguage(language);
    return;
  }
  await applyLanguage(device, language);
}

// Returns true once after selectLanguage has restarted the app.
export async function consumeRestartFlag(device) {
  const restartFlag = await device.storage.getItem(RESTART_FLAG_KEY);
  await device.storage.removeItem(RESTART_FLAG_KEY);
  return Boolean(restartFlag);
}
