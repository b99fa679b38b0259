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

  // A file that cannot be deleted now is deleted at the next start.
  function deleteUnreferencedFiles() {
    return downloads
      .deleteFiles({ retainedFiles: getDocuments() })
      .catch(ignoreError);
  }

  return {
    ...store,
    getDocuments,

    async loadDocuments() {
      store.setState({ documentsById: await records.loadRecordsById() });
      await deleteUnreferencedFiles();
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

    async removeDocument(documentId) {
      await records.removeRecord(documentId);
      const { [documentId]: removedDocument, ...documentsById } =
        store.getState().documentsById;
      store.setState({ documentsById });
      await deleteUnreferencedFiles();
    },

    close() {
      downloads.close();
      return records.close();
    },
  };
}
