import { createMessage } from '../api/messageApi';
import { createTicket } from '../api/ticketApi';

// Each attachment list of an entry, with the body field that takes its keys.
const KEY_FIELDS_BY_LIST_NAME = { photos: 'photoKeys', files: 'fileKeys' };

function getKeys(attachments) {
  return attachments.map(({ key }) => key);
}

function postEntry(http, { id, type, threadId, body, photos, files }) {
  const fields = { ...body, id, photoKeys: getKeys(photos) };
  return type === 'ticket'
    ? createTicket(http, fields)
    : createMessage(http, { ...fields, threadId, fileKeys: getKeys(files) });
}

// The error names the field but not the key, so this returns the whole list.
// A forwarded attachment has no path and cannot be uploaded again.
function findExpiredAttachments(entry, error) {
  return Object.entries(KEY_FIELDS_BY_LIST_NAME)
    .filter(([, field]) => error.fields?.[field]?.code === 'unknown_reference')
    .flatMap(([listName]) => entry[listName])
    .filter(({ path }) => path);
}

/**
 * Returns `deliverEntry(entry)`, which makes one attempt: it uploads the
 * attachments that have no key, then creates the record. It resolves to that
 * record, or to null if the entry was discarded during the uploads.
 */
export function createEntryDelivery({ http, queueStore, attachmentFiles }) {
  async function uploadAttachment(entryId, attachment) {
    const setUploadState = state =>
      queueStore.updateAttachment(entryId, attachment.path, state);
    try {
      await setUploadState({ key: null, uploadStatus: 'pending' });
      const key = await attachmentFiles.uploadAttachment(attachment);
      await setUploadState({ key, uploadStatus: 'uploaded' });
    } catch (error) {
      await setUploadState({ uploadStatus: 'failed' });
      throw error;
    }
  }

  async function uploadAndPost(entryId, attachments) {
    for (const attachment of attachments) {
      await uploadAttachment(entryId, attachment);
    }
    const entry = queueStore.getEntry(entryId);
    return entry ? postEntry(http, entry) : null;
  }

  return async function deliverEntry(entry) {
    const attachments = [...entry.photos, ...entry.files];
    const newAttachments = attachments.filter(({ key }) => !key);
    try {
      return await uploadAndPost(entry.id, newAttachments);
    } catch (error) {
      const expiredAttachments = findExpiredAttachments(entry, error);
      if (expiredAttachments.length === 0) {
        throw error;
      }
      return uploadAndPost(entry.id, expiredAttachments);
    }
  };
}
