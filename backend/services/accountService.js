import { hash } from '@node-rs/argon2';
import { lockOrganisation } from '../models/organisationModel.js';
import {
  lockSession,
  replacePushToken,
  updateSession,
} from '../models/sessionModel.js';
import { findAccount, lockUser } from '../models/userModel.js';
import { HttpError, buildInputError } from '../utils/HttpError.js';
import { revokeUserAccess } from './accessRevocation.js';
import { buildAttemptKey } from './attemptLimit.js';
import { verifyPassword } from './passwordVerification.js';
import { runUnitOfWork } from './unitOfWork.js';
import { applyUserChanges } from './userChanges.js';

// The session can end between a request's authentication and its queries.
function requireSessionRecord(record) {
  if (!record) {
    throw new HttpError('unauthenticated', 'The session has ended');
  }
  return record;
}

async function lockCurrentUser(database, { id, orgId, sessionId }) {
  const user = await lockUser(database, orgId, id);
  requireSessionRecord(await lockSession(database, sessionId));
  return user;
}

export async function loadAccount({ database }, currentUser) {
  return requireSessionRecord(await findAccount(database, currentUser));
}

export function changeAccount(context, currentUser, changes) {
  return runUnitOfWork(context, async unitOfWork => {
    const user = await lockCurrentUser(unitOfWork.database, currentUser);
    await applyUserChanges(unitOfWork, user, changes);
  });
}

async function assertCurrentPassword(database, account, currentPassword) {
  if (!currentPassword) {
    throw buildInputError({ currentPassword: { code: 'required' } });
  }
  const isMatch = await verifyPassword(database, {
    attemptKey: buildAttemptKey('password', account.id),
    passwordHash: account.passwordHash,
    password: currentPassword,
  });
  if (!isMatch) {
    throw buildInputError({ currentPassword: { code: 'wrong_password' } });
  }
}

export async function changePassword(
  context,
  currentUser,
  { currentPassword, password },
) {
  const { id, sessionId } = currentUser;
  const account = await loadAccount(context, currentUser);
  if (!account.canResetPassword) {
    await assertCurrentPassword(context.database, account, currentPassword);
  }
  const passwordHash = await hash(password);

  await runUnitOfWork(context, async unitOfWork => {
    const { database } = unitOfWork;
    const user = await lockCurrentUser(database, currentUser);
    await applyUserChanges(unitOfWork, user, { passwordHash });
    await updateSession(database, sessionId, { canResetPassword: false });
    await revokeUserAccess(unitOfWork, { id }, sessionId);
  });
}

export function savePushToken(context, currentUser, token) {
  return runUnitOfWork(context, async ({ database }) => {
    await lockCurrentUser(database, currentUser);
    await replacePushToken(database, currentUser.sessionId, token);
  });
}

// The row stays, because tickets, messages and history refer to it.
export function eraseAccount(context, currentUser) {
  return runUnitOfWork(context, async unitOfWork => {
    await lockOrganisation(unitOfWork.database, currentUser.orgId);
    const user = await lockCurrentUser(unitOfWork.database, currentUser);
    await applyUserChanges(unitOfWork, user, {
      displayName: null,
      email: null,
      phone: null,
      passwordHash: null,
      isAdmin: false,
      active: false,
      unitIds: [],
      deletedAt: new Date(),
    });
  });
}
