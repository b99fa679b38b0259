export function listProperties(http, query) {
  return http.get('/properties', query);
}

export function getProperty(http, propertyId) {
  return http.get(`/properties/${propertyId}`);
}

export function createProperty(http, body) {
  return http.post('/properties', body);
}

export function updateProperty(http, { id, ...changes }) {
  return http.patch(`/properties/${id}`, changes);
}

export function deleteProperty(http, propertyId) {
  return http.delete(`/properties/${propertyId}`);
}
