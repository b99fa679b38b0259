import { createStore } from 'zustand';
import { ignoreError } from '../services/asyncTasks';
import { createRecordStorage } from '../services/recordStorage';

// Entries never expire, so a new version must still read every older one.
const QUEUE_FORMAT_VERSION = 1;

function addUploadStatus(attachment) {
  return {
    ...attachment,
    uploadStatus: attachment.key ? 'uploaded' : 'pending',
  };
}

// Returns a zustand store of one user's unsent entries, oldest first.
export function createQueueStore({ storage, namespace }) {
  const store = createStore(() => ({ entries: [] }));
  const records = createRecordStorage({
    storage,
    namespace,
    version: QUEUE_FORMAT_VERSION,
  });
  let lastPosition = 0;

  function getEntry(entryId) {
    return store.getState().entries.find(({ id }) => id === entryId);
  }

  function setEntries(getNewEntries) {
    store.setState(({ entries }) => ({ entries: getNewEntries(entries) }));
  }

  // A full disk must not stop the sending. If the write fails, the next start
  // repeats an upload or a request, which the entry's id makes harmless.
  async function updateEntry(entryId, changes) {
    const entry = getEntry(entryId);
    if (!entry) {
      return;
    }
    const newEntry = { ...entry, ...changes };
    setEntries(entries =>
      entries.map(item => (item === entry ? newEntry : item)),
    );
    await records.saveRecord(entryId, newEntry).catch(ignoreError);
  }

  return {
    ...store,
    getEntry,
    updateEntry,
    close: records.close,

    async loadEntries() {
      const entries = Object.values(await records.loadRecordsById());
      entries.sort((a, b) => a.position - b.position);
      lastPosition = entries.at(-1)?.position ?? 0;
      store.setState({ entries });
    },

    // The entry enters the state only after it is on disk.
    async addEntry({ photos, files, ...fields }) {
      lastPosition += 1;
      const entry = {
        ...fields,
        photos: photos.map(addUploadStatus),
        files: files.map(addUploadStatus),
        position: lastPosition,
        createdAt: new Date().toISOString(),
        status: 'pending',
        error: null,
      };
      await records.saveRecord(entry.id, entry);
      setEntries(entries => [...entries, entry]);
    },

    async updateAttachment(entryId, path, changes) {
      const entry = getEntry(entryId);
      const applyChanges = attachment =>
        attachment.path === path ? { ...attachment, ...changes } : attachment;
      if (entry) {
        await updateEntry(entryId, {
          photos: entry.photos.map(applyChanges),
          files: entry.files.map(applyChanges),
        });
      }
    },

    async removeEntry(entryId) {
      setEntries(entries => entries.filter(({ id }) => id !== entryId));
      await records.removeRecord(entryId);
    },
  };
}
