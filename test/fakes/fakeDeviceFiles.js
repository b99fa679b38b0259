import { Buffer, File } from 'node:buffer';

// A 64 x 48 pixel image of one colour.
const JPEG_BYTES = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAYH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AlAGso8AAAAAAAAAAAAAAAAAAAAAB/9k=',
  'base64',
);
const PDF_BYTES = Buffer.from(
  [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ].join('\n'),
);

const STORED_URI_PREFIX = 'file:///documents/';

// Returns the in-memory `device.files` and the test controls that belong to it.
export function createFakeFiles({ assertOnline, assertStorageAvailable }) {
  const temporaryBytesByUri = new Map();
  const storedBytesByPath = new Map();
  const exportedFiles = [];

  function readBytes(uri) {
    const bytes =
      temporaryBytesByUri.get(uri) ??
      storedBytesByPath.get(uri.replace(STORED_URI_PREFIX, ''));
    if (!bytes) {
      throw Object.assign(new Error(`No file at uri ${uri}`), {
        code: 'file_missing',
      });
    }
    return bytes;
  }

  function createLocalFile({ name, type, bytes, sizeBytes = bytes.length }) {
    const uri = `file:///cache/${temporaryBytesByUri.size}/${encodeURIComponent(name)}`;
    temporaryBytesByUri.set(uri, bytes);
    return { uri, name, type, sizeBytes };
  }

  function getStoredPaths() {
    return [...storedBytesByPath.keys()];
  }

  function getDescendantPaths(directory) {
    return getStoredPaths().filter(path => path.startsWith(`${directory}/`));
  }

  const files = {
    async storeFile({ uri, name, type, sizeBytes }, path) {
      assertStorageAvailable();
      storedBytesByPath.set(path, readBytes(uri));
      return { path, name, type, sizeBytes };
    },
    async getFileUri(path) {
      return STORED_URI_PREFIX + path;
    },
    async listFiles(directory) {
      const segmentCount = directory.split('/').length + 1;
      const childPaths = getDescendantPaths(directory).map(path =>
        path.split('/').slice(0, segmentCount).join('/'),
      );
      return [...new Set(childPaths)];
    },
    async deleteFile(path) {
      for (const storedPath of [path, ...getDescendantPaths(path)]) {
        storedBytesByPath.delete(storedPath);
      }
    },
    async createUploadPart({ path, name, type }) {
      // React Native's FormData percent-encodes the file name.
      return new File(
        [readBytes(STORED_URI_PREFIX + path)],
        encodeURIComponent(name),
        { type },
      );
    },
    async downloadFile({ url, headers, path }) {
      assertOnline();
      const response = await fetch(url, { headers });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (!response.ok) {
        const { status } = response;
        throw Object.assign(new Error(`GET ${url} returned status ${status}`), {
          status,
        });
      }
      assertStorageAvailable();
      storedBytesByPath.set(path, bytes);
    },
    async exportFile({ path, name, type }) {
      exportedFiles.push({
        name,
        type,
        bytes: readBytes(STORED_URI_PREFIX + path),
      });
      return true;
    },
  };

  const fileControls = {
    createPhoto: overrides =>
      createLocalFile({
        name: 'photo.jpg',
        type: 'image/jpeg',
        bytes: JPEG_BYTES,
        ...overrides,
      }),
    createPdf: overrides =>
      createLocalFile({
        name: 'document.pdf',
        type: 'application/pdf',
        bytes: PDF_BYTES,
        ...overrides,
      }),
    readBytes,
    getStoredPaths,
    getExportedFiles: () => [...exportedFiles],
  };

  return { files, fileControls };
}
