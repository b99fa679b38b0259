export function listMessages(http, { threadId, ...query }) {
  return http.get(`/threads/${threadId}/messages`, query);
}

export function createMessage(http, { threadId, ...body }) {
  return http.post(`/threads/${threadId}/messages`, body);
}

export function getMessage(http, messageId) {
  return http.get(`/messages/${messageId}`);
}

export function updateMessage(http, { id, ...changes }) {
  return http.patch(`/messages/${id}`, changes);
}
