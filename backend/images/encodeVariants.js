import { join } from 'node:path';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@domelda/domain';
import sharp from 'sharp';

// Admits the photos of 48, 50 and 64-megapixel phone cameras.
export const MAX_IMAGE_PIXELS = 70_000_000;
const PHOTO_QUALITY = 80;
const THUMBNAIL_QUALITY = 72;
const THUMBNAIL_EDGE_PIXELS = 320;
// Under 30 KB with the response headers.
const MAX_THUMBNAIL_BYTES = 29_000;
const ENCODER_OPTIONS_BY_FORMAT = {
  // Optimised Huffman tables would keep the whole image in memory.
  jpeg: { quality: 85, optimiseCoding: false },
  png: { adaptiveFiltering: true },
  webp: { quality: 85, effort: 1 },
};

// No result is used twice, so the cache of libvips would only hold memory.
sharp.cache(false);

export function exceedsPhotoLimits({ width, height, size }) {
  return (
    Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS || size > MAX_PHOTO_BYTES
  );
}

export function readImageHeader(path) {
  return sharp(path, { limitInputPixels: MAX_IMAGE_PIXELS }).metadata();
}

async function writeUprightImage(inputPath, outputPath) {
  const { format, orientation = 1 } = await readImageHeader(inputPath);
  return sharp(inputPath, {
    // The default also rejects the harmless warnings that some cameras cause.
    failOn: 'truncated',
    // With random access, libvips rotates a large image in a temporary file.
    sequentialRead: orientation === 1,
  })
    .autoOrient()
    .toFormat(format, ENCODER_OPTIONS_BY_FORMAT[format])
    .toFile(outputPath);
}

function writeReducedJpeg(inputPath, outputPath, edgePixels, quality) {
  return sharp(inputPath)
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, optimiseCoding: false })
    .toFile(outputPath);
}

async function writeThumbnail(inputPath, outputPath, quality) {
  const { size } = await writeReducedJpeg(
    inputPath,
    outputPath,
    THUMBNAIL_EDGE_PIXELS,
    quality,
  );
  if (size >= MAX_THUMBNAIL_BYTES) {
    await writeThumbnail(inputPath, outputPath, Math.floor(quality / 2));
  }
}

// Writes upright copies without metadata to outputDirectory: `full`, `thumbnail` and,
// if `full` exceeds the photo limits, `photo`. Returns { sizeBytes, hasPhotoVariant }.
export async function encodeVariants(inputPath, outputDirectory) {
  const fullPath = join(outputDirectory, 'full');
  const photoPath = join(outputDirectory, 'photo');
  const fullImage = await writeUprightImage(inputPath, fullPath);
  const hasPhotoVariant = exceedsPhotoLimits(fullImage);
  if (hasPhotoVariant) {
    await writeReducedJpeg(
      fullPath,
      photoPath,
      MAX_PHOTO_EDGE_PIXELS,
      PHOTO_QUALITY,
    );
  }
  await writeThumbnail(
    hasPhotoVariant ? photoPath : fullPath,
    join(outputDirectory, 'thumbnail'),
    THUMBNAIL_QUALITY,
  );
  return { sizeBytes: fullImage.size, hasPhotoVariant };
}
