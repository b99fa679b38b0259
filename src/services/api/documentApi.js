export function listDocuments(http, query) {
  return http.get('/documents', query);
}

export function createDocument(http, body) {
  return http.post('/documents', body);
}

export function deleteDocument(http, documentId) {
  return http.delete(`/documents/${documentId}`);
}
