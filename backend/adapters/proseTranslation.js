import {
  isTranslatableSegment,
  splitIntoSegments,
} from '../utils/textSegments.js';

// Captures a segment's leading punctuation, its words, and its trailing spaces
// and opening brackets. The engine would drop the first and the last.
const SEGMENT_EDGES_PATTERN =
  /^((?:[\s:;!?)\]>，。、！？；）]|[.,](?!\d))*)(.*[^\s([<])(.*)$/su;
// A word that holds a digit is a code, such as an IBAN, and keeps its case.
const WORD_PATTERN = /(?<![\p{L}\d])\p{L}+(?![\p{L}\d])/gu;
const SENTENCE_START_PATTERN = /(?<=^[\p{P}\s]*|[.!?]\s+|\n)\p{Ll}/gu;

// Most keyboards have no capital ß.
function isAllCapitals(text) {
  return !/[^\P{L}\p{Lu}ß]/u.test(text);
}

function convertToSentenceCase(text, language) {
  return text
    .replace(WORD_PATTERN, word => word.toLocaleLowerCase(language))
    .replace(SENTENCE_START_PATTERN, letter =>
      letter.toLocaleUpperCase(language),
    );
}

function splitEdges(text) {
  const [, prefix, words, suffix] = text.match(SEGMENT_EDGES_PATTERN);
  return { prefix, words, suffix };
}

// The source may have no space next to a link, as in Chinese, where the target needs one.
function joinSegments(segments) {
  return segments
    .map(({ type, text }, index) => {
      if (type !== 'link') {
        return text;
      }
      const prefix = /[\p{L}\d.]$/u.test(segments[index - 1].text) ? ' ' : '';
      const suffix = /^[\p{L}\d]/u.test(segments[index + 1].text) ? ' ' : '';
      return prefix + text + suffix;
    })
    .join('');
}

// The engine corrupts URLs, drops text after an emoji and leaves capitals
// untranslated. So translateTexts(texts) is called once, with only the prose
// between the links and emoji, and must resolve to one translation for each.
export async function translateProse(text, language, translateTexts) {
  const segments = splitIntoSegments(text);
  const proseParts = segments
    .filter(isTranslatableSegment)
    .map(segment => ({ segment, ...splitEdges(segment.text) }));
  if (proseParts.length === 0) {
    return text;
  }

  const translations = await translateTexts(
    proseParts.map(({ words }) =>
      isAllCapitals(words) ? convertToSentenceCase(words, language) : words,
    ),
  );
  proseParts.forEach(({ segment, prefix, suffix }, index) => {
    segment.text = prefix + translations[index] + suffix;
  });
  return joinSegments(segments);
}
