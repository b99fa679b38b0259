export function signInWithPassword(http, body) {
  return http.post('/auth/login', body);
}

export function requestMagicLink(http, body) {
  return http.post('/auth/magic', body);
}

export function acceptMagicLink(http, body) {
  return http.post('/auth/magic/accept', body);
}

export function acceptInvite(http, body) {
  return http.post('/auth/invite/accept', body);
}

export function revokeSession(http) {
  return http.post('/auth/logout');
}
