import { RateLimiterMemory } from 'rate-limiter-flexible';
import { HttpError } from '../utils/HttpError.js';

const READ_METHODS = ['GET', 'HEAD'];

// Counts per user and per process.
export function limitWriteRate(limitPerMinute) {
  const rateLimiter = new RateLimiterMemory({
    points: limitPerMinute,
    duration: 60,
  });
  return async (request, response, next) => {
    if (!READ_METHODS.includes(request.method)) {
      await rateLimiter.consume(request.user.id).catch(({ msBeforeNext }) => {
        response.set('Retry-After', Math.ceil(msBeforeNext / 1000));
        throw new HttpError(
          'rate_limited',
          `The limit is ${limitPerMinute} writes per minute`,
        );
      });
    }
    next();
  };
}
