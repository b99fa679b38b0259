import { hasDifferentNumbers } from '@domelda/domain';

/**
 * Returns the `primary` version of `source` for this reader, and the
 * `alternatives` behind the toggle; each is { text, language }. The author reads
 * the original, with the translations that others got as alternatives.
 */
export function getTextVersions(source, { isOwn, readingLanguage }) {
  const original = { text: source.text, language: source.lang };
  if (isOwn) {
    const alternatives = Object.entries(source.translations ?? {}).map(
      ([language, text]) => ({ text, language }),
    );
    return { primary: original, alternatives };
  }
  if (!source.translatedText) {
    return { primary: original, alternatives: [] };
  }
  return {
    primary: { text: source.translatedText, language: readingLanguage },
    alternatives: [original],
  };
}

export function hasNumberMismatch({ primary, alternatives }) {
  return alternatives.some(({ text }) =>
    hasDifferentNumbers(text, primary.text),
  );
}
