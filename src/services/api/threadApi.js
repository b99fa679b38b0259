export function listThreads(http, query) {
  return http.get('/threads', query);
}

export function getThread(http, threadId) {
  return http.get(`/threads/${threadId}`);
}

export function createThread(http, body) {
  return http.post('/threads', body);
}

export function updateThread(http, { id, ...changes }) {
  return http.patch(`/threads/${id}`, changes);
}

export function markThreadRead(http, { id, sequenceNumber }) {
  return http.post(`/threads/${id}/read`, { sequenceNumber });
}

export function requestTranslations(http, threadId) {
  return http.post(`/threads/${threadId}/translations`);
}
