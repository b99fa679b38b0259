import { removeContactDetails } from './contactDetails.js';
import { TITLE_LENGTH } from './limits.js';
import { countCodePoints, normalizeLine, normalizeText } from './text.js';

const MAX_SUGGESTION_LENGTH = 80;

const GREETINGS = [
  'dear|hello|hi|hey|good (?:morning|afternoon|evening|day)|to whom it may concern',
  'sehr geehrte[rs]?|liebe[rs]?|hallo|moin|servus|grüezi|grü(?:ß|ss) gott|guten (?:tag|morgen|abend)',
  'gentil[ei]|gentilissim[aeio]|egregi[aeo]?|spettabile|car[aio]|salve|ciao|buon ?giorno|buona ?sera',
  'sayın|merhaba(?:lar)?|selam(?:lar)?|günaydın|[iİ]yi (?:günler|akşamlar)',
  'szanown[aiy]|dzień dobry|dobry wieczór|witam|cześć',
  'шановн(?:ий|а|і)|добрий (?:день|вечір|ранок)|доброго (?:дня|ранку)|вітаю|привіт',
  'уважаем(?:ый|ая|ые)|здравствуйте|добрый (?:день|вечер)|доброе утро|привет',
  'السلام عليكم(?: ورحمة الله(?: وبركاته)?)?|مرحب(?:اً|ًا|ا)|صباح الخير|مساء الخير|تحية طيبة',
  'bonjour|bonsoir|hola|buenos días|buenas tardes|bună ziua',
].join('|');

const GROUP_ADDRESSEES =
  'damen und herren|zusammen|hausverwaltung|sirs? or madam|everyone|a tutti|państw[ou]';
const HONORIFICS = String.raw`frau|herr|[fh]r\.|(?:mrs?|ms)\.?|signora?|sig\.(?:ra)?|panie?|пан[еі]`;
const NAME_PREFIXES = String.raw`(?:dr|prof)\.?|von|van`;

const GREETING = `^(?:${GREETINGS})`;
const PUNCTUATION = String.raw`,،!:\n`;
// Spaces, punctuation, emoji, a smiley, and a dash that is not a minus sign.
const SEPARATORS = String.raw`(?:[\s.;)${PUNCTUATION}\p{So}\p{Sk}]|\uFE0F|\p{Pd}[\s)])+`;

// A greeting, with an addressee that cannot be the start of the report.
const GREETING_PATTERN = new RegExp(
  `${GREETING}(?: (?:${GROUP_ADDRESSEES}|(?:${HONORIFICS})(?: (?:${NAME_PREFIXES}))* [\\p{L}'’-]+))?${SEPARATORS}`,
  'iu',
);
const ABBREVIATION = String.raw`(?:dr|prof|dott|mrs?|ms|[fh]r|sig)\.\p{L}*`;
const WORD = `(?:${ABBREVIATION}|[^ .${PUNCTUATION}]+)`;
// A greeting, and up to five words before the next punctuation.
const SALUTATION_PATTERN = new RegExp(
  `${GREETING}((?: +${WORD}){1,5}) *(?=[${PUNCTUATION}])(${SEPARATORS})`,
  'iu',
);
const NAME_PATTERN =
  /^(?:\p{Lu}\p{Ll}\S*(?: (?:\p{Lu}\S*|und|and|or|e))*|all|there|team)$/u;
const MAX_LOWERCASE_NAME_WORD_COUNT = 3;

// In "Hallo es tropft, ..." the words before the comma are the report. They are an
// addressee when they are capitalised, or are few and end in a comma and a line break.
function isAddressee(words, separator) {
  return (
    NAME_PATTERN.test(words) ||
    (words.split(' ').length <= MAX_LOWERCASE_NAME_WORD_COUNT &&
      /^[,،] *\n/.test(separator))
  );
}

function removeFirstGreeting(text) {
  const [salutation, words, separator] = text.match(SALUTATION_PATTERN) ?? [];
  return salutation && isAddressee(normalizeLine(words), separator)
    ? text.slice(salutation.length)
    : text.replace(GREETING_PATTERN, '');
}

// "Hallo, guten Tag," is two greetings.
function removeGreetings(text) {
  const remainingText = removeFirstGreeting(text);
  return remainingText === text ? text : removeGreetings(remainingText);
}

function truncateAtWordBoundary(line) {
  const codePoints = [...line];
  if (codePoints.length <= MAX_SUGGESTION_LENGTH) {
    return line;
  }
  const spaceIndex = codePoints.lastIndexOf(' ', MAX_SUGGESTION_LENGTH);
  const endIndex =
    spaceIndex >= TITLE_LENGTH.min ? spaceIndex : MAX_SUGGESTION_LENGTH;
  return codePoints.slice(0, endIndex).join('');
}

function formatTitle(text) {
  const line = normalizeLine(removeContactDetails(normalizeLine(text)));
  const title = truncateAtWordBoundary(line).replace(/[\s,،;:.]+$/, '');
  return title.charAt(0).toUpperCase() + title.slice(1);
}

// Providers see the title, so the suggestion has no phone number or e-mail address.
// It is shorter than TITLE_LENGTH.min when the description holds nothing else.
export function suggestTitle(description) {
  const text = normalizeText(description);
  const title = formatTitle(removeGreetings(text));
  return countCodePoints(title) >= TITLE_LENGTH.min ? title : formatTitle(text);
}
