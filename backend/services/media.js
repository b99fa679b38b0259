import { randomUUID } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { IMAGE_MIME_TYPES, PDF_MIME_TYPE } from '@domelda/domain';
import { fileTypeFromFile } from 'file-type';
import { convertImage } from '../images/convertImage.js';
import { findVisibleMedia, insertMedia } from '../models/mediaModel.js';
import { normalizeFileName } from '../utils/fileNames.js';
import {
  HttpError,
  buildInputError,
  requireRecord,
} from '../utils/HttpError.js';

async function detectMimeType(path) {
  const { mime } = (await fileTypeFromFile(path)) ?? {};
  if (![...IMAGE_MIME_TYPES, PDF_MIME_TYPE].includes(mime)) {
    throw new HttpError(
      'unsupported_file_type',
      `file has the type ${mime ?? 'unknown'}; the supported types are JPEG, PNG, WebP and PDF`,
    );
  }
  return mime;
}

// Replaces the received file with its variants.
async function writeVariants(file, mimeType, stagingDirectory) {
  if (mimeType === PDF_MIME_TYPE) {
    await rename(file.path, join(stagingDirectory, 'full'));
    return { sizeBytes: file.sizeBytes };
  }
  const imageFields = await convertImage(file, mimeType, stagingDirectory);
  await rm(file.path);
  return imageFields;
}

// `file` is { path, fileName, sizeBytes }, and is the only entry of stagingDirectory.
export async function storeUpload(
  { database, mediaStore },
  user,
  file,
  stagingDirectory,
) {
  const mimeType = await detectMimeType(file.path);
  const media = {
    key: randomUUID(),
    orgId: user.orgId,
    uploadedBy: user.id,
    fileName: normalizeFileName(file.fileName, mimeType),
    mimeType,
    ...(await writeVariants(file, mimeType, stagingDirectory)),
  };
  // The row comes first: after a crash, the cleanup job finds a row without
  // files, but would never find files without a row.
  await insertMedia(database, media);
  await mediaStore.commitStagingDirectory(stagingDirectory, media.key);
  return media;
}

// Returns { variant, mimeType, fileName } of the stored file to serve for `media`.
export function selectVariant(media, size) {
  const isReduced = media.hasPhotoVariant && !media.isDocumentFile;
  const variant = size ?? (isReduced ? 'photo' : 'full');
  const mimeType = variant === 'full' ? media.mimeType : 'image/jpeg';
  return {
    variant,
    mimeType,
    fileName: normalizeFileName(media.fileName, mimeType),
  };
}

// Returns { stream, sizeBytes, mimeType, fileName }.
export async function openMedia({ database, mediaStore }, user, key, size) {
  const media = requireRecord(
    await findVisibleMedia(database, user, key),
    'Media',
  );
  if (size && media.mimeType === PDF_MIME_TYPE) {
    throw buildInputError({ size: { code: 'invalid' } });
  }
  const { variant, mimeType, fileName } = selectVariant(media, size);
  return { ...(await mediaStore.openFile(key, variant)), mimeType, fileName };
}
