import { isDatabaseUnavailableError } from '../database/databaseErrors.js';
import { insertJobs } from '../models/jobModel.js';
import { HttpError } from '../utils/HttpError.js';

// Runs applyChanges in one transaction. The jobs that it collects are stored in
// that transaction; its events and disconnects happen after the commit.
export async function runUnitOfWork(context, applyChanges) {
  const effects = { jobs: [], events: [], endedSessionIds: [] };
  const result = await context.database.transaction(async database => {
    const changeResult = await applyChanges({ database, ...effects });
    await insertJobs(database, effects.jobs);
    return changeResult;
  });
  for (const sessionId of effects.endedSessionIds) {
    context.realtime.disconnectSession(sessionId);
  }
  for (const event of effects.events) {
    context.realtime.publishEvent(event);
  }
  return result;
}

// Runs a unit of work that inserts the row `id`, and returns whether it did.
// A resent request fails, on the primary key or on a rule that has changed since;
// it returns false if the stored row has ownerFields, and is a 409 otherwise.
export async function createIdempotently(
  context,
  { tableName, id, ownerFields },
  insertRecord,
) {
  try {
    await runUnitOfWork(context, insertRecord);
    return true;
  } catch (error) {
    if (isDatabaseUnavailableError(error)) {
      throw error;
    }
    const storedRow = await context.database(tableName).where({ id }).first();
    if (!storedRow) {
      throw error;
    }
    if (
      Object.entries(ownerFields).some(
        ([name, value]) => storedRow[name] !== value,
      )
    ) {
      throw new HttpError('id_conflict', `id ${id} belongs to another record`);
    }
    return false;
  }
}
