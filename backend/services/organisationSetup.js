import { randomUUID } from 'node:crypto';
import { buildLinkEmail, buildLinkUrl } from '../emails/linkEmails.js';
import { insertDirectoryRow } from '../models/directoryModel.js';
import { insertLink, issueLinkToken } from '../models/linkModel.js';
import { insertUser } from '../models/userModel.js';
import { queueLink } from './linkQueue.js';
import { runUnitOfWork } from './unitOfWork.js';

// Returns the admin's invite link with its token.
async function insertOrganisationWithAdmin(
  database,
  adminId,
  { name, language, adminName, adminEmail },
) {
  const orgId = randomUUID();
  await insertDirectoryRow(database, 'organisations', {
    id: orgId,
    name,
    managerLanguage: language,
  });
  await insertUser(database, {
    id: adminId,
    orgId,
    role: 'manager',
    isAdmin: true,
    displayName: adminName,
    email: adminEmail,
    language,
  });
  const linkId = await insertLink(database, 'invite', { id: adminId });
  return issueLinkToken(database, linkId);
}

// Sends the invite directly, because no server may be running yet. Returns
// { inviteUrl, sendError? }. After a sendError a job e-mails a second link, and both are valid.
export async function createOrganisation(context, input) {
  const { publicUrl } = context.config;
  const adminId = randomUUID();
  const link = await runUnitOfWork(context, ({ database }) =>
    insertOrganisationWithAdmin(database, adminId, input),
  );
  const inviteUrl = buildLinkUrl(publicUrl, link);
  try {
    await context.mailer.sendEmail(buildLinkEmail(publicUrl, link));
    return { inviteUrl };
  } catch (sendError) {
    await runUnitOfWork(context, unitOfWork =>
      queueLink(unitOfWork, 'invite', { id: adminId }),
    );
    return { inviteUrl, sendError };
  }
}
