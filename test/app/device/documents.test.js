import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { pickDocument } from '../../../src/device/documents';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: () => ({ UTType: 'com.adobe.pdf' }),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { stat: jest.fn() } }));

const MIME_TYPES = ['application/pdf'];
const DOCUMENT = {
  uri: 'content://downloads/1',
  name: 'Abrechnung Müller 100%.pdf',
  type: 'application/pdf',
  size: 2048,
};
const LOCAL_URI = 'file:///cache/Abrechnung%20M%C3%BCller%20100%25.pdf';

beforeEach(() => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }]);
  BlobUtil.fs.stat.mockResolvedValue({ size: 2048 });
});

test('returns a local copy under the original name', async () => {
  expect(await pickDocument(MIME_TYPES)).toEqual({
    uri: LOCAL_URI,
    name: DOCUMENT.name,
    type: 'application/pdf',
    sizeBytes: 2048,
  });
});

test('filters by the type identifiers of the platform', async () => {
  await pickDocument(MIME_TYPES);

  const expectedType = Platform.select({
    android: 'application/pdf',
    ios: 'com.adobe.pdf',
  });
  expect(pick).toHaveBeenLastCalledWith({ type: [expectedType] });
});

test('measures the local copy when size is null', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);

  const { sizeBytes } = await pickDocument(MIME_TYPES);

  expect(BlobUtil.fs.stat).toHaveBeenLastCalledWith(`/cache/${DOCUMENT.name}`);
  expect(sizeBytes).toBe(2048);
});

test('uses defaults when name and type are null', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, name: null, type: null }]);

  expect(await pickDocument(MIME_TYPES)).toMatchObject({
    name: 'document',
    type: 'application/octet-stream',
  });
});

test('returns null on cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument(MIME_TYPES)).toBeNull();
});

test('rejects when the picker fails', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValue(error);

  await expect(pickDocument(MIME_TYPES)).rejects.toBe(error);
});

test('rejects when reading the document is denied', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'Permission denial' },
  ]);

  await expect(pickDocument(MIME_TYPES)).rejects.toThrow('Permission denial');
});
