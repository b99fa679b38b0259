import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import * as files from '../../../src/device/files';

jest.mock('react-native-blob-util', () => require('./blobUtilMock'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));

const FILE_NAME = 'Abrechnung Müller 100%.pdf';
const FILE_PATH = 'documents/1.pdf';
const DOWNLOAD = {
  url: 'https://domelda.example.org/media/1',
  headers: { Authorization: 'Bearer token-1' },
  path: FILE_PATH,
};

const { dirs } = BlobUtil.fs;
let containerDirectory;

beforeEach(async () => {
  jest.clearAllMocks();
  containerDirectory = await mkdtemp(`${tmpdir()}/domelda device `);
  dirs.DocumentDir = `${containerDirectory}/Documents`;
  dirs.CacheDir = `${containerDirectory}/Caches`;
  await mkdir(dirs.CacheDir);
});

afterEach(async () => {
  jest.useRealTimers();
  await rm(containerDirectory, { recursive: true });
});

async function createLocalFile(content = 'content') {
  const path = `${containerDirectory}/${FILE_NAME}`;
  await writeFile(path, content);
  return {
    uri: pathToFileURL(path).href,
    name: FILE_NAME,
    type: 'application/pdf',
    sizeBytes: content.length,
  };
}

async function createStoredFile(content) {
  return files.storeFile(await createLocalFile(content), FILE_PATH);
}

async function readStoredFile() {
  return readFile(fileURLToPath(await files.getFileUri(FILE_PATH)), 'utf8');
}

// Writes `body` as the library does. The test then settles the returned task.
async function startDownload(body) {
  const task = {};
  const response = new Promise((resolve, reject) => {
    task.finishWithStatus = status => resolve({ info: () => ({ status }) });
    task.failWithError = reject;
  });
  response.cancel = () => task.failWithError(new Error('canceled'));
  response.progress = listener => {
    task.emitProgress = listener;
    return response;
  };
  task.fetch = jest.fn(() => response);
  BlobUtil.config.mockReturnValueOnce({ fetch: task.fetch });

  const result = files.downloadFile(DOWNLOAD);
  await writeFile(BlobUtil.config.mock.lastCall[0].path, body);
  return { task, result };
}

describe('storeFile', () => {
  test('returns a relative path', async () => {
    expect(await createStoredFile('content')).toEqual({
      path: FILE_PATH,
      name: FILE_NAME,
      type: 'application/pdf',
      sizeBytes: 7,
    });
  });

  test('keeps the content after the local file is deleted', async () => {
    const localFile = await createLocalFile('content');
    await files.storeFile(localFile, FILE_PATH);

    await rm(fileURLToPath(localFile.uri));

    expect(await readStoredFile()).toBe('content');
  });

  test('replaces an existing file', async () => {
    await createStoredFile('first');

    await createStoredFile('second');

    expect(await readStoredFile()).toBe('second');
  });

  test('stores files concurrently in a new directory', async () => {
    const localFile = await createLocalFile();
    const paths = ['queue/1/a.pdf', 'queue/1/b.pdf', 'queue/1/c.pdf'];

    await Promise.all(paths.map(path => files.storeFile(localFile, path)));

    expect((await files.listFiles('queue/1')).sort()).toEqual(paths);
  });

  test('sets the backup exclusion on iOS only', async () => {
    await createStoredFile();

    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledTimes(
      Platform.select({ android: 0, ios: 1 }),
    );
  });

  test('rejects when the disk is full', async () => {
    jest.spyOn(BlobUtil.fs, 'cp').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(createStoredFile()).rejects.toThrow('ENOSPC');
  });
});

describe('deleteFile', () => {
  test('deletes a directory with its files', async () => {
    await createStoredFile();

    await files.deleteFile('documents');

    expect(await files.listFiles('documents')).toEqual([]);
  });

  test('resolves for a missing path', async () => {
    await expect(files.deleteFile(FILE_PATH)).resolves.toBeUndefined();
  });
});

describe('createUploadPart', () => {
  test('returns the uri, name and type of the stored file', async () => {
    const part = await files.createUploadPart(await createStoredFile());

    expect(part).toEqual({
      uri: await files.getFileUri(FILE_PATH),
      name: FILE_NAME,
      type: 'application/pdf',
    });
  });

  test('rejects with file_missing for a deleted file', async () => {
    const storedFile = await createStoredFile();
    await files.deleteFile(FILE_PATH);

    await expect(files.createUploadPart(storedFile)).rejects.toMatchObject({
      code: 'file_missing',
    });
  });
});

describe('downloadFile', () => {
  test('stores the response body of the authenticated request', async () => {
    const { task, result } = await startDownload('body');

    task.finishWithStatus(200);
    await result;

    expect(task.fetch).toHaveBeenCalledWith(
      'GET',
      DOWNLOAD.url,
      DOWNLOAD.headers,
    );
    expect(await readStoredFile()).toBe('body');
  });

  test('rejects a 404 without replacing the stored file', async () => {
    await createStoredFile('content');
    const { task, result } = await startDownload('Not found');

    task.finishWithStatus(404);

    await expect(result).rejects.toMatchObject({ status: 404 });
    expect(await readStoredFile()).toBe('content');
  });

  test('leaves no partial file after a lost connection', async () => {
    const { task, result } = await startDownload('partial');

    task.failWithError(new Error('Download interrupted'));

    await expect(result).rejects.toThrow('Download interrupted');
    expect(await readdir(containerDirectory, { recursive: true })).toEqual([
      'Caches',
    ]);
  });

  test('is cancelled after 30 seconds without data', async () => {
    jest.useFakeTimers();
    const { result } = await startDownload('partial');

    jest.advanceTimersByTime(30_000);

    await expect(result).rejects.toThrow('canceled');
  });

  test('continues beyond 30 seconds while data arrives', async () => {
    jest.useFakeTimers();
    const { task, result } = await startDownload('body');

    jest.advanceTimersByTime(20_000);
    task.emitProgress();
    jest.advanceTimersByTime(20_000);
    task.finishWithStatus(200);

    await expect(result).resolves.toBeUndefined();
  });
});

describe('exportFile', () => {
  test.each([
    [FILE_NAME, FILE_NAME],
    ['Abrechnung 2026/27.pdf', 'Abrechnung 2026_27.pdf'],
  ])('saves %p under the name %p', async (name, expectedName) => {
    saveDocuments.mockResolvedValueOnce([{ error: null }]);

    const isSaved = await files.exportFile({
      ...(await createStoredFile()),
      name,
    });

    const [{ fileName, sourceUris }] = saveDocuments.mock.lastCall;
    expect(isSaved).toBe(true);
    expect(fileName).toBe(expectedName);
    expect(basename(fileURLToPath(sourceUris[0]))).toBe(expectedName);
  });

  test('returns false on cancel', async () => {
    saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await files.exportFile(await createStoredFile())).toBe(false);
  });

  test('rejects when writing to the destination is denied', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: 'Permission denial' }]);

    await expect(files.exportFile(await createStoredFile())).rejects.toThrow(
      'Permission denial',
    );
  });
});
