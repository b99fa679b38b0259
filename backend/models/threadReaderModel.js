// The language of the first active user of `providers` who has signed in.
// Null means that the provider has no account, or is inactive, and is reached by e-mail.
export const PROVIDER_ACCOUNT_LANGUAGE_SQL = `(
  select accounts.language from users as accounts
  where accounts.provider_id = providers.id and providers.active
    and accounts.active and accounts.joined_at is not null
  order by accounts.joined_at limit 1)`;

// A subquery for { userId, role, language } of everyone who reads `threads`, as JSON.
// userId is null for a provider that has no account.
export const THREAD_READERS_SQL = `(
  select coalesce(json_agg(reader), '[]') from (
    select users.id as "userId", users.role, organisations.manager_language as language
    from users join organisations on organisations.id = users.org_id
    where users.org_id = threads.org_id and users.role = 'manager' and users.active
    union all
    select id, role, language from users
    where (id = threads.resident_id or provider_id = threads.provider_id) and active
    union all
    select null, 'provider', language from providers
    where id = threads.provider_id and ${PROVIDER_ACCOUNT_LANGUAGE_SQL} is null) as reader)`;

const LIST_READERS_SQL = `
  select ${THREAD_READERS_SQL} as readers
  from (values (?::uuid, ?::uuid, ?::uuid)) as threads(org_id, resident_id, provider_id)`;

export async function listThreadReaders(
  database,
  { orgId, residentId, providerId },
) {
  const [{ readers }] = await database.raw(LIST_READERS_SQL, [
    orgId,
    residentId,
    providerId,
  ]);
  return readers;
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
