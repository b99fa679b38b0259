import { IMAGE_MIME_TYPES, PDF_MIME_TYPE } from '@domelda/domain';

const HEIC_MIME_TYPES = ['image/heic', 'image/heif'];
const PICKER_MIME_TYPES = [
  PDF_MIME_TYPE,
  ...IMAGE_MIME_TYPES,
  ...HEIC_MIME_TYPES,
];

export function removeExtension(fileName) {
  return fileName.replace(/\.[a-z]{3,4}$/i, '');
}

// Some storage providers report no MIME type, so the extension counts too.
function isHeicFile({ name, type }) {
  return HEIC_MIME_TYPES.includes(type) || /\.hei[cf]$/i.test(name);
}

// Resolves to a LocalFile, or to null on cancel. The server refuses HEIC, so
// such an image is converted to JPEG.
export async function pickDocumentFile({ documents, photos }) {
  const file = await documents.pickDocument(PICKER_MIME_TYPES);
  if (!file || !isHeicFile(file)) {
    return file;
  }
  const jpegFile = await photos.compressPhoto(file.uri);
  return { ...jpegFile, name: `${removeExtension(file.name)}.jpg` };
}
