import { normalizeLine } from '@domelda/domain';

const EXTENSIONS_BY_MIME_TYPE = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/webp': ['.webp'],
};
const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|webp|hei[cf])$/i;
// The output of encodeURIComponent, in which multer has already decoded %22.
const PERCENT_ENCODED_PATTERN = /^[\w.!~*'()%"-]+$/;
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}]/gu;
const MAX_BASE_NAME_LENGTH = 120;
const DEFAULT_BASE_NAME = 'file';

// React Native percent-encodes a part's file name; browsers and curl do not.
export function decodeFileName(partFileName) {
  if (!PERCENT_ENCODED_PATTERN.test(partFileName)) {
    return partFileName;
  }
  try {
    return decodeURIComponent(partFileName);
  } catch {
    // The percent sign is literal, as in 100%.pdf.
    return partFileName;
  }
}

// Returns a name that is safe to save under, with an extension that matches mimeType.
export function normalizeFileName(fileName, mimeType) {
  const safeName = normalizeLine(
    fileName
      .normalize('NFC')
      .replace(INVISIBLE_CHARACTER_PATTERN, '')
      .replace(/[/\\]/g, '_'),
  );
  const baseName = [...safeName.replace(EXTENSION_PATTERN, '')]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('');
  const givenExtension = safeName.match(EXTENSION_PATTERN)?.[0];
  const validExtensions = EXTENSIONS_BY_MIME_TYPE[mimeType];
  const extension = validExtensions.includes(givenExtension?.toLowerCase())
    ? givenExtension
    : validExtensions[0];
  return `${baseName || DEFAULT_BASE_NAME}${extension}`;
}
