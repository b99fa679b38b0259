const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export function ignoreError() {}

// Returns a function that starts each task after the previous one has settled.
export function createSerialExecutor() {
  let previousTask = Promise.resolve();
  return function runSerially(task) {
    const result = previousTask.then(task);
    previousTask = result.catch(ignoreError);
    return result;
  };
}

// Exponential backoff. The jitter spreads out clients after a server restart.
export function getRetryDelayMs(failureCount) {
  const maxDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}
