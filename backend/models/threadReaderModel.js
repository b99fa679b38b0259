// The language of the first active user of `providers` who has signed in.
// Null means that the provider has no account, or is inactive, and is reached by e-mail.
export const PROVIDER_ACCOUNT_LANGUAGE_SQL = `(
  select accounts.language from users as accounts
  where accounts.provider_id = providers.id and providers.active
    and accounts.active and accounts.joined_at is not null
  order by accounts.joined_at limit 1)`;

const THREAD_READERS_SQL = `
  select users.id as user_id, users.role, organisations.manager_language as language
  from users join organisations on organisations.id = users.org_id
  where users.org_id = :orgId and users.role = 'manager' and users.active
  union all
  select id, role, language from users
  where (id = :residentId or provider_id = :providerId) and active
  union all
  select null, 'provider', language from providers
  where id = :providerId and ${PROVIDER_ACCOUNT_LANGUAGE_SQL} is null`;

// Returns { userId, role, language } for everyone who reads the thread.
// userId is null for a provider that has no account.
export function listThreadReaders(database, { orgId, residentId, providerId }) {
  return database.raw(THREAD_READERS_SQL, { orgId, residentId, providerId });
}

// An author does not need a translation of their own text.
export function getTargetLanguages(readers, authorId) {
  const languages = readers
    .filter(({ userId }) => userId !== authorId)
    .map(({ language }) => language);
  return [...new Set(languages)];
}

// The title is read in every thread that has no subject of its own.
export async function listTitleLanguages(database, ticket) {
  const readers = [];
  for (const thread of await database('threads').where({
    ticketId: ticket.id,
    subject: null,
  })) {
    readers.push(...(await listThreadReaders(database, thread)));
  }
  return getTargetLanguages(readers);
}
