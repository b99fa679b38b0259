import { MAX_DOCUMENT_BYTES, MAX_PHOTO_BYTES } from '@domelda/domain';
import i18n from '../locales/i18n';
import { formatFileSize } from './formatters';

// error.message is never shown: it is technical English.
export function getErrorText(error) {
  return i18n.t([`errors:codes.${error.code}`, 'errors:unknown'], {
    maxPhotoSize: formatFileSize(MAX_PHOTO_BYTES),
    maxDocumentSize: formatFileSize(MAX_DOCUMENT_BYTES),
  });
}

export function getFieldErrorText({ code, min, max }) {
  return i18n.t([`errors:fields.${code}`, 'errors:fields.invalid'], {
    min,
    max,
    count: max ?? min,
  });
}
