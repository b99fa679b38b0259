import { hasRows } from '../models/directoryModel.js';
import { refreshTicketSearchText } from '../models/ticketSearchModel.js';
import { updateUser } from '../models/userModel.js';
import { HttpError } from '../utils/HttpError.js';
import { revokeUserAccess } from './accessRevocation.js';
import {
  hideDocumentsFromLaterResidents,
  setResidentUnits,
} from './residentUnits.js';
import { unassignOpenTickets } from './ticketAssignment.js';
import { queueLanguageChange } from './translationQueue.js';

async function assertActiveAdminExists(database, orgId) {
  if (
    !(await hasRows(database, 'users', { orgId, isAdmin: true, active: true }))
  ) {
    throw new HttpError(
      'last_admin',
      'The organisation must keep one active user with isAdmin',
    );
  }
}

// Saves changes to `user`, a locked row, and applies their consequences.
// A caller that can change active or isAdmin locks the organisation before the user,
// so two concurrent requests cannot each remove one of the last two admins.
export async function applyUserChanges(
  unitOfWork,
  user,
  changes,
  actor = user,
) {
  const { database } = unitOfWork;
  const { unitIds, ownedUnitIds, ...fields } = changes;
  const updatedUser = await updateUser(database, user, fields);
  const hasChanged = (...fieldNames) =>
    fieldNames.some(name => name in fields && fields[name] !== user[name]);

  if (user.isAdmin && hasChanged('isAdmin', 'active')) {
    await assertActiveAdminExists(database, user.orgId);
  }
  // This locks tickets, so it precedes setResidentUnits, which locks their threads.
  if (hasChanged('displayName')) {
    await refreshTicketSearchText(database, { 'tickets.reporterId': user.id });
  }
  if (unitIds || ownedUnitIds) {
    await setResidentUnits(database, user, { unitIds, ownedUnitIds });
  }
  if (hasChanged('email', 'active')) {
    await revokeUserAccess(unitOfWork, { id: user.id });
  }
  if (user.role === 'manager' && !updatedUser.active) {
    await unassignOpenTickets(unitOfWork, actor, user.id);
  }
  if (user.role === 'resident' && user.active && !updatedUser.active) {
    await hideDocumentsFromLaterResidents(database, user);
  }
  // A provider reads in the language of its first active user who has joined.
  const canChangeProviderLanguage =
    user.role === 'provider' && hasChanged('active', 'joinedAt');
  if (hasChanged('language') || canChangeProviderLanguage) {
    queueLanguageChange(unitOfWork, { userId: user.id });
  }
  return updatedUser;
}
