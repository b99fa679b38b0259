import { createStore } from 'zustand';
import { ignoreError } from '../services/asyncTasks';
import { createFileDownloads } from '../services/fileDownloads';
import { createRecordStorage } from '../services/recordStorage';

const SAVED_DOCUMENT_FORMAT_VERSION = 1;

/**
 * Returns a zustand store of the documents that one user can read offline.
 * `namespace` is the prefix of their storage keys and the directory of their files.
 */
export function createSavedDocumentStore({ storage, files, http, namespace }) {
  const store = createStore(() => ({ documentsById: {} }));
  const records = createRecordStorage({
    storage,
    namespace,
    version: SAVED_DOCUMENT_FORMAT_VERSION,
  });
  const downloads = createFileDownloads({ files, http, directory: namespace });

  function getDocuments() {
    return Object.values(store.getState().documentsById);
  }

  return {
    ...store,
    getDocuments,

    async loadDocuments() {
      store.setState({ documentsById: await records.loadRecordsById() });
      await downloads
        .clearDirectory({ retainedFiles: getDocuments() })
        .catch(ignoreError);
    },

    // Resolves to the path of the document's file. A saved one needs no network.
    async saveDocument(document) {
      const path = await downloads.downloadFile(document);
      if (!store.getState().documentsById[document.id]) {
        await records.saveRecord(document.id, document);
        store.setState(({ documentsById }) => ({
          documentsById: { ...documentsById, [document.id]: document },
        }));
      }
      return path;
    },

    // A file that cannot be deleted now is deleted at the next start.
    async removeDocument(document) {
      await records.removeRecord(document.id);
      const documentsById = { ...store.getState().documentsById };
      delete documentsById[document.id];
      store.setState({ documentsById });
      const isFileShared = getDocuments().some(
        ({ fileKey }) => fileKey === document.fileKey,
      );
      if (!isFileShared) {
        await downloads.deleteFile(document).catch(ignoreError);
      }
    },

    close() {
      downloads.close();
      return records.close();
    },
  };
}
