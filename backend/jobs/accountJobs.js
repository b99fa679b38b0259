import { buildLinkEmail } from '../emails/linkEmails.js';
import { deleteExpiredLinks, issueLinkToken } from '../models/linkModel.js';
import { deleteExpiredSessions } from '../models/sessionModel.js';
import { deleteExpiredAttempts } from '../services/attemptLimit.js';

// Each attempt has a new token. Retries end when the link is revoked or expires.
async function sendLinkEmail({ config, database, mailer }, { linkId }) {
  const link = await issueLinkToken(database, linkId);
  if (link) {
    await mailer.sendEmail(buildLinkEmail(config.publicUrl, link));
  }
}

async function deleteExpiredCredentials({ database }) {
  await deleteExpiredSessions(database);
  await deleteExpiredLinks(database);
  await deleteExpiredAttempts(database);
}

export const accountJobs = {
  tasks: { sendLinkEmail, deleteExpiredCredentials },
  schedules: [{ task: 'deleteExpiredCredentials', match: '40 * * * *' }],
};
