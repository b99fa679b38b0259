import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detectLanguage } from '../../backend/services/languageDetection.js';

// Each case is [name, text, readingLanguage, expectedLanguage].
// prettier-ignore
const CASES = [
  ["a sentence in the author's language", 'Il lavandino della cucina perde acqua', 'it', 'it'],
  ['a sentence in another language', 'Ogrzewanie nie działa od poniedziałku', 'it', 'pl'],
  ['a close score for another language', 'Varmen virker ikke siden i går', 'nb', 'nb'],
  ['Ukrainian by a reader of Russian', 'У квартирі не працює опалення', 'ru', 'uk'],
  ['Russian by a reader of Ukrainian', 'В квартире не работает отопление', 'uk', 'ru'],
  ['a short reply that scores as a third language', 'Ok', 'it', 'it'],
  ['a short reply with a number', 'Ok 15 30', 'it', 'it'],
  ['a short reply in the manager language', 'Vielen Dank', 'it', 'de'],
  ['a short reply in English', 'Thank you', 'it', 'en'],
  ['Latin script by a reader of Serbian', 'Grijanje ne radi od jučer u stanu', 'sr', 'sr'],
  ['Cyrillic script by a reader of Bosnian', 'Грејање не ради од јуче у стану', 'bs', 'bs'],
  ['English words in a URL', 'Ecco https://example.org/how-to-repair-the-leaking-kitchen-sink', 'it', 'it'],
  ['German words in an e-mail address', 'Ecco hausverwaltung.schneider@wohnungsgesellschaft.de', 'it', 'it'],
  ['a text without letters', '👍 14:30', 'it', 'it'],
  ['an empty text', '', 'it', 'it'],
  ['capitals', 'DIE HEIZUNG IST KAPUTT', 'it', 'de'],
  ['Chinese by a reader of zh-Hant', '廚房的水龍頭漏水了', 'zh-Hant', 'zh-Hant'],
  ['Chinese, which has no spaces, by a reader of English', '厨房的水龙头从昨天开始漏水了', 'en', 'zh-Hans'],
  ['Portuguese by a reader of pt-BR', 'A torneira da cozinha está vazando desde ontem', 'pt-BR', 'pt-BR'],
  ['Indonesian, which scores as Malay', 'Keran di dapur bocor sejak kemarin', 'id', 'id'],
  ['Swahili, which the detector lacks', 'Bomba la jikoni linavuja tangu jana', 'sw', 'sw'],
  ['German by a reader of Swahili', 'Die Heizung ist seit Montag kaputt', 'sw', 'de'],
];

for (const [name, text, readingLanguage, expectedLanguage] of CASES) {
  test(`${name} gives ${expectedLanguage}`, () => {
    const language = detectLanguage(text, {
      readingLanguage,
      managerLanguage: 'de',
    });

    assert.equal(language, expectedLanguage);
  });
}

test('a text in the manager language gets its regional code', () => {
  const language = detectLanguage(
    'A torneira da cozinha está vazando desde ontem',
    {
      readingLanguage: 'en',
      managerLanguage: 'pt-BR',
    },
  );

  assert.equal(language, 'pt-BR');
});
