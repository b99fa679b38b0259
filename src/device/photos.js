import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_PHOTO_EDGE_PIXELS } from '@domelda/domain';
import { launchImageLibrary } from 'react-native-image-picker';
import { waitForPickerDismissal } from './pickerDismissal';

const JPEG_MIME_TYPE = 'image/jpeg';
const JPEG_QUALITY = 80;

function convertAssetToLocalFile(asset) {
  return {
    uri: asset.uri,
    name: asset.fileName,
    // iOS reports image/jpg, which is not a registered MIME type.
    type: asset.type === 'image/jpg' ? JPEG_MIME_TYPE : asset.type,
    sizeBytes: asset.fileSize,
  };
}

export async function pickPhotos(maxCount) {
  const { assets, didCancel, errorCode, errorMessage } =
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
  await waitForPickerDismissal();
  if (didCancel) {
    return [];
  }
  if (errorCode) {
    const error = new Error(
      `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
    );
    error.code = errorCode === 'permission' ? 'permission_denied' : errorCode;
    throw error;
  }
  // Android versions without the system photo picker ignore selectionLimit.
  return assets.slice(0, maxCount).map(convertAssetToLocalFile);
}

// Converts any format that the system decodes, including HEIC, to an upright
// JPEG without metadata. The result is in the cache directory.
export async function compressPhoto(uri) {
  const rotationDegrees = 0;
  const outputDirectory = null;
  const keepMetadata = false;
  const image = await ImageResizer.createResizedImage(
    uri,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_PHOTO_EDGE_PIXELS,
    'JPEG',
    JPEG_QUALITY,
    rotationDegrees,
    outputDirectory,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return {
    uri: image.uri,
    name: image.name,
    type: JPEG_MIME_TYPE,
    sizeBytes: image.size,
  };
}
