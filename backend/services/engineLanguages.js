import { ENGINE_LANGUAGES } from '@domelda/domain';

const CACHE_TTL_MS = 60 * 60 * 1000;
const FAILURE_CACHE_TTL_MS = 60 * 1000;

const languageNames = new Intl.DisplayNames('en', { type: 'language' });
const DEFAULT_LANGUAGES = ENGINE_LANGUAGES.map(code => ({
  code,
  name: languageNames.of(code),
}));

const cacheByTranslator = new WeakMap();

// Returns the engine's [{ code, name }]. While the engine is down, returns its
// last list, or that of a complete installation if it has never responded.
export async function listEngineLanguages({ translator, logger }) {
  const cache = cacheByTranslator.get(translator) ?? {
    languages: DEFAULT_LANGUAGES,
    expiresAt: 0,
  };
  if (Date.now() >= cache.expiresAt) {
    try {
      cache.languages = await translator.listLanguages();
      cache.expiresAt = Date.now() + CACHE_TTL_MS;
    } catch (error) {
      logger.warn({ error }, "Listing the engine's languages failed");
      cache.expiresAt = Date.now() + FAILURE_CACHE_TTL_MS;
    }
    cacheByTranslator.set(translator, cache);
  }
  return cache.languages;
}
