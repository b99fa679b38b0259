import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLinks } from '@domelda/domain';

const CASES = [
  ['Siehe www.example.org/angebot.', ['https://www.example.org/angebot']],
  ['An mara@example.org senden', ['mailto:mara@example.org']],
  ['Bitte 030 23125 000 anrufen', ['tel:03023125000']],
  ['Tel. +49 (0)30 23125000', ['tel:+493023125000']],
  ['https://example.org/1234567890', ['https://example.org/1234567890']],
  ['Am 15.01.2027 9:00, von 8.00 - 12.00', []],
  ['Tel. 0171 3920001. 3. Stock', ['tel:01713920001']],
  ['Call +1 (202) 555\u20110142', ['tel:+12025550142']],
  ['Abrechnung 2025/2026', []],
  ['Etwa 1.200 - 1.500,00 Euro', []],
  ['IBAN DE89 3704 0044 0532 0130 00', []],
  ['Die Tür ist kaputt.Es zieht', []],
];

for (const [text, expectedUrls] of CASES) {
  test(`the links in "${text}" are [${expectedUrls}]`, () => {
    assert.deepEqual(
      findLinks(text).map(({ href }) => href),
      expectedUrls,
    );
  });
}
