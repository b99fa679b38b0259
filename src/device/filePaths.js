// react-native-blob-util takes plain paths. The other libraries take and
// return percent-encoded file URIs.
const FILE_URI_PREFIX = 'file://';

export function convertPathToUri(absolutePath) {
  return (
    FILE_URI_PREFIX + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

export function convertUriToPath(fileUri) {
  return decodeURIComponent(fileUri.replace(FILE_URI_PREFIX, ''));
}

// Returns a single path segment for a file name that a user chose.
export function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\]/g, '_');
}
