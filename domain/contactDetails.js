import { find as findLinkifyMatches } from 'linkifyjs';
import { convertToAsciiDigits } from './numbers.js';

const MIN_PHONE_DIGIT_COUNT = 7;
const DIGIT_SEQUENCE_PATTERN = /\(?\+?\p{Nd}(?:[\p{Zs}()/.–-]{0,3}\p{Nd})+/gu;

const DATE_OR_TIME = String.raw`\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](?:\d{4}|\d\d)|\d\d?\.\d\d\.?`;
// Matches "15.01.2027", "8.00 - 12.00", and the "15.01.2027 9" of "15.01.2027 9:00".
const DATE_RANGE_PATTERN = new RegExp(
  `^\\(?(?:${DATE_OR_TIME})(?:[ –-]+(?:${DATE_OR_TIME}|\\d\\d?)){0,2}$`,
);

function isPhoneNumber(digitSequence) {
  const digitCount = digitSequence.match(/\p{Nd}/gu).length;
  return (
    digitCount >= MIN_PHONE_DIGIT_COUNT &&
    !DATE_RANGE_PATTERN.test(digitSequence)
  );
}

function findPhoneNumbers(text) {
  return [...text.matchAll(DIGIT_SEQUENCE_PATTERN)]
    .filter(([value]) => isPhoneNumber(value))
    .map(({ 0: value, index }) => ({
      type: 'phone',
      value,
      href: buildPhoneUrl(value),
      start: index,
      end: index + value.length,
    }));
}

// "+49 (0)30 123" is dialled without the trunk prefix in parentheses.
export function buildPhoneUrl(phoneNumber) {
  const dialString = convertToAsciiDigits(phoneNumber)
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
  return `tel:${dialString}`;
}

// Returns { type: 'url' | 'email' | 'phone', value, href, start, end } in text order.
export function findLinks(text) {
  const webLinks = findLinkifyMatches(text, { defaultProtocol: 'https' });
  const phoneLinks = findPhoneNumbers(text).filter(phoneLink =>
    webLinks.every(
      ({ start, end }) => phoneLink.end <= start || phoneLink.start >= end,
    ),
  );
  return [...webLinks, ...phoneLinks].sort(
    (left, right) => left.start - right.start,
  );
}

export function removeContactDetails(text) {
  return text
    .replace(/\S+/g, word => (/.@./.test(word) ? '' : word))
    .replace(DIGIT_SEQUENCE_PATTERN, value =>
      isPhoneNumber(value) ? '' : value,
    );
}
