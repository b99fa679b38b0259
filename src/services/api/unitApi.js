export function listUnits(http, query) {
  return http.get('/units', query);
}

export function getUnit(http, unitId) {
  return http.get(`/units/${unitId}`);
}

export function createUnit(http, body) {
  return http.post('/units', body);
}

export function updateUnit(http, { id, ...changes }) {
  return http.patch(`/units/${id}`, changes);
}

export function deleteUnit(http, unitId) {
  return http.delete(`/units/${unitId}`);
}
