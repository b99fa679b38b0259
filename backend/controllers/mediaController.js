import { pipeline } from 'node:stream/promises';
import { getMediaSchema } from '@domelda/domain';
import { openMedia, storeUpload } from '../services/media.js';
import { HttpError } from '../utils/HttpError.js';
import { parseInput, parsePathId } from '../utils/parseInput.js';
import { receiveFile } from '../utils/receiveFile.js';

async function receiveMedia(request, response) {
  const { context, user } = request;
  const stagingDirectory = await context.mediaStore.createStagingDirectory();
  try {
    const file = await receiveFile(request, response, stagingDirectory);
    return await storeUpload(context, user, file, stagingDirectory);
  } catch (error) {
    await context.mediaStore.deleteStagingDirectory(stagingDirectory);
    throw error;
  }
}

export async function uploadMedia(request, response) {
  const { key, mimeType, sizeBytes } = await receiveMedia(request, response);
  response.status(201).json({ key, mimeType, sizeBytes });
}

export async function downloadMedia(request, response) {
  const key = parsePathId(request);
  const { size } = parseInput(getMediaSchema, request.query);
  const file = await openMedia(request.context, request.user, key, size);
  response
    .attachment(file.fileName)
    .set({ 'Content-Type': file.mimeType, 'Content-Length': file.sizeBytes });
  try {
    await pipeline(file.stream, response);
  } catch (error) {
    // Any error but a failed read means that the client closed the connection.
    if (error.syscall === 'read') {
      request.context.logger.error(
        { error, key },
        'Reading a media file failed',
      );
    }
  }
}

// A full, read-only or unmounted media directory is temporary, so clients retry.
export function convertFileSystemError(error, request, response, next) {
  next(
    error.syscall
      ? new HttpError(
          'service_unavailable',
          `Storage is unavailable: ${error.syscall} failed with ${error.code}`,
        )
      : error,
  );
}
