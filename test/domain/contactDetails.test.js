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
];

for (const [text, expectedUrls] of CASES) {
  test(`the links in "${text}" are [${expectedUrls}]`, () => {
    assert.deepEqual(
      findLinks(text).map(({ href }) => href),
      expectedUrls,
    );
  });
}
