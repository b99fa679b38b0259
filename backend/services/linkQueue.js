import { deleteUserLinks, insertLink } from '../models/linkModel.js';
import { buildAttemptKey, consumeAttempt } from './attemptLimit.js';
import { runUnitOfWork } from './unitOfWork.js';

// The job generates the token, so no payload holds one.
export async function queueLink({ database, jobs }, kind, userConditions) {
  const linkId = await insertLink(database, kind, userConditions);
  jobs.push({ name: 'sendLinkEmail', payload: { linkId } });
}

export async function replaceInvite(unitOfWork, userId) {
  await deleteUserLinks(
    unitOfWork.database,
    { id: userId },
    { kind: 'invite' },
  );
  await queueLink(unitOfWork, 'invite', { id: userId });
}

// Runs the same statements whether or not an account has this address.
export async function queueMagicLink(context, email) {
  await consumeAttempt(context.database, buildAttemptKey('magic', email));
  await runUnitOfWork(context, unitOfWork =>
    queueLink(unitOfWork, 'magic', { email }),
  );
}
