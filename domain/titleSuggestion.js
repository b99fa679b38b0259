import { removeContactDetails } from './contactDetails.js';
import { TITLE_LENGTH } from './limits.js';
import { removeSalutations } from './salutations.js';
import { countCodePoints, normalizeLine, normalizeText } from './text.js';

const MAX_SUGGESTION_LENGTH = 80;
// What a removed contact detail leaves: ", kalt" or "kalt, , danke".
const STRAY_PUNCTUATION_PATTERN = /^[ ,،;:.]+|(?<=[,،;:.!]) [,،;.](?= )/g;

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
  const line = normalizeLine(removeContactDetails(normalizeLine(text))).replace(
    STRAY_PUNCTUATION_PATTERN,
    '',
  );
  const title = truncateAtWordBoundary(line).replace(/[\s,،;:.]+$/, '');
  return title.charAt(0).toUpperCase() + title.slice(1);
}

// Providers see the title, so the suggestion has no phone number or e-mail address.
// It is shorter than TITLE_LENGTH.min when the description holds nothing else.
export function suggestTitle(description) {
  const text = normalizeText(description);
  const title = formatTitle(removeSalutations(text));
  return countCodePoints(title) >= TITLE_LENGTH.min ? title : formatTitle(text);
}
