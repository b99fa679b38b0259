import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { HttpError } from '../utils/HttpError.js';
import {
  MAX_IMAGE_PIXELS,
  encodeVariants,
  exceedsPhotoLimits,
  readImageHeader,
} from './encodeVariants.js';

const ENCODER_PATH = fileURLToPath(
  new URL('encoderProcess.js', import.meta.url),
);
const ENCODER_TIMEOUT_MS = 60_000;
// sharp's errors have no code.
const PIXEL_LIMIT_ERROR_PATTERN = /exceeds pixel limit/;
const SYSTEM_ERROR_PATTERN = /system error: .*/;

let encoderQueue = Promise.resolve();

async function runEncoderProcess(inputPath, outputDirectory) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [ENCODER_PATH, inputPath, outputDirectory],
    {
      timeout: ENCODER_TIMEOUT_MS,
      env: {
        ...process.env,
        TMPDIR: outputDirectory,
        VIPS_DISC_THRESHOLD: '10m',
      },
    },
  );
  return JSON.parse(stdout);
}

// Decoding a large image takes tens of megabytes, which malloc keeps for each
// thread afterwards. A child process returns them on exit, and one runs at a time.
function enqueueEncoderProcess(inputPath, outputDirectory) {
  const result = encoderQueue.then(() =>
    runEncoderProcess(inputPath, outputDirectory),
  );
  encoderQueue = Promise.allSettled([result]);
  return result;
}

async function needsEncoderProcess({ path, sizeBytes }, mimeType) {
  // libvips allocates a whole frame to read the header of a WebP file.
  if (mimeType === 'image/webp') {
    return true;
  }
  const { width, height } = await readImageHeader(path);
  return exceedsPhotoLimits({ width, height, size: sizeBytes });
}

function convertEncoderError(error) {
  if (error instanceof HttpError || error.syscall) {
    return error;
  }
  if (error.signal) {
    return new HttpError(
      'service_unavailable',
      `The image encoder ended with ${error.signal}`,
    );
  }
  if (PIXEL_LIMIT_ERROR_PATTERN.test(error.message)) {
    return new HttpError(
      'image_too_large',
      `The image exceeds ${MAX_IMAGE_PIXELS} pixels`,
    );
  }
  const systemError = error.message.match(SYSTEM_ERROR_PATTERN)?.[0];
  if (systemError) {
    return new HttpError(
      'service_unavailable',
      `The image encoder failed with ${systemError}`,
    );
  }
  return new HttpError('invalid_image', 'The image is truncated or corrupt');
}

// Runs encodeVariants on an uploaded file, and turns its failures into HTTP errors.
export async function convertImage(file, mimeType, outputDirectory) {
  try {
    if (await needsEncoderProcess(file, mimeType)) {
      return await enqueueEncoderProcess(file.path, outputDirectory);
    }
    return await encodeVariants(file.path, outputDirectory);
  } catch (error) {
    throw convertEncoderError(error);
  }
}
