import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const EMPTY_BODY_STATUSES = [202, 204];

function buildQueryString(query = {}) {
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return parameters.length > 0 ? `?${parameters.join('&')}` : '';
}

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) {
    return { body };
  }
  return {
    body: JSON.stringify(body),
    headers: { 'Content-Type': 'application/json' },
  };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function parseResponse({ ok, status, text }, requestLine) {
  if (EMPTY_BODY_STATUSES.includes(status)) {
    return null;
  }
  const body = parseJson(text);
  if (ok && body) {
    return body;
  }
  if (body?.error?.code) {
    throw new ApiError({ ...body.error, status });
  }
  // Not the API's body: a captive portal's page (2xx) or a proxy's error page.
  const message = `${requestLine} returned status ${status} with an unexpected body`;
  throw ok
    ? new ApiError({ code: 'network_error', message })
    : new ApiError({ status, code: 'server_error', message });
}

/**
 * Returns a client that is bound to one `token`, or to none. Every method
 * rejects with an ApiError. After `close()`, open and later requests reject
 * with the code `aborted`, so no response outlives its session.
 */
export function createHttpClient({ apiUrl, token, onUnauthorized }) {
  const authHeaders = token ? { Authorization: `Bearer ${token}` } : {};
  const openControllers = new Set();
  let isClosed = false;

  function buildUrl(path, query) {
    return apiUrl + path + buildQueryString(query);
  }

  function assertOpen() {
    if (isClosed) {
      throw new ApiError({ code: 'aborted', message: 'HTTP client is closed' });
    }
  }

  // The timeout covers reading the body, which can stall after the headers.
  async function fetchText(url, init, timeoutMs) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    openControllers.add(controller);
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      const text = await response.text();
      return { ok: response.ok, status: response.status, text };
    } catch (cause) {
      assertOpen();
      const code = controller.signal.aborted ? 'timeout' : 'network_error';
      const message = `${init.method} ${url} failed with ${code}`;
      throw new ApiError({ code, message, cause });
    } finally {
      clearTimeout(timer);
      openControllers.delete(controller);
    }
  }

  async function sendRequest(method, path, options = {}) {
    assertOpen();
    const { body, headers } = encodeBody(options.body);
    const response = await fetchText(
      buildUrl(path, options.query),
      { method, body, headers: { ...authHeaders, ...headers } },
      options.timeoutMs ?? REQUEST_TIMEOUT_MS,
    );
    assertOpen();
    if (response.status === 401) {
      onUnauthorized?.();
    }
    return parseResponse(response, `${method} ${path}`);
  }

  return {
    authHeaders,
    buildUrl,
    get: (path, query) => sendRequest('GET', path, { query }),
    post: (path, body, options) =>
      sendRequest('POST', path, { body, ...options }),
    put: (path, body) => sendRequest('PUT', path, { body }),
    patch: (path, body) => sendRequest('PATCH', path, { body }),
    delete: path => sendRequest('DELETE', path),
    close() {
      isClosed = true;
      openControllers.forEach(controller => controller.abort());
    },
  };
}
