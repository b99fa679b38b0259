const realFetch = global.fetch;

export function restoreRequests() {
  global.fetch = realFetch;
}

export function createNetworkError() {
  return new TypeError('Network request failed');
}

// Hands each request of the app whose "METHOD /path" matches requestPattern to
// `handleRequest(forwardRequest, requestLine)`, until the test ends.
export function interceptRequests(requestPattern, handleRequest) {
  global.fetch = async (url, options = {}) => {
    const requestLine = `${options.method ?? 'GET'} ${new URL(url).pathname}`;
    const forwardRequest = () => realFetch(url, options);
    return requestPattern.test(requestLine)
      ? handleRequest(forwardRequest, requestLine)
      : forwardRequest();
  };
}

// Without a status, the matching requests fail with a network error.
export function failRequests(requestPattern, status) {
  interceptRequests(requestPattern, () => {
    if (!status) {
      throw createNetworkError();
    }
    return new Response('', { status });
  });
}

afterEach(restoreRequests);
