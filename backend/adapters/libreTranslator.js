import { normalizeText } from '@domelda/domain';
import { translateProse } from './proseTranslation.js';
import { TranslationError } from './TranslationError.js';

// Below the job runner's timeout, so that the job can record the failure.
const TRANSLATE_TIMEOUT_MS = 30_000;
// A user waits for the list of languages.
const LANGUAGES_TIMEOUT_MS = 3000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

// Returns null for a body that is not JSON. A SyntaxError would quote user text.
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

// The engine's error texts are localised, so only the status is used.
async function fetchJson(url, options) {
  const response = await fetch(url, options);
  const body = await response.text();
  const { ok, status } = response;
  if (!ok) {
    throw new TranslationError(
      `LibreTranslate responded with status ${status}`,
      {
        isPermanent:
          status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status),
      },
    );
  }
  return parseJson(body);
}

function parseTranslations(body, expectedCount) {
  const translations = [body?.translatedText]
    .flat()
    .map(value => (typeof value === 'string' ? normalizeText(value) : ''));
  if (translations.length !== expectedCount || translations.includes('')) {
    throw new TranslationError(
      `LibreTranslate's translatedText is not ${expectedCount} non-empty string(s)`,
    );
  }
  return translations;
}

function isLanguage(item) {
  return typeof item?.code === 'string' && typeof item.name === 'string';
}

function parseLanguages(body) {
  if (!Array.isArray(body) || body.length === 0 || !body.every(isLanguage)) {
    throw new TranslationError(
      "LibreTranslate's /languages is not a list of { code, name }",
    );
  }
  return body.map(({ code, name }) => ({ code, name }));
}

export function createLibreTranslator(
  { translationUrl, translationApiKey },
  timeoutMs = TRANSLATE_TIMEOUT_MS,
) {
  async function requestTranslations(texts, source, target) {
    const body = await fetchJson(`${translationUrl}/translate`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        q: texts.length === 1 ? texts[0] : texts,
        source,
        target,
        format: 'text',
        api_key: translationApiKey,
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return parseTranslations(body, texts.length);
  }

  return {
    translate(text, from, to) {
      return translateProse(text, from, texts =>
        requestTranslations(texts, from, to),
      );
    },

    async listLanguages() {
      const body = await fetchJson(`${translationUrl}/languages`, {
        signal: AbortSignal.timeout(LANGUAGES_TIMEOUT_MS),
      });
      return parseLanguages(body);
    },
  };
}
