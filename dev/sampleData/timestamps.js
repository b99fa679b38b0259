import moment from 'moment';

const TIMESTAMP_COLUMNS_BY_TABLE = {
  tickets: ['createdAt', 'updatedAt', 'lastActivityAt', 'resolvedAt'],
  threads: ['needsReplySince', 'lastActivityAt'],
  threadReads: ['lastMessageAt'],
  messages: ['createdAt'],
  workOrders: ['createdAt', 'updatedAt'],
  historyEvents: ['at'],
  documents: ['createdAt'],
};

export function getDaysAgo(dayCount, timeOfDay) {
  return moment(timeOfDay, 'HH:mm').subtract(dayCount, 'days').toDate();
}

export function getMinutesAgo(minuteCount) {
  return moment().subtract(minuteCount, 'minutes').toDate();
}

export function getDueDate(daysFromToday) {
  return moment().add(daysFromToday, 'days').format('YYYY-MM-DD');
}

// Runs `action`, then sets every timestamp that it wrote to `time`.
export async function runBackdated(database, time, action) {
  const [{ startedAt }] = await database.raw('select now() as started_at');
  const result = await action();
  for (const [tableName, columnNames] of Object.entries(
    TIMESTAMP_COLUMNS_BY_TABLE,
  )) {
    for (const columnName of columnNames) {
      await database(tableName)
        .where(columnName, '>=', startedAt)
        .update(columnName, time);
    }
  }
  return result;
}
