import {
  isKnownType,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { getDialogResult } from './documentDialog';
import { convertUriToPath, sanitizeFileName } from './filePaths';
import { waitForPickerDismissal } from './pickerDismissal';

const DEFAULT_FILE_NAME = 'document';
const DEFAULT_MIME_TYPE = 'application/octet-stream';

// The iOS picker filters by uniform type identifier, not by MIME type.
function getPickerType(mimeType) {
  return Platform.OS === 'ios'
    ? isKnownType({ kind: 'mimeType', value: mimeType }).UTType
    : mimeType;
}

export async function pickDocument(mimeTypes) {
  const document = await getDialogResult(
    pick({ type: mimeTypes.map(getPickerType) }),
  );
  await waitForPickerDismissal();
  if (document === null) {
    return null;
  }

  // Android returns a content:// URI whose read permission is temporary.
  const name = document.name ?? DEFAULT_FILE_NAME;
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: sanitizeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${name}: ${copy.copyError}`);
  }

  // document.size is null for some cloud storage providers.
  const { size } = await BlobUtil.fs.stat(convertUriToPath(copy.localUri));
  return {
    uri: copy.localUri,
    name,
    type: document.type ?? DEFAULT_MIME_TYPE,
    sizeBytes: size,
  };
}
