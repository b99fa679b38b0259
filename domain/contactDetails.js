import { find as findLinkifyMatches } from 'linkifyjs';
import { convertToAsciiDigits } from './numbers.js';

const MIN_PHONE_DIGIT_COUNT = 7;
// E.164 allows 15 digits after the prefix 00. A longer sequence is usually an IBAN.
const MAX_PHONE_DIGIT_COUNT = 17;

// Digits with up to three separators between them. It starts with a parenthesis
// only at an area code, and ends at the full stop of a sentence.
const DIGIT_SEQUENCE_PATTERN =
  /(?:\((?=[+ \p{Nd}]{1,7}\)))?\+?\p{Nd}(?:(?!\. )[\p{Zs}\p{Pd}()/.]{0,3}\p{Nd})+/gu;

const YEAR = String.raw`(?:19|20)\d\d`;
const DAY_OR_HOUR = String.raw`(?:[0-2]?\d|3[01])`;
const DATE_OR_TIME = [
  String.raw`${YEAR}(?:[./-]\d\d[./-]\d\d|/${YEAR})?`, // 2027-01-15, 2025/2026
  String.raw`(?:\d\d?[./-]){1,2}${YEAR}`, // 15.01.2027, 01/2027
  String.raw`(?:\d\d?[./]){2}\d\d`, // 15.01.27
  String.raw`${DAY_OR_HOUR}(?:\.\d\d?)?\.?`, // 15.01., 8.00, the 9 of 9:00
].join('|');
const DATE_RANGE_PATTERN = new RegExp(
  `^(?:${DATE_OR_TIME})(?:[ –-]+(?:${DATE_OR_TIME})){0,2}$`,
);
const CURRENCY_SUFFIX_PATTERN =
  /^(?:,\d\d|,-)?\p{Zs}?(?:\p{Sc}|(?:euro?|chf|pln|zł)(?!\p{L}))/iu;

// "kaputt.Es" is a missing space after a full stop, not a Spanish domain.
const JOINED_SENTENCES_PATTERN = /^[\p{L}\d-]+\.\p{Lu}\p{L}*$/u;

// The patterns below match more than a link does, because a missed contact detail is disclosed.
const PHONE_ABBREVIATIONS = 'tel|cell|тел';
const PHONE_NOUNS = 'telefono?|phone|mobile?|handy|телефон|هاتف';
// After a label, five digits are a local number.
const LABELLED_PHONE_PATTERN = new RegExp(
  String.raw`(?<!\p{L})(?:(?:${PHONE_ABBREVIATIONS})\.?:?|(?:${PHONE_NOUNS}):) ?[+(]{0,2}\p{Nd}(?:(?!\. )[\p{Zs}\p{Pd}()/._]{0,4}\p{Nd}){4,}`,
  'giu',
);
// After a country code or an area code, any characters but letters can separate the digits.
const PREFIXED_PHONE_PATTERN =
  /(?<![\p{Nd}.,])\(?(?:\+\d\d|0[1-9]\d)(?:[^\p{L}\p{Nd}]{0,4}\p{Nd}){6,}/gu;
const EMAIL_CHARACTER = String.raw`[^\s,،;:!?()<>@]`;
const EMAIL_DOMAIN = String.raw`(?:[\p{L}\d-]+(?:\.| ?[([]dot[)\]] ?))+\p{L}{2,}`;
const EMAIL_SUFFIXES = [
  `@+${EMAIL_CHARACTER}+`,
  String.raw` ?(?:@|[([]at[)\]]) ?${EMAIL_DOMAIN}`, // mara @ example.org, mara(at)example.org
  String.raw` at (?:gmail|gmx|hotmail|icloud|outlook|web|yahoo)\.\p{L}+`,
].join('|');
const EMAIL_PATTERN = new RegExp(
  String.raw`(?<!${EMAIL_CHARACTER})${EMAIL_CHARACTER}+(?:${EMAIL_SUFFIXES})+`,
  'giu',
);

function countDigits(digitSequence) {
  return digitSequence.match(/\p{Nd}/gu).length;
}

// digitSequence starts at `index` of `text`.
function isPhoneNumber(digitSequence, index, text) {
  return (
    countDigits(digitSequence) >= MIN_PHONE_DIGIT_COUNT &&
    !DATE_RANGE_PATTERN.test(convertToAsciiDigits(digitSequence)) &&
    !CURRENCY_SUFFIX_PATTERN.test(text.slice(index + digitSequence.length))
  );
}

function findPhoneLinks(text) {
  return [...text.matchAll(DIGIT_SEQUENCE_PATTERN)]
    .filter(({ 0: value, index }) => isPhoneNumber(value, index, text))
    .filter(([value]) => countDigits(value) <= MAX_PHONE_DIGIT_COUNT)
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

// Returns the URLs and e-mail addresses, in the format of findLinks.
export function findWebLinks(text) {
  return findLinkifyMatches(text, { defaultProtocol: 'https' }).filter(
    ({ value }) => !JOINED_SENTENCES_PATTERN.test(value),
  );
}

// Returns { type: 'url' | 'email' | 'phone', value, href, start, end } in text order.
export function findLinks(text) {
  const webLinks = findWebLinks(text);
  const phoneLinks = findPhoneLinks(text).filter(phoneLink =>
    webLinks.every(
      ({ start, end }) => phoneLink.end <= start || phoneLink.start >= end,
    ),
  );
  return [...webLinks, ...phoneLinks].sort(
    (left, right) => left.start - right.start,
  );
}

// Also removes the invisible characters and brackets that enclosed them.
export function removeContactDetails(text) {
  return text
    .replace(/[\p{Bidi_Control}\u00AD\u200B\u2060]/gu, '')
    .replace(/[＠＋]/g, character => character.normalize('NFKC'))
    .replace(EMAIL_PATTERN, '')
    .replace(LABELLED_PHONE_PATTERN, '')
    .replace(DIGIT_SEQUENCE_PATTERN, (value, index, remainingText) =>
      isPhoneNumber(value, index, remainingText) ? '' : value,
    )
    .replace(PREFIXED_PHONE_PATTERN, '')
    .replace(/\(\s*\)|<\s*>/g, '');
}
