import { MS_PER_DAY } from '@domelda/domain';
import { generateToken, hashToken } from '../utils/tokens.js';
import { READING_LANGUAGE_SQL } from './readingLanguageSql.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * MS_PER_DAY;
// Spares most requests a write.
const LAST_USED_RESOLUTION_MS = 60 * 60 * 1000;

const SESSION_USER_SQL = `
  select users.id, users.org_id, users.role, users.is_admin, users.provider_id,
    ${READING_LANGUAGE_SQL} as reading_language,
    organisations.name as organisation_name, organisations.manager_language,
    organisations.long_runner_days, sessions.id as session_id, sessions.last_used_at
  from sessions
  join users on users.id = sessions.user_id
  join organisations on organisations.id = users.org_id
  left join providers on providers.id = users.provider_id
  where sessions.token_hash = ? and users.active and providers.active is not false`;

// Returns the session's token.
export async function insertSession(database, fields) {
  const token = generateToken();
  await database('sessions').insert({ ...fields, tokenHash: hashToken(token) });
  return token;
}

// Returns the user that services and models receive, or null without a valid session.
export async function resumeSession(database, token) {
  const [user] = await database.raw(SESSION_USER_SQL, [hashToken(token)]);
  if (!user) {
    return null;
  }
  const idleMs = Date.now() - user.lastUsedAt;
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await database('sessions')
      .where({ id: user.sessionId })
      .update({ lastUsedAt: new Date() });
  }
  return user;
}

export function lockSession(database, id) {
  return database('sessions').where({ id }).forKeyShare().first('id');
}

export async function updateSession(database, id, fields) {
  await database('sessions').where({ id }).update(fields);
}

export async function deleteSession(database, id) {
  await database('sessions').where({ id }).delete();
}

// Returns the ids of the deleted sessions.
export async function deleteUserSessions(
  database,
  userConditions,
  keptSessionId = null,
) {
  const sessions = await database('sessions')
    .whereIn('userId', database('users').where(userConditions).select('id'))
    .whereNot({ id: keptSessionId })
    .delete()
    .returning('id');
  return sessions.map(({ id }) => id);
}

export async function deleteExpiredSessions(database) {
  await database('sessions')
    .where('lastUsedAt', '<', new Date(Date.now() - SESSION_IDLE_TIMEOUT_MS))
    .delete();
}

// A session has one push token, and a token belongs to the last session that registered it.
export async function replacePushToken(database, sessionId, token) {
  await database('pushTokens').where({ sessionId }).delete();
  await database('pushTokens')
    .insert({ token, sessionId })
    .onConflict('token')
    .merge();
}
