import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

// Polls getValue and returns its first truthy result.
export async function waitUntil(getValue, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`);
}
