import { getMediaSource } from './api/mediaApi';
import { ApiError } from './ApiError';
import { getFileExtension } from './attachmentFiles';

// Without a status, the device cannot tell a network error from a full disk.
function getErrorCode(status) {
  if (!status) {
    return 'download_failed';
  }
  return status === 404 ? 'not_found' : 'server_error';
}

// Keeps downloaded media in `directory`. A `file` is { fileKey, mimeType }.
export function createFileDownloads({ files, http, directory }) {
  const downloadsByPath = new Map();
  let isClosed = false;

  function getPath({ fileKey, mimeType }) {
    return `${directory}/${fileKey}.${getFileExtension(mimeType)}`;
  }

  async function downloadIfAbsent(fileKey, path) {
    const storedPaths = await files.listFiles(directory);
    if (storedPaths.includes(path)) {
      return;
    }
    await files
      .downloadFile({ ...getMediaSource(http, fileKey), path })
      .catch(cause => {
        throw new ApiError({
          status: cause.status,
          code: getErrorCode(cause.status),
          message: `Download of fileKey ${fileKey} failed: ${cause.message}`,
          cause,
        });
      });
    // A download can finish after sign-out has deleted the user's directory.
    if (isClosed) {
      await files.deleteFile(path);
      const message = `Session ended during the download of fileKey ${fileKey}`;
      throw new ApiError({ code: 'aborted', message });
    }
  }

  return {
    // Resolves to the file's path. Concurrent calls share one download.
    async downloadFile(file) {
      const path = getPath(file);
      if (!downloadsByPath.has(path)) {
        const download = downloadIfAbsent(file.fileKey, path).finally(() =>
          downloadsByPath.delete(path),
        );
        downloadsByPath.set(path, download);
      }
      await downloadsByPath.get(path);
      return path;
    },

    deleteFile: file => files.deleteFile(getPath(file)),

    async clearDirectory({ retainedFiles = [] } = {}) {
      const retainedPaths = retainedFiles.map(getPath);
      const storedPaths = await files.listFiles(directory);
      await Promise.all(
        storedPaths
          .filter(path => !retainedPaths.includes(path))
          .map(path => files.deleteFile(path)),
      );
    },

    close() {
      isClosed = true;
    },
  };
}
