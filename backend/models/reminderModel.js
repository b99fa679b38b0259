import { OPEN_TICKET_STATUSES, OVERDUE_REPLY_HOURS } from '@domelda/domain';

// A reminder row records that one period of waiting has been reported. It is
// deleted when that period has ended, so the next period is reported again.

// The rule of isLongRunner, for all organisations at once.
const LONG_RUNNERS_SQL = `
  select tickets.id as ticket_id, tickets.last_activity_at
  from tickets join organisations on organisations.id = tickets.org_id
  where tickets.status = any(:openStatuses)
    and tickets.last_activity_at < now() - organisations.long_runner_days * interval '24 hours'`;

const DELETE_ENDED_LONG_RUNNERS_SQL = `
  delete from long_runner_reminders as reminders where not exists (
    select from (${LONG_RUNNERS_SQL}) as long_runners
    where ticket_id = reminders.ticket_id and last_activity_at = reminders.last_activity_at)`;

const INSERT_LONG_RUNNERS_SQL = `
  insert into long_runner_reminders
  select ticket_id, last_activity_at from (${LONG_RUNNERS_SQL}) as long_runners
  where not exists (select from long_runner_reminders where ticket_id = long_runners.ticket_id)
  limit :limit on conflict do nothing
  returning *, (select org_id from tickets where id = ticket_id)`;

const DELETE_ANSWERED_THREADS_SQL = `
  delete from reply_reminders as reminders where not exists (
    select from threads
    where id = reminders.thread_id and needs_reply_since = reminders.needs_reply_since)`;

const INSERT_OVERDUE_THREADS_SQL = `
  insert into reply_reminders
  select id, needs_reply_since from threads
  where needs_reply_since < now() - interval '${OVERDUE_REPLY_HOURS} hours'
    and not exists (select from reply_reminders where thread_id = threads.id)
  limit :limit on conflict do nothing
  returning *, (select ticket_id from threads where id = thread_id)`;

// Returns { ticketId, orgId, lastActivityAt } for up to `limit` unreported long-runners.
export async function claimLongRunners(database, limit) {
  const bindings = { openStatuses: OPEN_TICKET_STATUSES, limit };
  await database.raw(DELETE_ENDED_LONG_RUNNERS_SQL, bindings);
  return database.raw(INSERT_LONG_RUNNERS_SQL, bindings);
}

// Returns { threadId, ticketId, needsReplySince } for up to `limit` unreported threads.
export async function claimOverdueThreads(database, limit) {
  await database.raw(DELETE_ANSWERED_THREADS_SQL);
  return database.raw(INSERT_OVERDUE_THREADS_SQL, { limit });
}
