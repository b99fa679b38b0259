import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { createLibreTranslator } from '../../backend/adapters/libreTranslator.js';
import { startFakeLibreTranslateServer } from '../fakes/fakeLibreTranslateServer.js';

const apiKey = crypto.randomUUID();
const engine = await startFakeLibreTranslateServer({
  apiKey,
  characterLimit: 500,
});
const config = { translationUrl: engine.url, translationApiKey: apiKey };
const translator = createLibreTranslator(config);
after(engine.stopServer);
beforeEach(() => {
  engine.setMode('normal');
  engine.requests.length = 0;
});

const isRetryable = error => !error.isPermanent;

test('a text is posted with its languages, format and key', async () => {
  await translator.translate('Guten Tag', 'de', 'it');

  assert.deepEqual(engine.requests, [
    {
      path: '/translate',
      q: 'Guten Tag',
      source: 'de',
      target: 'it',
      format: 'text',
      api_key: apiKey,
    },
  ]);
});

// Each case is [name, text, expectedText].
// prettier-ignore
const TRANSLATION_CASES = [
  ['a URL is unchanged', 'Siehe https://example.org/?a=1&copy=2. Danke', '[it] Siehe https://example.org/?a=1&copy=2. [it] Danke'],
  ['an e-mail address is unchanged', 'An (mara&reg@example.org) senden', '[it] An (mara&reg@example.org) [it] senden'],
  ['a URL in capitals keeps its case', 'SIEHE HTTPS://EXAMPLE.ORG/A', '[it] Siehe HTTPS://EXAMPLE.ORG/A'],
  ['a URL is separated from adjacent words', '请看https://example.org/a。谢谢', '[it] 请看 https://example.org/a。[it] 谢谢'],
  ['the text after an emoji is kept', 'Heizung <5 Grad 🥶 & Fenster "undicht"', '[it] Heizung <5 Grad 🥶 [it] & Fenster "undicht"'],
  ['emoji sequences are unchanged', '1️⃣ Danke 🧑🏽‍🔧🇮🇹🪠❤', '1️⃣ [it] Danke 🧑🏽‍🔧🇮🇹🪠❤'],
  ['line breaks around an emoji are kept', 'Hallo\n👍\n\nBis bald', '[it] Hallo\n👍\n\n[it] Bis bald'],
  ['a missing space after a full stop is not a URL', 'Rohr kaputt.Es tropft', '[it] Rohr kaputt.Es tropft'],
  ['capitals are sent in sentence case', 'HILFE! WASSER AUF DER STRAßE\nBITTE KOMMEN', '[it] Hilfe! Wasser auf der straße\nBitte kommen'],
  ['a code among capitals keeps its case', 'FEHLER F28 SEIT HEUTE', '[it] Fehler F28 seit heute'],
  ['an abbreviation in a sentence keeps its case', 'Das WC ist DEFEKT', '[it] Das WC ist DEFEKT'],
  ['an abbreviation in Arabic text keeps its case', 'الـ WC معطل', '[it] الـ WC معطل'],
];

for (const [name, text, expectedText] of TRANSLATION_CASES) {
  test(name, async () => {
    assert.equal(await translator.translate(text, 'de', 'it'), expectedText);
  });
}

test('sentence case follows the rules of the source language', async () => {
  const translation = await translator.translate('KAPI KİLİTLİ', 'tr', 'de');

  assert.equal(translation, '[de] Kapı kilitli');
});

test('a text with links and emoji takes one request', async () => {
  await translator.translate(
    'Hallo 👋 siehe www.example.org oder 📞 anrufen',
    'de',
    'it',
  );

  assert.equal(engine.requests.length, 1);
});

test('a text that is only a link and emoji takes no request', async () => {
  const text = '👉 https://example.org/a';

  assert.equal(await translator.translate(text, 'de', 'it'), text);
  assert.deepEqual(engine.requests, []);
});

test('no mix of words, links and emoji loses a character', async () => {
  // prettier-ignore
  const token = fc.constantFrom(
    'Wasser', 'дверь', 'ماء', '3.1', '!', '(', ')', '...', '\n', '$&', '{0}', '🥶', '👩‍🔧',
    'https://example.org/?a=1&copy=2', 'mara@example.org',
  );
  const property = fc.asyncProperty(
    fc.array(token, { minLength: 1 }),
    async tokens => {
      const text = tokens.join(' ');

      const translation = await translator.translate(text, 'de', 'it');

      assert.equal(translation.replaceAll('[it] ', ''), text);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a NUL character in a response is removed', async () => {
  engine.setMode('nulCharacter');

  assert.equal(await translator.translate('Ciao', 'it', 'de'), 'Hallo');
});

for (const mode of [
  'refuse',
  'rateLimit',
  'serverError',
  'nonsense',
  'empty',
]) {
  test(`the engine fault "${mode}" is retryable`, async () => {
    engine.setMode(mode);

    await assert.rejects(translator.translate('Ciao', 'it', 'de'), isRetryable);
  });
}

test('a response that lacks a segment is retryable', async () => {
  engine.setMode('partial');

  await assert.rejects(
    translator.translate('Ciao 👋 a tutti', 'it', 'de'),
    isRetryable,
  );
});

test('a hanging request times out', async () => {
  engine.setMode('hang');
  const timeoutMs = 50;

  const request = createLibreTranslator(config, timeoutMs).translate(
    'Ciao',
    'it',
    'de',
  );

  await assert.rejects(request, { name: 'TimeoutError' });
});

const INVALID_CONFIGS = {
  'a missing key': { translationApiKey: undefined },
  'a wrong key': { translationApiKey: crypto.randomUUID() },
  'a wrong URL': { translationUrl: `${engine.url}/api` },
};

for (const [name, overrides] of Object.entries(INVALID_CONFIGS)) {
  test(`${name} is a permanent error`, async () => {
    const { translate } = createLibreTranslator({ ...config, ...overrides });

    await assert.rejects(translate('Ciao', 'it', 'de'), { isPermanent: true });
  });
}

test('an unsupported language is a permanent error', async () => {
  await assert.rejects(translator.translate('Hvala', 'hr', 'de'), {
    isPermanent: true,
  });
});

test("a text over the operator's limit is a permanent error", async () => {
  await assert.rejects(translator.translate('a'.repeat(501), 'it', 'de'), {
    isPermanent: true,
  });
});

test('a list of languages that is not JSON is an error', async () => {
  engine.setMode('nonsense');

  await assert.rejects(translator.listLanguages(), {
    name: 'TranslationError',
  });
});
