import { findWebLinks } from '@domelda/domain';

// The capture group makes split() return the emoji at the odd indexes.
const EMOJI_PATTERN = /((?:\p{RGI_Emoji}|\p{Extended_Pictographic})+)/v;
// Chinese and Japanese put no space between a URL and the next clause.
const FULL_WIDTH_PUNCTUATION_PATTERN = /[，。、！？；）]/;

function splitAtLinks(text) {
  const segments = [];
  let startIndex = 0;
  for (const { value, start } of findWebLinks(text)) {
    const [link] = value.split(FULL_WIDTH_PUNCTUATION_PATTERN);
    segments.push(
      { type: 'prose', text: text.slice(startIndex, start) },
      { type: 'link', text: link },
    );
    startIndex = start + link.length;
  }
  return [...segments, { type: 'prose', text: text.slice(startIndex) }];
}

// Returns { type, text } segments whose texts concatenate to `text`. The type
// is 'emoji', 'link' (a URL or an e-mail address) or 'prose'.
export function splitIntoSegments(text) {
  return text
    .split(EMOJI_PATTERN)
    .flatMap((part, index) =>
      index % 2 === 1 ? { type: 'emoji', text: part } : splitAtLinks(part),
    );
}

export function isTranslatableSegment({ type, text }) {
  return type === 'prose' && /\p{L}/u.test(text);
}
