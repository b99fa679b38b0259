import { filterVisibleDocuments } from './documentVisibility.js';
import {
  filterVisibleThreads,
  filterVisibleTickets,
  filterVisibleWorkOrders,
} from './visibility.js';

// The expression of the GIN index on messages.
const MESSAGE_KEYS_SQL = '(messages.photo_keys || messages.file_keys)';

// The next three queries take `keys` as values, not as a correlated column, for
// which the planner would expect many matches and scan the table.

function selectTicketKeys(database, keys) {
  return database('tickets')
    .select(database.raw('unnest(tickets.photo_keys)'))
    .whereRaw('tickets.photo_keys && ?', [keys]);
}

function selectMessageKeys(database, keys) {
  return database('messages')
    .select(database.raw(`unnest(${MESSAGE_KEYS_SQL})`))
    .whereRaw(`${MESSAGE_KEYS_SQL} && ?`, [keys]);
}

function selectDocumentKeys(database, keys) {
  return database('documents')
    .select('documents.fileKey')
    .whereIn('documents.fileKey', keys);
}

// A scalar subquery, which runs once for each row that holds a key. With a join or
// EXISTS, the planner expects thousands of such rows and scans the other table.
function filterByRelatedRow(query, relatedRows) {
  query.whereRaw('? is not null', [relatedRows.select('id').limit(1)]);
}

// A provider sees a ticket's photos through its work order.
function filterVisibleTicketPhotos(query, database, user) {
  if (user.role === 'provider') {
    const workOrders = database('workOrders')
      .whereColumn('workOrders.ticketId', 'tickets.id')
      .modify(filterVisibleWorkOrders, user);
    query.modify(filterByRelatedRow, workOrders);
  } else {
    query.modify(filterVisibleTickets, user);
  }
}

function selectVisibleMedia(database, user, keys) {
  const threads = database('threads')
    .whereColumn('threads.id', 'messages.threadId')
    .modify(filterVisibleThreads, user);
  const visibleKeys = database.unionAll([
    selectTicketKeys(database, keys).modify(
      filterVisibleTicketPhotos,
      database,
      user,
    ),
    selectMessageKeys(database, keys).modify(filterByRelatedRow, threads),
    selectDocumentKeys(database, keys).modify(filterVisibleDocuments, user),
  ]);
  return database('media')
    .select('media.*')
    .whereIn('key', keys)
    .where(conditions =>
      conditions.where({ uploadedBy: user.id }).orWhereIn('key', visibleKeys),
    );
}

// isDocumentFile tells whether a document that the user sees holds the key.
export function findVisibleMedia(database, user, key) {
  const documentKeys = selectDocumentKeys(database, [key]).modify(
    filterVisibleDocuments,
    user,
  );
  return selectVisibleMedia(database, user, [key])
    .select({ isDocumentFile: database.raw('exists ?', [documentKeys]) })
    .first();
}

export function lockVisibleMedia(database, user, keys) {
  return selectVisibleMedia(database, user, keys).forKeyShare();
}

// Has no visibility filter. The rows are in the order of `keys`.
export function listMedia(database, keys) {
  return database('media')
    .whereIn('key', keys)
    .orderByRaw('array_position(?::uuid[], key)', [keys]);
}

export async function insertMedia(database, media) {
  await database('media').insert(media);
}

// Skips a row that lockVisibleMedia has locked, since it is being attached.
export async function lockUnretainedKeys(database, createdBefore, limit) {
  const rows = await database('media')
    .select('key')
    .where({ isRetained: false })
    .where('createdAt', '<', createdBefore)
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return rows.map(({ key }) => key);
}

// Deletes those of `keys` that no record holds, and returns them.
export async function deleteUnreferencedMedia(database, keys) {
  const referencedKeys = database.unionAll([
    selectTicketKeys(database, keys),
    selectMessageKeys(database, keys),
    selectDocumentKeys(database, keys),
  ]);
  const rows = await database('media')
    .whereIn('key', keys)
    .whereNotIn('key', referencedKeys)
    .delete('key');
  return rows.map(({ key }) => key);
}

export async function setMediaRetained(database, keys, isRetained) {
  await database('media').whereIn('key', keys).update({ isRetained });
}
