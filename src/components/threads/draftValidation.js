import {
  MAX_FILE_COUNT,
  MAX_PHOTO_COUNT,
  createMessageSchema,
  validateInput,
} from '@domelda/domain';
import i18n from '../../locales/i18n';
import { getFieldErrorText } from '../../utils/errorText';

const TEXT_SCHEMA = createMessageSchema.pick(['text']);

// Returns why the server would refuse the draft, or null. Attachments have no
// keys before their upload, so the schema cannot count them; forwarding can exceed their limits.
export function getDraftErrorText({ text, photos, files }) {
  if (photos.length > MAX_PHOTO_COUNT) {
    return i18n.t('threads:composer.tooManyPhotos', { max: MAX_PHOTO_COUNT });
  }
  if (files.length > MAX_FILE_COUNT) {
    return i18n.t('threads:composer.tooManyFiles', { max: MAX_FILE_COUNT });
  }
  if (text.trim() === '') {
    return null;
  }
  const { fieldErrors } = validateInput(TEXT_SCHEMA, { text });
  return fieldErrors ? getFieldErrorText(fieldErrors.text) : null;
}
