import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestTitle } from '@domelda/domain';

const GREETING_CASES = [
  [
    'Sehr geehrte Damen und Herren,\nder Aufzug steht seit Montag.',
    'Der Aufzug steht seit Montag',
  ],
  ['Hallo Frau Weber, es tropft im Bad.', 'Es tropft im Bad'],
  ['hallo frau weber,\r\n\r\nes tropft im Bad', 'Es tropft im Bad'],
  ['Dear Sir or Madam, the lift is broken.', 'The lift is broken'],
  ['Buongiorno, il lavandino perde.', 'Il lavandino perde'],
  ['Добрий день! Не працює ліфт.', 'Не працює ліфт'],
  ['السلام عليكم، التدفئة لا تعمل', 'التدفئة لا تعمل'],
  ['Hallo, guten Tag, es tropft', 'Es tropft'],
  [
    'Sehr geehrte Frau Weber, sehr geehrter Herr Keller,\nes tropft',
    'Es tropft',
  ],
  ['Merhaba iyi günler, asansör bozuk', 'Asansör bozuk'],
  ['Hallo liebe Hausverwaltung, es tropft', 'Es tropft'],
  ['Hallo Frau Weber und Herr Keller, es tropft', 'Es tropft'],
  ['Dear Mr. John Smith, it leaks', 'It leaks'],
  ['hallo frau weber, es tropft', 'Es tropft'],
  [
    'Hallo Frau Weber. Wasserschaden! Bitte kommen',
    'Wasserschaden! Bitte kommen',
  ],
  ['Sehr geehrte Frau Dr. von Berg, es tropft', 'Es tropft'],
  ['Sehr geehrte Damen und Herren es tropft', 'Es tropft'],
  ['Gentile Sig.ra Weber, il lavandino perde', 'Il lavandino perde'],
  ['HALLO HEIZUNG KAPUTT, BITTE KOMMEN', 'HEIZUNG KAPUTT, BITTE KOMMEN'],
  ['Hallo 👋🏽 es tropft', 'Es tropft'],
  ['Hallo :-) es tropft', 'Es tropft'],
  ['Hallo, -5 Grad im Bad', '-5 Grad im Bad'],
  ['👋 Hallooo es tropft', 'Es tropft'],
  ['Liebes Hausverwaltungs-Team,\nes tropft', 'Es tropft'],
  ['Hi Anna,\nthe lift is broken', 'The lift is broken'],
  ['Hi there, the lift is broken', 'The lift is broken'],
  ['Dear property management, it leaks', 'It leaks'],
  ['good morning sir no hot water', 'No hot water'],
  ['Egregio Dott. Rossi, la caldaia è rotta', 'La caldaia è rotta'],
  ['Salve signora Rossi il citofono non va', 'Il citofono non va'],
  ['merhaba ahmet bey kombi bozuk', 'Kombi bozuk'],
  ['Sayın Yetkili, asansör bozuk', 'Asansör bozuk'],
  ['Dzień dobry Pani Anno, cieknie kran', 'Cieknie kran'],
  ['dzien dobry nie ma wody', 'Nie ma wody'],
  ['Добрий день, пані Олено! Не працює ліфт', 'Не працює ліфт'],
  ['Здравствуйте, Анна Петровна! Течёт кран', 'Течёт кран'],
  ['السلام عليكم أستاذ أحمد، المصعد معطل', 'المصعد معطل'],
];

for (const [description, expectedTitle] of GREETING_CASES) {
  test(`the greeting is removed from ${JSON.stringify(description)}`, () => {
    assert.equal(suggestTitle(description), expectedTitle);
  });
}

const SALUTATIONS_AND_REPORTS = [
  ['Hallo', 'Wasserschaden! Bitte schnell kommen'],
  ['Hallo', 'Wasserschaden, bitte kommen'],
  ['Hallo', 'Rohrbruch\nbitte kommen'],
  ['Hallo', 'die Heizung ist kalt,\nbitte kommen'],
  ['hallo', 'heizung kaputt,\nbitte kommen'],
  ['Guten Tag', 'Heizungsausfall: seit gestern kalt'],
  ['Hallo Frau Weber', 'Wasserschaden, bitte kommen'],
  ['Sehr geehrte Damen und Herren', 'Rohrbruch, bitte kommen'],
  ['Liebe Anna', 'Wasserschaden! Bitte kommen'],
  ['Hallo,', 'Frau Weber ist im Treppenhaus gestürzt'],
  ['Hello', 'Flooding! Please come quickly'],
  ['hello', 'there is a leak'],
  ['Buongiorno', 'Allagamento! Venite subito'],
  ['buongiorno signora', 'perdita in bagno'],
  ['Merhaba', 'Yangın! Hemen gelin'],
  ['Dzień dobry', 'Awaria! Proszę przyjechać'],
  ['dzień dobry pani', 'kaloryfer nie grzeje'],
  ['Добрий день', 'Потоп! Приїдьте швидко'],
  ['Добрий день', 'підлога нерівна'],
  ['добрий день пане', 'ліфт не працює'],
  ['Здравствуйте', 'Потоп! Приезжайте срочно'],
  ['مرحبا', 'تسريب ماء،\nتعالوا بسرعة'],
];

for (const [salutation, report] of SALUTATIONS_AND_REPORTS) {
  test(`every word of ${JSON.stringify(report)} is kept after "${salutation}"`, () => {
    const title = suggestTitle(`${salutation} ${report}`);

    assert.equal(title.toLowerCase(), report.replace('\n', ' ').toLowerCase());
  });
}

test('a word that starts like a greeting is kept', () => {
  assert.equal(suggestTitle('Hinterhof voller Müll'), 'Hinterhof voller Müll');
});

const CONTACT_DETAILS = [
  '0171 3920001',
  '+49 (0)171 392-0001',
  '030/23125000',
  '06.12.34.56.78',
  '06-12-34-56-78',
  '(0171 3920001)',
  '(030) 23125000',
  '\u202a+1 (202) 555\u20110142\u202c',
  '٠١٧١٣٩٢٠٠٠١',
  '0171_392_0001',
  '0171, 392 001',
  '0171. 392. 00. 01',
  '(0171) - 392 001',
  '171\u200b392\u200b0001',
  '＋４９１７１３９２０００１',
  '8(916)123-45-67',
  'tel 45678',
  'Tel.: +48 512-345-678',
  'mara.berg@example.org',
  '<mara@example.org>',
  'mara@gmail',
  'mara.berg @ example.org',
  'mara＠example.org',
  'mara(at)example.org',
  'mara [at] example [dot] org',
  'mara at gmail.example',
];

for (const contactDetail of CONTACT_DETAILS) {
  test(`${contactDetail} is removed from the title`, () => {
    assert.equal(
      suggestTitle(`Bitte ${contactDetail} anrufen, das Dach ist undicht`),
      'Bitte anrufen, das Dach ist undicht',
    );
  });
}

test('a word that a comma joins to an e-mail address is kept', () => {
  assert.equal(
    suggestTitle('Heizung kaputt,mara@example.org'),
    'Heizung kaputt',
  );
});

test('a removed phone number leaves no stray comma', () => {
  assert.equal(
    suggestTitle('0171 3920001, Heizung kaputt, 030 23125000, danke'),
    'Heizung kaputt, danke',
  );
});

test('a list of unit numbers stays in the title', () => {
  const description = 'Wohnungen 101, 102, 103 ohne Strom';

  assert.equal(suggestTitle(description), description);
});

const DATES_AND_AMOUNTS = [
  '12.01.2027',
  '12. 01. 2027',
  '12.-15.01.2027',
  '2025/2026',
  '2025-2026',
  '01/2026 - 12/2026',
  '١٢/٠١/٢٠٢٧',
  '1200 - 1500 €',
];

for (const value of DATES_AND_AMOUNTS) {
  test(`${value} stays in the title`, () => {
    const description = `Abrechnung ${value} fehlt`;

    assert.equal(suggestTitle(description), description);
  });
}

test('a long description is cut at a word boundary within 80 characters', () => {
  assert.equal(
    suggestTitle('Wasserschaden '.repeat(10)),
    'Wasserschaden '.repeat(5).trim(),
  );
});

test('a long description without spaces is cut between code points', () => {
  assert.equal(suggestTitle('🥶'.repeat(100)), '🥶'.repeat(80));
});
