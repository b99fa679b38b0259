import { join } from 'node:path';
import sharp from 'sharp';
import { uploadFile } from '../../test/helpers/mediaFixtures.js';

async function uploadSamplePhoto(user, name) {
  const drawingPath = join(import.meta.dirname, 'drawings', `${name}.svg`);
  return uploadFile(
    user,
    await sharp(drawingPath).jpeg().toBuffer(),
    `${name}.jpg`,
  );
}

// Returns the media keys. Each name is that of a file in drawings/.
export function uploadSamplePhotos(user, names = []) {
  return Promise.all(names.map(name => uploadSamplePhoto(user, name)));
}
