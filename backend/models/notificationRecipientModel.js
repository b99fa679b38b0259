import { READING_LANGUAGE_SQL } from './readingLanguageSql.js';

const RECIPIENT_SQL = `
  select users.role, users.display_name, users.email, users.language,
    users.notify_by_email, users.notify_by_push,
    ${READING_LANGUAGE_SQL} as reading_language
  from users
  join organisations on organisations.id = users.org_id
  left join providers on providers.id = users.provider_id
  where users.id = ? and users.active and providers.active is not false`;

// Returns undefined for an inactive user and for a user of an inactive provider.
export async function findUserRecipient(database, userId) {
  const [recipient] = await database.raw(RECIPIENT_SQL, [userId]);
  return recipient;
}

// Includes an inactive provider, which must still learn that its order is cancelled.
export function findProviderRecipient(database, providerId) {
  return database('providers')
    .where({ id: providerId })
    .first('email', 'language', 'language as readingLanguage');
}

export function listPushTokens(database, userId) {
  return database('pushTokens')
    .join('sessions', 'sessions.id', 'pushTokens.sessionId')
    .where('sessions.userId', userId)
    .select('pushTokens.token');
}
