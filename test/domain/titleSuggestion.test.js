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
];

for (const [description, expectedTitle] of GREETING_CASES) {
  test(`the greeting is removed from ${JSON.stringify(description)}`, () => {
    assert.equal(suggestTitle(description), expectedTitle);
  });
}

test('a report that follows a greeting without a comma is kept', () => {
  assert.equal(
    suggestTitle('Hallo die Heizung ist kalt,\nbitte kommen'),
    'Die Heizung ist kalt, bitte kommen',
  );
});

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
  'mara.berg@example.org',
];

for (const contactDetail of CONTACT_DETAILS) {
  test(`${contactDetail} is removed from the title`, () => {
    assert.equal(
      suggestTitle(`Bitte ${contactDetail} anrufen, das Dach ist undicht`),
      'Bitte anrufen, das Dach ist undicht',
    );
  });
}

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
