import { lockOrganisation } from '../models/organisationModel.js';
import {
  findEnabledUser,
  insertUser,
  lockActiveProvider,
  lockUser,
} from '../models/userModel.js';
import {
  HttpError,
  buildInputError,
  requireRecord,
  requireReference,
} from '../utils/HttpError.js';
import { replaceInvite } from './linkQueue.js';
import { setResidentUnits } from './residentUnits.js';
import { queueLanguageChange } from './translationQueue.js';
import { createIdempotently, runUnitOfWork } from './unitOfWork.js';
import { applyUserChanges } from './userChanges.js';

const ROLE_BY_FIELD = {
  isAdmin: 'manager',
  unitIds: 'resident',
  ownedUnitIds: 'resident',
  providerId: 'provider',
};

// A field of another role must be absent, null, false or an empty list.
function assertFieldsMatchRole(role, input) {
  for (const [fieldName, requiredRole] of Object.entries(ROLE_BY_FIELD)) {
    const value = input[fieldName];
    const isSet = Array.isArray(value) ? value.length > 0 : Boolean(value);
    if (isSet && role !== requiredRole) {
      throw buildInputError({ [fieldName]: { code: 'invalid' } });
    }
  }
}

async function requireProvider(database, admin, providerId) {
  if (!providerId) {
    throw buildInputError({ providerId: { code: 'required' } });
  }
  return requireReference(
    await lockActiveProvider(database, admin, providerId),
    'providerId',
  );
}

async function insertInvitedUser(unitOfWork, admin, input) {
  const { database } = unitOfWork;
  const { unitIds, ownedUnitIds, ...fields } = input;
  assertFieldsMatchRole(input.role, input);
  const provider =
    input.role === 'provider'
      ? await requireProvider(database, admin, input.providerId)
      : null;

  const user = {
    orgId: admin.orgId,
    language: provider?.language ?? admin.managerLanguage,
    ...fields,
  };
  await insertUser(database, user);
  if (user.role === 'resident') {
    await setResidentUnits(database, user, { unitIds, ownedUnitIds });
  }
  if (provider) {
    queueLanguageChange(unitOfWork, { userId: user.id });
  }
  await replaceInvite(unitOfWork, user.id);
}

// Returns false when the user with input.id already exists.
export function inviteUser(context, admin, input) {
  return createIdempotently(
    context,
    { tableName: 'users', id: input.id, ownerFields: { orgId: admin.orgId } },
    unitOfWork => insertInvitedUser(unitOfWork, admin, input),
  );
}

// A reactivated user of an inactive provider would occupy their address without access.
async function assertProviderActive(database, admin, { providerId }) {
  if (providerId && !(await lockActiveProvider(database, admin, providerId))) {
    throw new HttpError(
      'user_inactive',
      `providerId ${providerId} is inactive or archived`,
    );
  }
}

export function changeUser(context, admin, userId, changes) {
  return runUnitOfWork(context, async unitOfWork => {
    const { database } = unitOfWork;
    await lockOrganisation(database, admin.orgId);
    const user = requireRecord(
      await lockUser(database, admin.orgId, userId),
      'User',
    );
    assertFieldsMatchRole(user.role, changes);
    if (changes.active && !user.active) {
      await assertProviderActive(database, admin, user);
    }

    const { email } = await applyUserChanges(unitOfWork, user, changes, admin);
    // The correction has ended the invite that went to the old address.
    if (email !== user.email && !user.joinedAt) {
      await replaceInvite(unitOfWork, userId);
    }
  });
}

export function resendInvite(context, admin, userId) {
  return runUnitOfWork(context, async unitOfWork => {
    const { database } = unitOfWork;
    requireRecord(await lockUser(database, admin.orgId, userId), 'User');
    if (!(await findEnabledUser(database, { id: userId }))) {
      throw new HttpError(
        'user_inactive',
        `User ${userId} or their provider is not active`,
      );
    }
    await replaceInvite(unitOfWork, userId);
  });
}
