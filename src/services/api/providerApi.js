export function listProviders(http, query) {
  return http.get('/providers', query);
}

export function getProvider(http, providerId) {
  return http.get(`/providers/${providerId}`);
}

export function createProvider(http, body) {
  return http.post('/providers', body);
}

export function updateProvider(http, { id, ...changes }) {
  return http.patch(`/providers/${id}`, changes);
}

export function deleteProvider(http, providerId) {
  return http.delete(`/providers/${providerId}`);
}
