import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  deferWrites,
  flushWrites,
  runUnitOfWork,
} from '../../backend/services/unitOfWork.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);

// Defers a row and queues a job that no runner takes. Both have `name`.
function collectChanges(unitOfWork, name, managerLanguage = 'de') {
  deferWrites(unitOfWork, {
    newOrganisation: unitOfWork
      .database('organisations')
      .insert({ id: randomUUID(), name, managerLanguage }),
  });
  unitOfWork.jobs.push({ name });
}

async function countStoredChanges(name) {
  const rows = await server.database('organisations').where({ name });
  const jobs = await server
    .database('graphileWorker.jobs')
    .where({ taskIdentifier: name });
  return { rowCount: rows.length, jobCount: jobs.length };
}

test('a deferred write is stored with its job', async () => {
  const name = randomUUID();

  await runUnitOfWork(server, unitOfWork => collectChanges(unitOfWork, name));

  assert.deepEqual(await countStoredChanges(name), {
    rowCount: 1,
    jobCount: 1,
  });
});

test('a deferred write that fails stores no job', async () => {
  const name = randomUUID();

  await assert.rejects(
    runUnitOfWork(server, unitOfWork => collectChanges(unitOfWork, name, null)),
  );

  assert.deepEqual(await countStoredChanges(name), {
    rowCount: 0,
    jobCount: 0,
  });
});

test('the commit does not repeat what was flushed', async () => {
  const name = randomUUID();

  await runUnitOfWork(server, async unitOfWork => {
    collectChanges(unitOfWork, name);
    await flushWrites(unitOfWork);
  });

  assert.deepEqual(await countStoredChanges(name), {
    rowCount: 1,
    jobCount: 1,
  });
});
