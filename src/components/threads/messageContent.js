import { getPhotoAttachments } from '../photos/photoAttachments';

// Returns a sent message's attachments in the shape that drafts and queue entries use.
export function getMessageAttachments(message) {
  return {
    photos: getPhotoAttachments(message),
    files: message.files.map(({ key, fileName, sizeBytes }) => ({
      key,
      name: fileName,
      sizeBytes,
    })),
  };
}

function mergeAttachments(draftAttachments, addedAttachments) {
  const draftKeys = draftAttachments.map(({ key }) => key);
  return [
    ...draftAttachments,
    ...addedAttachments.filter(({ key }) => !draftKeys.includes(key)),
  ];
}

// Returns `draft` with the message's text, in the reader's language, and its attachments appended.
export function appendMessageToDraft(draft, message) {
  const { photos, files } = getMessageAttachments(message);
  const paragraphs = [
    draft.text.trimEnd(),
    message.translatedText ?? message.text,
  ];
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    photos: mergeAttachments(draft.photos, photos),
    files: mergeAttachments(draft.files, files),
  };
}
