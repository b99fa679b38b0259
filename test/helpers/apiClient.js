import assert from 'node:assert/strict';
import supertest from 'supertest';

// Each method returns a supertest request.
export function createApiClient(server, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createRequest = (method, path) =>
    supertest(server.url)[method](path).set(headers);
  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    delete: path => createRequest('delete', path),
  };
}

// Returns the body of a request that must succeed.
export async function getBody(request) {
  const response = await request;
  assert.ok(
    response.ok,
    `${request.method} ${request.url} answered ${response.status}: ${response.text}`,
  );
  return response.body;
}

export async function getItems(request) {
  const { items } = await getBody(request);
  return items;
}

export async function getItemIds(request) {
  const items = await getItems(request);
  return items.map(({ id }) => id);
}
