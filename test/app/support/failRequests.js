const realFetch = global.fetch;

export function restoreRequests() {
  global.fetch = realFetch;
}

// Fails each request of the app whose "METHOD /path" matches requestPattern, until the test ends.
// Without a status it fails as a network error.
export function failRequests(requestPattern, status) {
  global.fetch = async (url, options = {}) => {
    const requestLine = `${options.method ?? 'GET'} ${new URL(url).pathname}`;
    if (!requestPattern.test(requestLine)) {
      return realFetch(url, options);
    }
    if (!status) {
      throw new TypeError('Network request failed');
    }
    return new Response('', { status });
  };
}

afterEach(restoreRequests);
