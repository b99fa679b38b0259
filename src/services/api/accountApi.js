export function getAccount(http) {
  return http.get('/account');
}

export function updateAccount(http, changes) {
  return http.patch('/account', changes);
}

export function deleteAccount(http) {
  return http.delete('/account');
}

export function changePassword(http, body) {
  return http.put('/account/password', body);
}

export function addPushToken(http, token) {
  return http.post('/account/push-tokens', { token });
}

export function getCounts(http) {
  return http.get('/account/counts');
}

export async function listLanguages(http) {
  const { items } = await http.get('/languages');
  return items;
}
