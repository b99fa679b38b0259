export function serializeDocument(document) {
  return {
    id: document.id,
    orgId: document.orgId,
    scope: document.scope,
    scopeId: document.scopeId,
    scopeName: document.scopeName,
    ownersOnly: document.ownersOnly,
    title: document.title,
    fileKey: document.fileKey,
    fileName: document.fileName,
    mimeType: document.mimeType,
    sizeBytes: document.sizeBytes,
    uploadedBy: document.uploadedBy,
    createdAt: document.createdAt,
  };
}
