export function listUsers(http, query) {
  return http.get('/users', query);
}

export function updateUser(http, { id, ...changes }) {
  return http.patch(`/users/${id}`, changes);
}

export function inviteUser(http, body) {
  return http.post('/users', body);
}

export function resendInvite(http, userId) {
  return http.post(`/users/${userId}/invite`);
}
