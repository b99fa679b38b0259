export function countCodePoints(text) {
  return [...text].length;
}

// PostgreSQL rejects NUL in a text value.
export function normalizeText(text) {
  return text.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();
}

export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ');
}
