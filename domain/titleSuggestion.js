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

const GREETING = `^(?:${GREETINGS})`;
const PUNCTUATION = String.raw`,،!:\n`;
// "Sehr geehrte Damen und Herren," has an addressee of up to four words.
const GREETING_WITH_ADDRESSEE_PATTERN = new RegExp(
  `${GREETING}((?: +[^ ${PUNCTUATION}]+){1,4}) *([${PUNCTUATION}]\\s*)`,
  'iu',
);
const GREETING_PATTERN = new RegExp(`${GREETING}[\\s.${PUNCTUATION}]+`, 'iu');
const ADDRESSEE_PATTERN =
  /^ +(?:\p{Lu}\S*(?: +(?:\p{Lu}\S*|und|and|or|e))*|zusammen|all|there|everyone|team|a tutti|(?:liebe[rs]?|signor[aei]?|sig\.\S*) .*)$/u;

// In "Hallo die Heizung ist kalt, ..." the words before the comma are the report.
// They are an addressee only when they are a name, or end in a comma and a line break.
function removeGreeting(text) {
  const match = text.match(GREETING_WITH_ADDRESSEE_PATTERN);
  if (match) {
    const [salutation, addressee, separator] = match;
    if (ADDRESSEE_PATTERN.test(addressee) || /^[,،] *\n/.test(separator)) {
      return text.slice(salutation.length);
    }
  }
  return text.replace(GREETING_PATTERN, '');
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
  const title = formatTitle(removeGreeting(text));
  return countCodePoints(title) >= TITLE_LENGTH.min ? title : formatTitle(text);
}
