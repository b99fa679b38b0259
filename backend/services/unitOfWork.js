import { isDatabaseUnavailableError } from '../database/databaseErrors.js';
import { runAsOneStatement } from '../database/runAsOneStatement.js';
import { insertJobs } from '../models/jobModel.js';
import { HttpError } from '../utils/HttpError.js';

// Saves a round trip per query: they run later, as one statement with the jobs.
// Until then no other query sees their rows.
export function deferWrites(unitOfWork, queriesByName) {
  unitOfWork.writes.push(...Object.entries(queriesByName));
}

// Stores the deferred writes and the jobs that have been collected so far.
export async function flushWrites({ database, writes, jobs }) {
  if (writes.length > 0) {
    await runAsOneStatement(database, writes, insertJobs(database, jobs));
  } else if (jobs.length > 0) {
    await insertJobs(database, jobs);
  }
  writes.length = 0;
  jobs.length = 0;
}

// Runs applyChanges in one transaction. The writes and jobs that it collects are
// stored in that transaction; its events and disconnects happen after the commit.
export async function runUnitOfWork(context, applyChanges) {
  const effects = { writes: [], jobs: [], events: [], endedSessionIds: [] };
  const result = await context.database.transaction(async database => {
    const unitOfWork = { database, ...effects };
    const changeResult = await applyChanges(unitOfWork);
    await flushWrites(unitOfWork);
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
