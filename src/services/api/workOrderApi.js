export function listWorkOrders(http, query) {
  return http.get('/work-orders', query);
}

export function getWorkOrder(http, workOrderId) {
  return http.get(`/work-orders/${workOrderId}`);
}

export function createWorkOrder(http, body) {
  return http.post('/work-orders', body);
}

export function updateWorkOrder(http, { id, ...changes }) {
  return http.patch(`/work-orders/${id}`, changes);
}
