import { fetchBlob } from './localFiles';

const DATABASE_NAME = 'domelda-preview';
const STORE_NAME = 'files';

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

// Resolves with the request's result after its transaction has committed.
async function runRequest(createRequest) {
  const database = await openDatabase();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
    database.close();
  });
}

function findBlob(path) {
  return runRequest(store => store.get(path));
}

async function downloadFile({ url, headers, path }) {
  const blob = await fetchBlob(url, { headers });
  await runRequest(store => store.put(blob, path));
}

async function storeFile({ uri, name, type, sizeBytes }, path) {
  await downloadFile({ url: uri, path });
  return { path, name, type, sizeBytes };
}

// As on the phone, a missing file has a URI too, which fails to load.
async function getFileUri(path) {
  return URL.createObjectURL((await findBlob(path)) ?? new Blob());
}

async function listDescendantPaths(directory) {
  const paths = await runRequest(store => store.getAllKeys());
  return paths.filter(path => path.startsWith(`${directory}/`));
}

async function listFiles(directory) {
  const childDepth = directory.split('/').length + 1;
  const paths = await listDescendantPaths(directory);
  return [...new Set(paths.map(path => path.split('/', childDepth).join('/')))];
}

async function deleteFile(path) {
  for (const filePath of [path, ...(await listDescendantPaths(path))]) {
    await runRequest(store => store.delete(filePath));
  }
}

async function createUploadPart({ path, name, type }) {
  const blob = await findBlob(path);
  if (!blob) {
    throw Object.assign(new Error(`No file exists at path ${path}`), {
      code: 'file_missing',
    });
  }
  // React Native percent-encodes the file name of a form part.
  return new File([blob], encodeURIComponent(name), { type });
}

async function exportFile({ path, name }) {
  const link = document.createElement('a');
  Object.assign(link, { href: await getFileUri(path), download: name });
  link.click();
  return true;
}

export const files = {
  storeFile,
  getFileUri,
  listFiles,
  deleteFile,
  createUploadPart,
  downloadFile,
  exportFile,
};
