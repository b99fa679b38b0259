import {
  createNetworkError,
  interceptRequests,
  restoreRequests,
} from '../../support/failRequests';

// Returns an array that collects the "METHOD /path" of each matching request.
export function recordRequests(requestPattern) {
  const requestLines = [];
  interceptRequests(requestPattern, (forwardRequest, requestLine) => {
    requestLines.push(requestLine);
    return forwardRequest();
  });
  return requestLines;
}

// The server processes the next matching request, but the app gets no response.
export function dropNextResponse(requestPattern) {
  interceptRequests(requestPattern, async forwardRequest => {
    restoreRequests();
    await forwardRequest();
    throw createNetworkError();
  });
}

// Resolves once the server has answered the next matching request, to a
// function that lets the app receive that response.
export function delayNextResponse(requestPattern) {
  return new Promise(resolve => {
    interceptRequests(requestPattern, async forwardRequest => {
      restoreRequests();
      const response = await forwardRequest();
      const text = await response.text();
      await new Promise(releaseResponse => resolve(releaseResponse));
      return new Response(text, { status: response.status });
    });
  });
}
