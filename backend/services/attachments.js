import { IMAGE_MIME_TYPES, PDF_MIME_TYPE } from '@domelda/domain';
import { listMedia, lockVisibleMedia } from '../models/mediaModel.js';
import { buildInputError, requireReference } from '../utils/HttpError.js';
import { selectVariant } from './media.js';

function assertKeysMatch(mediaRows, fieldName, keys, mimeTypes) {
  for (const key of keys) {
    const media = requireReference(
      mediaRows.find(row => row.key === key),
      fieldName,
    );
    if (!mimeTypes.includes(media.mimeType)) {
      throw buildInputError({ [fieldName]: { code: 'invalid' } });
    }
  }
}

// `database` must be the transaction that stores the keys: its locks keep the
// cleanup job from deleting them before the commit.
export async function assertAttachmentsUsable(
  database,
  user,
  { photoKeys = [], fileKeys = [] },
) {
  const keys = [...photoKeys, ...fileKeys];
  if (keys.length === 0) {
    return;
  }
  const mediaRows = await lockVisibleMedia(database, user, keys);
  assertKeysMatch(mediaRows, 'photoKeys', photoKeys, IMAGE_MIME_TYPES);
  assertKeysMatch(mediaRows, 'fileKeys', fileKeys, [PDF_MIME_TYPE]);
}

// Returns the mailer's `attachments` for keys that a ticket or message holds.
export async function listEmailAttachments({ database, mediaStore }, keys) {
  const mediaRows = await listMedia(database, keys);
  return mediaRows.map(media => {
    const { variant, mimeType, fileName } = selectVariant(media);
    return {
      filename: fileName,
      contentType: mimeType,
      path: mediaStore.getFilePath(media.key, variant),
    };
  });
}
