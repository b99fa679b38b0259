import { createLocalFile, fetchBlob } from './localFiles';

const PHOTO_LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

function openFileDialog({ accept, multiple }) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple });
    input.onchange = () =>
      resolve([...input.files].map(file => createLocalFile(file, file.name)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function pickPhotos(maxCount) {
  const localFiles = await openFileDialog({
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  return localFiles.slice(0, maxCount);
}

async function compressPhoto(uri) {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const scale = Math.min(
    1,
    PHOTO_LONG_EDGE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return createLocalFile(blob, 'photo.jpg');
}

async function pickDocument(mimeTypes) {
  const [localFile] = await openFileDialog({
    accept: mimeTypes.join(','),
    multiple: false,
  });
  return localFile ?? null;
}

export const photos = { pickPhotos, compressPhoto };
export const documents = { pickDocument };
