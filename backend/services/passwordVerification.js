import { hash, verify } from '@node-rs/argon2';
import { consumeAttempt, refundAttempt } from './attemptLimit.js';

// Returns whether password matches passwordHash, or throws a 429. The attempt is
// counted before the comparison, so concurrent requests cannot exceed the limit.
export async function verifyPassword(
  database,
  { attemptKey, passwordHash, password },
) {
  await consumeAttempt(database, attemptKey);
  if (!passwordHash) {
    // Takes as long as a comparison, so timing does not reveal whether an account exists.
    await hash(password);
    return false;
  }
  const isMatch = await verify(passwordHash, password);
  if (isMatch) {
    await refundAttempt(database, attemptKey);
  }
  return isMatch;
}
