import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { compressPhoto, pickPhotos } from '../../../src/device/photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const ASSET = {
  uri: 'file:///cache/1.heic',
  fileName: '1.heic',
  type: 'image/heic',
  fileSize: 3000,
};
const RESIZED_IMAGE = { uri: 'file:///cache/2.jpg', name: '2.jpg', size: 500 };

afterEach(() => {
  jest.useRealTimers();
});

describe('pickPhotos', () => {
  test('returns a local file for each asset', async () => {
    launchImageLibrary.mockResolvedValueOnce({ assets: [ASSET] });

    expect(await pickPhotos(5)).toEqual([
      { uri: ASSET.uri, name: '1.heic', type: 'image/heic', sizeBytes: 3000 },
    ]);
  });

  test('converts the type image/jpg to image/jpeg', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ ...ASSET, type: 'image/jpg' }],
    });

    expect(await pickPhotos(5)).toMatchObject([{ type: 'image/jpeg' }]);
  });

  test('returns maxCount photos when the picker ignores its limit', async () => {
    launchImageLibrary.mockResolvedValueOnce({ assets: [ASSET, ASSET, ASSET] });

    expect(await pickPhotos(2)).toHaveLength(2);
  });

  test('returns no photos on cancel', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    expect(await pickPhotos(5)).toEqual([]);
  });

  test('waits for the dismissal animation on iOS only', async () => {
    jest.useFakeTimers();
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
    const handleResult = jest.fn();

    pickPhotos(5).then(handleResult);
    await jest.advanceTimersByTimeAsync(500);

    expect(handleResult).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  });

  test('rejects with permission_denied when access is denied', async () => {
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });

    await expect(pickPhotos(5)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('rejects with the message of any other failure', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      errorCode: 'others',
      errorMessage: 'Activity error',
    });

    await expect(pickPhotos(5)).rejects.toThrow('Activity error');
  });
});

describe('compressPhoto', () => {
  test('returns the resized image as a local JPEG file', async () => {
    ImageResizer.createResizedImage.mockResolvedValueOnce(RESIZED_IMAGE);

    expect(await compressPhoto(ASSET.uri)).toEqual({
      uri: RESIZED_IMAGE.uri,
      name: '2.jpg',
      type: 'image/jpeg',
      sizeBytes: 500,
    });
  });

  test('requests a JPEG of at most 1,600 pixels without metadata', async () => {
    ImageResizer.createResizedImage.mockResolvedValueOnce(RESIZED_IMAGE);

    await compressPhoto(ASSET.uri);

    const [, width, height, format, , , , keepMeta, options] =
      ImageResizer.createResizedImage.mock.lastCall;
    expect({ width, height, format, keepMeta, ...options }).toEqual({
      width: 1600,
      height: 1600,
      format: 'JPEG',
      keepMeta: false,
      mode: 'contain',
      onlyScaleDown: true,
    });
  });

  test('rejects when the image cannot be decoded', async () => {
    ImageResizer.createResizedImage.mockRejectedValueOnce(
      new Error('Error decoding image file'),
    );

    await expect(compressPhoto(ASSET.uri)).rejects.toThrow('decoding');
  });
});
