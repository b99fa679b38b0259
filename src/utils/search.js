import { buildSearchText } from '@domelda/domain';

// True if `texts` contain every word of `search`, ignoring case and accents.
export function matchesSearch(texts, search) {
  const searchableText = buildSearchText(...texts);
  return buildSearchText(search)
    .split(' ')
    .every(word => searchableText.includes(word));
}
