import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@domelda/domain';
import { generateToken, hashToken } from '../utils/tokens.js';
import { selectEnabledUsers } from './userModel.js';

// The texts in locales/*/account.json name these lifetimes.
const LIFETIME_MS_BY_KIND = { invite: 14 * MS_PER_DAY, magic: 15 * 60 * 1000 };

// Returns the link's id. When no enabled user matches userConditions, the same
// statement runs and the id names no row.
export async function insertLink(database, kind, userConditions) {
  const id = randomUUID();
  const expiresAt = new Date(Date.now() + LIFETIME_MS_BY_KIND[kind]);
  const users = selectEnabledUsers(database, userConditions).forShare();
  await database.raw(
    `insert into link_tokens (id, kind, expires_at, user_id)
    select :id, :kind, :expiresAt, users.id from (:users) as users`,
    { id, kind, expiresAt, users },
  );
  return id;
}

// Replaces the link's token, and returns it with what the e-mail needs.
// Returns undefined when the link is used, revoked or expired.
export async function issueLinkToken(database, id) {
  const token = generateToken();
  const [link] = await database.raw(
    `update link_tokens set token_hash = ?
    from users join organisations on organisations.id = users.org_id
    where link_tokens.id = ? and expires_at > ? and users.id = link_tokens.user_id
    returning kind, users.email, users.display_name, users.role, users.language,
      organisations.name as organisation_name, organisations.manager_language`,
    [hashToken(token), id, new Date()],
  );
  return link && { ...link, token };
}

export function findValidLink(database, kind, token) {
  return database('linkTokens')
    .where({ kind, tokenHash: hashToken(token) })
    .where('expiresAt', '>', new Date())
    .first();
}

// Returns false when another transaction has deleted the link.
export async function deleteLink(database, id) {
  const deletedCount = await database('linkTokens').where({ id }).delete();
  return deletedCount > 0;
}

export async function deleteUserLinks(
  database,
  userConditions,
  linkConditions = {},
) {
  await database('linkTokens')
    .whereIn('userId', database('users').where(userConditions).select('id'))
    .where(linkConditions)
    .delete();
}

export async function deleteExpiredLinks(database) {
  await database('linkTokens').where('expiresAt', '<=', new Date()).delete();
}
