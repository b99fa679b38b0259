import { array, mixed, setLocale } from 'yup';
import { normalizeLanguageTag } from '../languages.js';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../limits.js';
import { convertToAsciiDigits } from '../numbers.js';
import { countCodePoints, normalizeLine, normalizeText } from '../text.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]"\\]+@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;
const PHONE_PATTERN = /^\(?\+?(\d[ ()/.\p{Pd}]*){3,20}$/u;
const URL_PATTERN =
  /^https?:\/\/[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]\S*)?$/iu;
const LANGUAGE_PATTERN = /^[a-z]{2,3}(-[A-Za-z]{2,4})?$/;
const DATE_PATTERN = /^2\d{3}-\d\d-\d\d$/;
// Contacts apps wrap copied values in invisible direction marks.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

export const REQUIRED_ERROR = { code: 'required' };
const INVALID_ERROR = { code: 'invalid' };

setLocale({
  mixed: {
    required: REQUIRED_ERROR,
    notNull: REQUIRED_ERROR,
    notType: INVALID_ERROR,
    oneOf: INVALID_ERROR,
  },
});

export function isUuid(value) {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

// Fields extend mixed() because yup's string(), number() and boolean() call
// toString on their input, which throws for the JSON value { "toString": 1 }.
function buildTypedField(typeName, parseString) {
  return mixed(value => typeof value === typeName).transform(value =>
    typeof value === 'string' ? parseString(value) : value,
  );
}

// A blank string becomes null, so only a nullable() field accepts it.
function buildStringField(normalize) {
  return buildTypedField('string', value => normalize(value) || null);
}

function buildRule(error, test) {
  return { name: error.code, message: error, skipAbsent: true, test };
}

function buildPatternRule(code, pattern) {
  return buildRule({ code }, value => pattern.test(value));
}

function removeFormatCharacters(text) {
  return normalizeLine(text.replace(FORMAT_CHARACTER_PATTERN, ''));
}

export function buildTextField({ min = 1, max }, normalize = normalizeText) {
  return buildStringField(normalize)
    .test(
      buildRule(
        { code: 'too_short', min },
        value => countCodePoints(value) >= min,
      ),
    )
    .test(
      buildRule(
        { code: 'too_long', max },
        value => countCodePoints(value) <= max,
      ),
    );
}

export function buildLineField(length) {
  return buildTextField(length, normalizeLine);
}

// Spaces are part of a password. NFC makes an accented letter equal on all keyboards.
export function buildPasswordField(length) {
  return buildTextField(length, value => value.normalize('NFC'));
}

export function buildIdField(...extraValues) {
  return buildStringField(value => value.toLowerCase()).test(
    buildRule(
      INVALID_ERROR,
      value => isUuid(value) || extraValues.includes(value),
    ),
  );
}

export function buildEnumField(values) {
  return buildStringField(normalizeLine).oneOf(values);
}

export function buildEmailField() {
  return buildTextField({ max: 254 }, value =>
    removeFormatCharacters(value).toLowerCase(),
  ).test(buildPatternRule('invalid_email', EMAIL_PATTERN));
}

export function buildPhoneField() {
  return buildTextField({ max: 40 }, value =>
    convertToAsciiDigits(removeFormatCharacters(value)),
  )
    .test(buildPatternRule('invalid_phone', PHONE_PATTERN))
    .nullable();
}

function addMissingScheme(value) {
  const url = normalizeLine(value);
  return url === '' || url.includes('://') ? url : `https://${url}`;
}

export function buildUrlField() {
  return buildTextField({ max: 500 }, addMissingScheme)
    .test(buildPatternRule('invalid_url', URL_PATTERN))
    .nullable();
}

export function buildLanguageField() {
  return buildStringField(normalizeLanguageTag).test(
    buildPatternRule('invalid', LANGUAGE_PATTERN),
  );
}

function isCalendarDate(value) {
  return (
    DATE_PATTERN.test(value) && new Date(value).toJSON()?.slice(0, 10) === value
  );
}

export function buildDateField() {
  return buildStringField(normalizeLine).test(
    buildRule(INVALID_ERROR, isCalendarDate),
  );
}

export function buildIntegerField({ min, max }) {
  return buildTypedField('number', value =>
    value.trim() === '' ? null : Number(value),
  ).test(
    buildRule(
      { code: 'out_of_range', min, max },
      value => Number.isInteger(value) && value >= min && value <= max,
    ),
  );
}

export function buildBooleanField() {
  return buildTypedField('boolean', value =>
    ['true', 'false'].includes(value) ? value === 'true' : value,
  );
}

// Accepts an array or a comma-separated string, and drops repeated items.
export function buildListField(itemField, max) {
  return array(itemField.required())
    .transform(value => (typeof value === 'string' ? splitList(value) : value))
    .transform(value => (Array.isArray(value) ? [...new Set(value)] : value))
    .max(max, { code: 'too_many', max });
}

function splitList(text) {
  return text.split(/[,;،]/).map(normalizeLine).filter(Boolean);
}

export const PAGE_FIELDS = {
  cursor: buildLineField({ max: 4000 }).nullable(),
  limit: buildIntegerField({ min: 1, max: MAX_PAGE_SIZE }).default(
    DEFAULT_PAGE_SIZE,
  ),
};

export const SEARCH_PAGE_FIELDS = {
  ...PAGE_FIELDS,
  search: buildLineField({ max: 200 }).nullable(),
};
