import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@domelda/domain';
import sharp from 'sharp';
import { HttpError } from '../utils/HttpError.js';

// Admits the photos of 48, 50 and 64-megapixel phone cameras.
const MAX_IMAGE_PIXELS = 70_000_000;
const THUMBNAIL_EDGE_PIXELS = 320;
const MAX_THUMBNAIL_BYTES = 30_000;
const THUMBNAIL_QUALITY = 72;
const ENCODER_OPTIONS_BY_FORMAT = {
  // Optimised Huffman tables would keep the whole image in memory.
  jpeg: { quality: 85, optimiseCoding: false },
  png: { adaptiveFiltering: true },
  webp: { quality: 85, effort: 1 },
};
// sharp's errors have no code.
const WRITE_ERROR_PATTERN = /unable to open for write|write error/;

// Each file is decoded once, so the cache of libvips would only hold memory.
sharp.cache(false);

let largeImageQueue = Promise.resolve();

// Bounds memory: this process converts one large image at a time.
function enqueueLargeImage(convertImage) {
  const conversion = largeImageQueue.then(convertImage);
  largeImageQueue = Promise.allSettled([conversion]);
  return conversion;
}

function resizeImage(path, edgePixels) {
  return sharp(path)
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

async function encodeThumbnail(path, quality = THUMBNAIL_QUALITY) {
  const thumbnail = await resizeImage(path, THUMBNAIL_EDGE_PIXELS)
    .jpeg({ quality })
    .toBuffer();
  return thumbnail.length < MAX_THUMBNAIL_BYTES
    ? thumbnail
    : encodeThumbnail(path, Math.floor(quality / 2));
}

function exceedsPhotoEdge({ width, height }) {
  return Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS;
}

async function readImageHeader(path) {
  const header = await sharp(path, { limitInputPixels: false }).metadata();
  if (header.width * header.height > MAX_IMAGE_PIXELS) {
    throw new HttpError(
      'image_too_large',
      `The image has ${header.width} × ${header.height} pixels; the maximum is ${MAX_IMAGE_PIXELS} in total`,
    );
  }
  return header;
}

async function encodeVariants(inputPath, { format }, outputDirectory) {
  const fullPath = join(outputDirectory, 'full');
  const photoPath = join(outputDirectory, 'photo');
  // The default failOn also rejects the harmless warnings that some cameras cause.
  const fullImage = await sharp(inputPath, { failOn: 'truncated' })
    .autoOrient()
    .toFormat(format, ENCODER_OPTIONS_BY_FORMAT[format])
    .toFile(fullPath);

  const hasPhotoVariant =
    exceedsPhotoEdge(fullImage) || fullImage.size > MAX_PHOTO_BYTES;
  if (hasPhotoVariant) {
    await resizeImage(fullPath, MAX_PHOTO_EDGE_PIXELS).jpeg().toFile(photoPath);
  }
  const thumbnail = await encodeThumbnail(
    hasPhotoVariant ? photoPath : fullPath,
  );
  await writeFile(join(outputDirectory, 'thumbnail'), thumbnail);
  return { sizeBytes: fullImage.size, hasPhotoVariant };
}

function convertImageError(error) {
  if (error instanceof HttpError || error.syscall) {
    return error;
  }
  return WRITE_ERROR_PATTERN.test(error.message)
    ? new HttpError(
        'service_unavailable',
        'The image could not be written to the media directory',
      )
    : new HttpError('invalid_image', 'The image is truncated or corrupt');
}

// Writes upright copies without metadata to outputDirectory: `full`, `thumbnail` and,
// if `full` exceeds the photo limits, `photo`. Returns { sizeBytes, hasPhotoVariant }.
export async function writeImageVariants(inputPath, outputDirectory) {
  try {
    const header = await readImageHeader(inputPath);
    const convertImage = () =>
      encodeVariants(inputPath, header, outputDirectory);
    return await (exceedsPhotoEdge(header)
      ? enqueueLargeImage(convertImage)
      : convertImage());
  } catch (error) {
    throw convertImageError(error);
  }
}
