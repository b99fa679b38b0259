// Users omit punctuation and German capitalises nouns, so the word after a greeting can be
// the report: "Hallo Wasserschaden!". A word is removed only where the text marks it as a name.

// Adjectives such as "dear": the next word is always the addressee.
const ADJECTIVE_GREETINGS = [
  'dear',
  'sehr geehrte[rs]?|liebe[rs]?',
  'gentil[ei]|gentilissim[aeio]|egregi[aeo]?|spettabile|car[aio]',
  'say[ıi]n',
  'szanown[aiy]',
  'шановн(?:ий|а|і)',
  'уважаем(?:ый|ая|ые)',
  'عزيزت?ي',
].join('|');

const GREETINGS = [
  ADJECTIVE_GREETINGS,
  'hello+|hi+|hey+|good (?:morning|afternoon|evening|day)|to whom it may concern',
  'hallo+|moin|servus|grüezi|grü(?:ß|ss) gott|guten (?:tag|morgen|abend)',
  'salve|ciao|buon ?giorno|buona ?sera|buon pomeriggio',
  'merhaba(?:lar)?|selam(?:lar|[üu]n ?aleyk[üu]m)?|g[üu]nayd[ıi]n|[iİ]yi (?:g[üu]nler|ak[şs]amlar)|kolay gelsin',
  'dzie[ńn] dobry|dobry wiecz[óo]r|witam(?: serdecznie)?|cześć',
  'добрий (?:день|вечір|ранок)|доброго (?:дня|вечора|ранку)|вітаю|привіт',
  'здравствуйте|добрый (?:день|вечер)|доброе утро|привет',
  'السلام عليكم(?: ورحمة الله(?: وبركاته)?)?|(?:مرحب|[أا]هل)(?:اً|ًا|ا)|صباح الخير|مساء الخير|تحية طيبة',
  'bonjour|bonsoir|hola|buenos días|buenas tardes|bună ziua',
].join('|');

const GROUPS = [
  'sirs? ?(?:or|/) ?madam|(?:property )?manage(?:r|ment)(?: team)?|team',
  'damen und herren|zusammen|hausverwaltung(?:s-?team)?',
  'a tutti',
  'państw[ou]',
  'керуюча компаніє|управляющая компания',
].join('|');
// These can also start a sentence: "Hello there is a leak".
const AMBIGUOUS_GROUPS = 'all|there|everyone|всім|всем';
const HONORIFICS_BEFORE_NAME = String.raw`frau|herr|[fh]r\.|(?:mrs?|ms|dr|prof)\.?|sig\.(?:ra)?|dott\.(?:ssa)?`;
const HONORIFICS_AFTER_NAME = 'han[ıi]m|bey';
// These need no name: "buongiorno signora perdita in bagno".
const STANDALONE_HONORIFICS =
  'sir|madam|signor[ae]?|panie?|пан[еі]|[أا]ستاذة?|سيدة?';

const WORD = String.raw`\p{L}[\p{L}\p{M}'’-]*`;
const CAPITALISED_WORD = String.raw`\p{Lu}\p{Ll}[\p{L}'’-]*`;
const WORD_END = String.raw`(?![\p{L}\p{M}\p{N}'’-])`;
// Spaces, punctuation, emoji, a smiley, and a dash that is not a minus sign.
const SEPARATOR = String.raw`(?:[\s.;),،!:\p{So}\p{Sk}]|\uFE0F|\p{Pd}[\s)])`;

function buildPrefixPattern(source, flags = 'iu') {
  return new RegExp(`^(?:${source})${WORD_END}`, flags);
}

const GREETING_PATTERN = new RegExp(
  `^${SEPARATOR}*(${GREETINGS})(${SEPARATOR}+)`,
  'iu',
);
const ADJECTIVE_GREETING_PATTERN = buildPrefixPattern(ADJECTIVE_GREETINGS);
const SEPARATORS_PATTERN = new RegExp(`^${SEPARATOR}+`, 'u');
const CLAUSE_END_PATTERN = /^ *[,،!.:\n]/;
const CONJUNCTION_PATTERN = /^ (?:und|and|e|&) /i;

// The first match counts. Under the `i` flag \p{Lu} also matches lower case.
const ADDRESSEE_PATTERNS = [
  buildPrefixPattern(GROUPS),
  buildPrefixPattern(`(?:${AMBIGUOUS_GROUPS})(?= *[,!.\n])`),
  buildPrefixPattern(
    `(?:(?:${HONORIFICS_BEFORE_NAME}) )+(?:v[ao]n (?:de[nr] )?)?${WORD}`,
  ),
  buildPrefixPattern(`${WORD} (?:${HONORIFICS_AFTER_NAME})`),
  buildPrefixPattern(
    `(?:[Ss]ignor[ae]?|[Pp]anie?|[Пп]ан[еі]) ${CAPITALISED_WORD}`,
    'u',
  ),
  buildPrefixPattern(`(?:${STANDALONE_HONORIFICS})(?: ${WORD}(?=[,،]))?`),
  // A first name and a patronymic.
  buildPrefixPattern(
    `${CAPITALISED_WORD} ${CAPITALISED_WORD}(?:[ое]вич|[оеії]вн[ао])`,
    'u',
  ),
  // The first line of a letter: "Hi Anna,".
  buildPrefixPattern(`${CAPITALISED_WORD}(?=, *\n)`, 'u'),
];
const WORD_PATTERN = buildPrefixPattern(WORD);
// English capitalises no noun, so "Smith" in "Dear John Smith," is a name.
const ENGLISH_SALUTATION_PATTERN = new RegExp(
  `^(?:Dear(?: M(?:rs?|s)\\.?)?|(?:Hello|Hi) M(?:rs?|s)\\.?)(?: ${CAPITALISED_WORD}){2},`,
  'u',
);

// Returns the addressees that `text` starts with, or '' if it starts with none.
function findAddressees(text) {
  const pattern = ADDRESSEE_PATTERNS.find(candidate => candidate.test(text));
  if (!pattern) {
    return '';
  }
  const [addressee] = text.match(pattern);
  const remainingText = text.slice(addressee.length);
  const [conjunction] = remainingText.match(CONJUNCTION_PATTERN) ?? [];
  const otherAddressees =
    conjunction && findAddressees(remainingText.slice(conjunction.length));
  return otherAddressees
    ? addressee + conjunction + otherAddressees
    : addressee;
}

function removeFirstSalutation(text) {
  if (ENGLISH_SALUTATION_PATTERN.test(text)) {
    return text.replace(ENGLISH_SALUTATION_PATTERN, '');
  }
  const [match, greeting, separator] = text.match(GREETING_PATTERN);
  const remainingText = text.slice(match.length);
  const isSameClause = !CLAUSE_END_PATTERN.test(separator);
  const addressees = findAddressees(remainingText);
  if (!addressees) {
    return isSameClause && ADJECTIVE_GREETING_PATTERN.test(greeting)
      ? remainingText.replace(WORD_PATTERN, '')
      : remainingText;
  }
  // "Hallo, Frau Weber!" addresses her; "Hallo, Frau Weber ist gestürzt" is about her.
  const report = remainingText.slice(addressees.length);
  return isSameClause || CLAUSE_END_PATTERN.test(report)
    ? report
    : remainingText;
}

// Removes the leading greetings and their addressees. "Hallo, guten Tag," is two greetings.
export function removeSalutations(text) {
  let remainingText = text;
  while (GREETING_PATTERN.test(remainingText)) {
    remainingText = removeFirstSalutation(remainingText).replace(
      SEPARATORS_PATTERN,
      '',
    );
  }
  return remainingText;
}
