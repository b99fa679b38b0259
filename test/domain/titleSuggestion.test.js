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
];

for (const [description, expectedTitle] of GREETING_CASES) {
  test(`the greeting is removed from ${JSON.stringify(description)}`, () => {
    assert.equal(suggestTitle(description), expectedTitle);
  });
}

test('a report that follows a greeting without a comma is kept', () => {
  assert.equal(
    suggestTitle('Hallo die Heizung ist kalt, bitte kommen'),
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

test('a date stays in the title', () => {
  assert.equal(
    suggestTitle('Seit 12.01.2027 tropft es'),
    'Seit 12.01.2027 tropft es',
  );
});

test('a long description is cut at a word boundary within 80 characters', () => {
  assert.equal(
    suggestTitle('Wasserschaden '.repeat(10)),
    'Wasserschaden '.repeat(5).trim(),
  );
});

test('a long description without spaces is cut between code points', () => {
  assert.equal(suggestTitle('🥶'.repeat(100)), '🥶'.repeat(80));
});
