import { v4 as createUuid } from 'uuid';
import { uploadMedia } from './api/mediaApi';
import { ApiError, throwStorageFullError } from './ApiError';
import { ignoreError } from './asyncTasks';

// iOS cannot show an image file that has no extension.
const EXTENSIONS_BY_MIME_TYPE = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

export function getFileExtension(mimeType) {
  return EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'bin';
}

/**
 * Keeps picked files in `directory`, because the OS empties the cache directory
 * that pickers write to. `getOwners` returns the drafts and queue entries.
 */
export function createAttachmentFiles({ files, http, directory, getOwners }) {
  function getPaths(owner) {
    return [...owner.photos, ...owner.files].flatMap(({ path }) => path ?? []);
  }

  // A file that cannot be deleted now is deleted at the next start.
  async function deleteIfUnreferenced(paths) {
    const referencedPaths = new Set(getOwners().flatMap(getPaths));
    await Promise.all(
      paths
        .filter(path => !referencedPaths.has(path))
        .map(path => files.deleteFile(path).catch(ignoreError)),
    );
  }

  function storeAttachment(localFile) {
    const extension = getFileExtension(localFile.type);
    return files
      .storeFile(localFile, `${directory}/${createUuid()}.${extension}`)
      .catch(throwStorageFullError);
  }

  // Resolves to the media key.
  async function uploadAttachment(storedFile) {
    const { path, sizeBytes } = storedFile;
    const uploadPart = await files.createUploadPart(storedFile).catch(cause => {
      const message = `Attachment at path ${path} cannot be read`;
      throw new ApiError({ code: 'file_missing', message, cause });
    });
    const { key } = await uploadMedia(http, { uploadPart, sizeBytes });
    return key;
  }

  return {
    storeAttachment,
    uploadAttachment,

    async uploadLocalFile(localFile) {
      const storedFile = await storeAttachment(localFile);
      try {
        return await uploadAttachment(storedFile);
      } finally {
        await deleteIfUnreferenced([storedFile.path]);
      }
    },

    deleteEntryFiles: entry => deleteIfUnreferenced(getPaths(entry)),

    // Call only before screens mount: an open form can hold a file in its state.
    async deleteUnreferencedFiles() {
      await deleteIfUnreferenced(await files.listFiles(directory));
    },
  };
}
