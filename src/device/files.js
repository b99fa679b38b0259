import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import { getDialogResult } from './documentDialog';
import {
  convertPathToUri,
  convertUriToPath,
  sanitizeFileName,
} from './filePaths';

const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

const { fs } = BlobUtil;

// Callers keep relative paths, because the iOS container path changes on
// update. The subdirectory keeps them apart from the files of libraries.
function getAbsolutePath(path) {
  return `${fs.dirs.DocumentDir}/files/${path}`;
}

async function deleteIfExists(absolutePath) {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

async function createParentDirectory(absolutePath) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects for an existing directory. A check before the call would
    // race with a concurrent write to the same directory.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

async function runWithTemporaryPath(callback) {
  const temporaryPath = `${fs.dirs.CacheDir}/${generateUuid()}`;
  try {
    return await callback(temporaryPath);
  } finally {
    await deleteIfExists(temporaryPath);
  }
}

// The file at `path` is replaced only after writeContent(temporaryPath) succeeds.
function replaceFile(path, writeContent) {
  return runWithTemporaryPath(async temporaryPath => {
    await writeContent(temporaryPath);

    const absolutePath = getAbsolutePath(path);
    await createParentDirectory(absolutePath);
    // On iOS, mv rejects when the destination exists.
    await deleteIfExists(absolutePath);
    await fs.mv(temporaryPath, absolutePath);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(absolutePath);
    }
  });
}

// The library's `timeout` option does not cover the response body on Android.
async function waitForDownload(task) {
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => task.cancel(), DOWNLOAD_IDLE_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await task.progress(restartTimer);
  } finally {
    clearTimeout(timer);
  }
}

// Copies instead of moving, so localFile stays usable if a later step fails.
export async function storeFile({ uri, name, type, sizeBytes }, path) {
  await replaceFile(path, temporaryPath =>
    fs.cp(convertUriToPath(uri), temporaryPath),
  );
  return { path, name, type, sizeBytes };
}

export async function getFileUri(path) {
  return convertPathToUri(getAbsolutePath(path));
}

// Returns the paths of the direct children of `directory`.
export async function listFiles(directory) {
  const absolutePath = getAbsolutePath(directory);
  if (!(await fs.isDir(absolutePath))) {
    return [];
  }
  const fileNames = await fs.ls(absolutePath);
  return fileNames.map(fileName => `${directory}/${fileName}`);
}

export function deleteFile(path) {
  return deleteIfExists(getAbsolutePath(path));
}

export async function createUploadPart({ path, name, type }) {
  // fetch would report a missing file as a network error, which is retried.
  if (!(await fs.exists(getAbsolutePath(path)))) {
    const error = new Error(`No stored file at path ${path}`);
    error.code = 'file_missing';
    throw error;
  }
  return { uri: await getFileUri(path), name, type };
}

export function downloadFile({ url, headers, path }) {
  return replaceFile(path, async temporaryPath => {
    const response = await waitForDownload(
      BlobUtil.config({ path: temporaryPath }).fetch('GET', url, headers),
    );
    // The library resolves for every status and saves the error body.
    const { status } = response.info();
    if (status < 200 || status > 299) {
      const error = new Error(`GET ${url} returned status ${status}`);
      error.status = status;
      throw error;
    }
  });
}

// Opens the system's save dialog. Returns false when the user cancels it.
export function exportFile({ path, name, type }) {
  return runWithTemporaryPath(async temporaryDirectory => {
    // iOS ignores the fileName option and uses the name of the source file.
    const fileName = sanitizeFileName(name);
    const sourcePath = `${temporaryDirectory}/${fileName}`;
    await fs.mkdir(temporaryDirectory);
    await fs.cp(getAbsolutePath(path), sourcePath);

    const document = await getDialogResult(
      saveDocuments({
        sourceUris: [convertPathToUri(sourcePath)],
        fileName,
        mimeType: type,
        copy: true,
      }),
    );
    if (document?.error) {
      throw new Error(`saveDocuments failed for ${path}: ${document.error}`);
    }
    return document !== null;
  });
}
