import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../utils/HttpError.js';

const MAX_ATTEMPT_COUNT = 10;
const WINDOW_SECONDS = 15 * 60;

// The limiter holds no state: its counters are rows, which all processes share.
function createRateLimiter(database) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: MAX_ATTEMPT_COUNT,
    duration: WINDOW_SECONDS,
  });
}

// Hashing keeps e-mail addresses out of the table and bounds the key's length.
export function buildAttemptKey(action, subject) {
  return `${action}:${hash('sha256', subject)}`;
}

export async function refundAttempt(database, attemptKey) {
  await createRateLimiter(database).reward(attemptKey);
}

// Counts one attempt, or throws a 429. A refused attempt does not count.
export async function consumeAttempt(database, attemptKey) {
  try {
    await createRateLimiter(database).consume(attemptKey);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    await refundAttempt(database, attemptKey);
    throw new HttpError(
      'rate_limited',
      `The limit is ${MAX_ATTEMPT_COUNT} attempts in ${WINDOW_SECONDS} seconds`,
    );
  }
}

export async function deleteExpiredAttempts(database) {
  await createRateLimiter(database).clearExpired(Date.now());
}
