import { createStore } from 'zustand';
import { ignoreError } from '../services/asyncTasks';
import { createRecordStorage } from '../services/recordStorage';

// Every other draft key is a thread's id.
export const NEW_TICKET_DRAFT_KEY = 'newTicket';

const DRAFT_FORMAT_VERSION = 1;
const EMPTY_DRAFT = { text: '', photos: [], files: [] };

export function selectDraft(state, draftKey) {
  return state.draftsByKey[draftKey] ?? EMPTY_DRAFT;
}

export function hasContent({ text, photos, files }) {
  return text.trim() !== '' || photos.length > 0 || files.length > 0;
}

/**
 * Returns a zustand store of one user's drafts. A draft that cannot be written
 * stays in memory; the user learns of the full disk when they send it.
 */
export function createDraftStore({ storage, namespace }) {
  const store = createStore(() => ({ draftsByKey: {} }));
  const records = createRecordStorage({
    storage,
    namespace,
    version: DRAFT_FORMAT_VERSION,
  });

  function getDraft(draftKey) {
    return selectDraft(store.getState(), draftKey);
  }

  function setDraft(draftKey, draft) {
    store.setState(({ draftsByKey }) => ({
      draftsByKey: { ...draftsByKey, [draftKey]: draft },
    }));
  }

  // `update` is an object of changes, or a function from the draft to one.
  function updateDraft(draftKey, update) {
    const draft = getDraft(draftKey);
    const changes = typeof update === 'function' ? update(draft) : update;
    const newDraft = { ...draft, ...changes };
    setDraft(draftKey, newDraft);
    records.saveRecord(draftKey, newDraft).catch(ignoreError);
  }

  function clearDraft(draftKey) {
    setDraft(draftKey, EMPTY_DRAFT);
    records.removeRecord(draftKey).catch(ignoreError);
  }

  return {
    ...store,
    getDraft,
    updateDraft,
    clearDraft,
    close: records.close,

    async loadDrafts() {
      store.setState({ draftsByKey: await records.loadRecordsById() });
    },

    // Keeps what the user added while `sentDraft` was being written to the queue.
    removeSentContent(draftKey, sentDraft) {
      const { text, photos, files } = getDraft(draftKey);
      const remainder = {
        text: text.startsWith(sentDraft.text)
          ? text.slice(sentDraft.text.length)
          : text,
        photos: photos.filter(photo => !sentDraft.photos.includes(photo)),
        files: files.filter(file => !sentDraft.files.includes(file)),
      };
      if (hasContent(remainder)) {
        updateDraft(draftKey, remainder);
      } else {
        clearDraft(draftKey);
      }
    },
  };
}
