function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

// True if `texts` contain every word of `search`, ignoring case and accents.
export function matchesSearch(texts, search) {
  const searchableText = foldText(texts.join(' '));
  return foldText(search)
    .split(' ')
    .every(word => searchableText.includes(word));
}
