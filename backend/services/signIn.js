import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { deleteLink, findValidLink } from '../models/linkModel.js';
import { deleteSession, insertSession } from '../models/sessionModel.js';
import {
  findAccount,
  findEnabledUser,
  lockEnabledUser,
} from '../models/userModel.js';
import { HttpError } from '../utils/HttpError.js';
import { revokeUserAccess } from './accessRevocation.js';
import { buildAttemptKey } from './attemptLimit.js';
import { verifyPassword } from './passwordVerification.js';
import { runUnitOfWork } from './unitOfWork.js';
import { applyUserChanges } from './userChanges.js';

// `user` is the locked row. Returns { token, account }, as each sign-in below does.
async function startSession(
  unitOfWork,
  user,
  { canResetPassword = false } = {},
) {
  const { database } = unitOfWork;
  if (!user.joinedAt) {
    await applyUserChanges(unitOfWork, user, { joinedAt: new Date() });
  }
  const sessionId = randomUUID();
  const token = await insertSession(database, {
    id: sessionId,
    userId: user.id,
    canResetPassword,
  });
  const account = await findAccount(database, { orgId: user.orgId, sessionId });
  return { token, account };
}

// Deletes the link and returns its locked user, or throws a 401.
async function consumeLink(database, kind, token) {
  const link = await findValidLink(database, kind, token);
  const user = link && (await lockEnabledUser(database, { id: link.userId }));
  if (!user || !(await deleteLink(database, link.id))) {
    throw new HttpError('invalid_link', 'token is unknown, used or expired');
  }
  return user;
}

function buildCredentialsError() {
  return new HttpError(
    'invalid_credentials',
    'email and password match no active account',
  );
}

export async function signInWithPassword(context, { email, password }) {
  const { passwordHash } =
    (await findEnabledUser(context.database, { email })) ?? {};
  const isMatch = await verifyPassword(context.database, {
    attemptKey: buildAttemptKey('login', email),
    passwordHash,
    password,
  });
  if (!isMatch) {
    throw buildCredentialsError();
  }
  return runUnitOfWork(context, async unitOfWork => {
    // The address or password can have changed during the comparison.
    const user = await lockEnabledUser(unitOfWork.database, {
      email,
      passwordHash,
    });
    if (!user) {
      throw buildCredentialsError();
    }
    return startSession(unitOfWork, user);
  });
}

export function signInWithMagicLink(context, { token }) {
  return runUnitOfWork(context, async unitOfWork => {
    const user = await consumeLink(unitOfWork.database, 'magic', token);
    return startSession(unitOfWork, user, { canResetPassword: true });
  });
}

export function signInWithInvite(context, { token, password, ...changes }) {
  return runUnitOfWork(context, async unitOfWork => {
    const user = await consumeLink(unitOfWork.database, 'invite', token);
    await applyUserChanges(unitOfWork, user, {
      ...changes,
      passwordHash: await hash(password),
    });
    await revokeUserAccess(unitOfWork, { id: user.id });
    return startSession(unitOfWork, user);
  });
}

export async function signOut({ database, realtime }, { sessionId }) {
  await deleteSession(database, sessionId);
  realtime.disconnectSession(sessionId);
}
