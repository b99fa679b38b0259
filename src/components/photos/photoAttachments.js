// Returns the photos of a ticket or a message in the shape that drafts use.
export function getPhotoAttachments({ photoKeys }) {
  return photoKeys.map(key => ({ key }));
}
