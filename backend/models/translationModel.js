import { OPEN_TICKET_STATUSES } from '@domelda/domain';

// One JSON parameter holds any number of rows.
const INSERT_TRANSLATIONS_SQL = `
  insert into translations (id, source_id, source_type, language, ticket_id)
  select * from json_to_recordset(?)
    as translation(id uuid, "sourceId" uuid, "sourceType" text, language text, "ticketId" uuid)
  on conflict (source_id, source_type, language) do nothing
  returning id`;

// A null language selects every language of its source.
const RESET_FAILED_TRANSLATIONS_SQL = `
  update translations set status = 'pending'
  from json_to_recordset(?) as selection("sourceId" uuid, "sourceType" text, language text)
  where source_id = selection."sourceId" and source_type = selection."sourceType"
    and translations.language = coalesce(selection.language, translations.language)
    and status in ('failed', 'rejected')
  returning id`;

// The key of a translation's job is the translation's id.
const ACTIVE_JOB_KEYS_SQL = `
  select key from graphile_worker.jobs
  where key is not null and (attempts < max_attempts or locked_at is not null)`;

// A row is { id, sourceType, sourceId, language, ticketId }. Returns { id } of those that were new.
export function insertMissingTranslations(database, rows) {
  return database.raw(INSERT_TRANSLATIONS_SQL, [JSON.stringify(rows)]);
}

// A selection is { sourceType, sourceId, language }. Returns the ids of the rows set to pending.
export async function resetFailedTranslations(database, selections) {
  const translations = await database.raw(RESET_FAILED_TRANSLATIONS_SQL, [
    JSON.stringify(selections),
  ]);
  return translations.map(({ id }) => id);
}

export async function updateTranslation(database, id, fields) {
  await database('translations').where({ id }).update(fields);
}

export async function deleteTranslation(database, id) {
  await database('translations').where({ id }).delete();
}

export async function deleteTranslations(database, sourceType, sourceId) {
  await database('translations').where({ sourceType, sourceId }).delete();
}

// Translations without a job that are pending on any ticket, or failed on an open one.
export async function listRepairableTranslationIds(database) {
  const translations = await database('translations')
    .join('tickets', 'tickets.id', 'translations.ticketId')
    .whereIn('translations.status', ['pending', 'failed'])
    .where(query =>
      query
        .where('translations.status', 'pending')
        .orWhereIn('tickets.status', OPEN_TICKET_STATUSES),
    )
    .whereRaw(`translations.id::text not in (${ACTIVE_JOB_KEYS_SQL})`)
    .select('translations.id');
  return translations.map(({ id }) => id);
}

// Jobs have no user, so this applies no visibility filter.
export function lockTicketOfTranslation(database, { ticketId }) {
  return database('tickets')
    .where({ id: ticketId })
    .forNoKeyUpdate()
    .first('id', 'orgId', 'reporterId');
}
