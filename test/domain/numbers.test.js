import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasDifferentNumbers } from '@domelda/domain';

const EQUAL_CASES = [
  ['no numbers', 'Die Tür klemmt', 'The door sticks'],
  ['order', 'am 15.1.2027', 'on 1/15/2027'],
  ['decimal and thousands separators', '1.250,50 €', '€1,250.50'],
  ['a dropped thousands separator', '12.500 €', '12500 €'],
  ['a narrow space as separator', '1.250.000 €', '1\u202f250\u202f000 €'],
  ['an apostrophe as separator', 'CHF 1’250', 'CHF 1,250'],
  ['time separators', 'um 14.30 Uhr', 'at 14:30'],
  ['a full hour', 'um 9 Uhr', 'alle 09:00'],
  ['phone number separators', '0171 392 0001', '0171-392-0001'],
  ['Arabic-Indic digits', 'Wohnung 12, 1.250 €', 'الشقة ١٢، ١٬٢٥٠ €'],
  ['Persian digits', 'Etage 4', 'طبقه ۴'],
  ['full-width digits', '30 Tage', '３０天'],
];

const DIFFERENT_CASES = [
  ['a changed digit', '480 Euro', '430 euro'],
  ['transposed digits', 'Wohnung 12', 'flat 21'],
  ['a dropped number', 'von 8 bis 12 Uhr', 'until 12'],
  ['an added number', 'am Montag', 'on Monday at 8'],
  ['a dropped repetition', '2 Fenster und 2 Türen', '2 windows and doors'],
  ['a dropped zero', '1.000 Euro', '100 euro'],
  ['a dropped decimal separator', '1,5 Meter', '15 metres'],
  ['a changed digit in another script', 'Wohnung 12', 'الشقة ١٣'],
];

for (const [name, originalText, translatedText] of EQUAL_CASES) {
  test(`the number check accepts ${name}`, () => {
    assert.equal(hasDifferentNumbers(originalText, translatedText), false);
  });
}

for (const [name, originalText, translatedText] of DIFFERENT_CASES) {
  test(`the number check reports ${name}`, () => {
    assert.equal(hasDifferentNumbers(originalText, translatedText), true);
  });
}
