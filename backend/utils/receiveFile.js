import { promisify } from 'node:util';
import { MAX_DOCUMENT_BYTES } from '@domelda/domain';
import multer from 'multer';
import { decodeFileName } from './fileNames.js';
import { HttpError, buildInputError } from './HttpError.js';

const MULTIPART_LIMITS = {
  fileSize: MAX_DOCUMENT_BYTES,
  files: 1,
  parts: 10,
  fieldSize: 1024,
};

function convertMultipartError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new HttpError(
      'file_too_large',
      `file exceeds ${MAX_DOCUMENT_BYTES} bytes`,
    );
  }
  // A failed system call is a fault of the disk, not of the request.
  if (error.syscall) {
    return error;
  }
  return new HttpError(
    'invalid_input',
    `The body must be multipart with one file in the field file: ${error.message}`,
    { file: { code: 'invalid' } },
  );
}

// Streams the multipart field `file` into outputDirectory. Returns { path, fileName, sizeBytes }.
export async function receiveFile(request, response, outputDirectory) {
  const parseMultipart = multer({
    dest: outputDirectory,
    defParamCharset: 'utf8',
    limits: MULTIPART_LIMITS,
  }).single('file');
  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    throw convertMultipartError(error);
  }
  if (!request.file) {
    throw buildInputError({ file: { code: 'required' } });
  }
  const { path, originalname, size } = request.file;
  return { path, fileName: decodeFileName(originalname), sizeBytes: size };
}
