import assert from 'node:assert/strict';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { postAuth } from '../helpers/accountFixtures.js';
import {
  assertNothingLost,
  startFaultRun,
} from '../helpers/faults/faultRun.js';
import { runDelayedJobs, runJob } from '../helpers/jobs.js';
import { generatePdf } from '../helpers/mediaFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

const CLIENT_COUNT = 2;

async function startRun(testContext) {
  const run = await startFaultRun(CLIENT_COUNT);
  testContext.after(run.stopRun);
  return run;
}

// Stops the load once it has recovered, then moves time forward in the database:
// job locks expire, and retries become due.
async function finishRun(run) {
  await run.load.waitForProgress();
  await run.load.stopLoad();
  await run.database.raw(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '3 minutes'`,
  );
  await runJob(run, 'unlockAbandonedJobs');
  await runDelayedJobs(run);
}

async function waitForTranslatorRequest({ translationServer }) {
  const requestCount = translationServer.requests.length;
  await waitUntil(() => translationServer.requests.length > requestCount);
}

function requestMagicLink({ server, fixture }) {
  return postAuth(server, 'magic', { email: fixture.resident.email });
}

function hasMagicLinkEmail({ smtpServer }) {
  return smtpServer.receivedEmails.some(({ text }) =>
    text.includes('/links/magic/'),
  );
}

// Sends an upload without its closing boundary. Resolves, once the server has the
// request, to a function that completes it and returns the status.
async function startUpload({ server, fixture }) {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${fixture.resident.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      Expect: '100-continue',
    },
  });
  const responsePromise = once(upload, 'response').catch(() => []);
  await once(upload, 'continue');
  upload.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="Slow.pdf"\r\n\r\n',
  );
  upload.write(generatePdf());
  return async function finishUpload() {
    upload.end('\r\n--part--\r\n');
    const [response] = await responsePromise;
    return response?.resume().statusCode;
  };
}

test('SIGKILL in the middle of a job loses nothing', async testContext => {
  const run = await startRun(testContext);
  run.translationServer.setMode('hang');
  await waitForTranslatorRequest(run);

  await run.server.stopServer('SIGKILL');
  run.translationServer.setMode('normal');
  await run.startServer();

  await finishRun(run);
  await assertNothingLost(run);
});

test('SIGKILL in the middle of an upload stores no partial file', async testContext => {
  const run = await startRun(testContext);
  await startUpload(run);
  await run.load.waitForProgress();

  await run.server.stopServer('SIGKILL');
  await run.startServer();

  await finishRun(run);
  await assertNothingLost(run);
  assert.deepEqual(
    await run.database('media').where({ fileName: 'Slow.pdf' }),
    [],
  );
});

test('SIGTERM under load loses nothing', async testContext => {
  const run = await startRun(testContext);

  const exitCode = await run.server.stopServer('SIGTERM');
  await run.startServer();

  assert.equal(exitCode, 0);
  await finishRun(run);
  await assertNothingLost(run);
});

async function sendSigterm({ server }) {
  server.childProcess.kill('SIGTERM');
  await waitUntil(() => server.logEntries.some(({ signal }) => signal));
}

test('SIGTERM lets a request in progress finish', async testContext => {
  const run = await startRun(testContext);
  const finishUpload = await startUpload(run);

  await sendSigterm(run);

  assert.equal(await finishUpload(), 201);
});

test('SIGTERM lets the jobs in progress finish', async testContext => {
  const run = await startRun(testContext);
  const exitPromise = once(run.server.childProcess, 'exit');
  run.translationServer.setMode('hang');
  await waitForTranslatorRequest(run);
  const runningJobs = await run.database.raw(
    `select key from graphile_worker.jobs where locked_at is not null and task_identifier = 'translateText'`,
  );

  await sendSigterm(run);
  run.translationServer.setMode('normal');
  run.translationServer.resumeRequests();
  await exitPromise;

  const statuses = await run
    .database('translations')
    .whereIn(
      'id',
      runningJobs.map(({ key }) => key),
    )
    .distinct('status');
  assert.deepEqual(statuses, [{ status: 'done' }]);
});

test('dropped database connections lose nothing and need no restart', async testContext => {
  const run = await startRun(testContext);

  for (let dropCount = 0; dropCount < 5; dropCount += 1) {
    await run.load.waitForProgress();
    run.proxy.dropConnections();
  }

  await finishRun(run);
  await assertNothingLost(run);
});

for (const mode of ['hang', 'refuse', 'nonsense']) {
  test(`a translator in mode ${mode} loses nothing`, async testContext => {
    const run = await startRun(testContext);

    run.translationServer.setMode(mode);
    await waitForTranslatorRequest(run);
    await run.load.waitForProgress();
    run.translationServer.setMode('normal');
    run.translationServer.resumeRequests();

    await finishRun(run);
    await assertNothingLost(run);
  });

  test(`SMTP in mode ${mode} loses no report and no e-mail`, async testContext => {
    const run = await startRun(testContext);

    run.smtpServer.setMode(mode);
    await requestMagicLink(run);
    await run.load.waitForProgress();
    run.smtpServer.setMode('normal');

    await finishRun(run);
    await assertNothingLost(run);
    assert.ok(hasMagicLinkEmail(run));
  });
}

test('a hung translator does not hold up a sign-in e-mail', async testContext => {
  const run = await startRun(testContext);
  run.translationServer.setMode('hang');
  await run.load.waitForProgress();

  await requestMagicLink(run);

  await waitUntil(() => hasMagicLinkEmail(run));
  // No translation has timed out, so every translation worker is still waiting.
  assert.deepEqual(
    await run.database('translations').where({ status: 'failed' }),
    [],
  );
});

// Returns false when an upload has created the directory again.
function replaceWithFile(directory) {
  return rm(directory, { recursive: true, force: true })
    .then(() => writeFile(directory, ''))
    .then(
      () => true,
      () => false,
    );
}

test('an unwritable media directory gives 503 and loses nothing', async testContext => {
  const run = await startRun(testContext);
  const stagingPath = join(run.variables.MEDIA_DIRECTORY, 'staging');

  // A file in place of the directory stops root too, which permissions do not.
  await waitUntil(() => replaceWithFile(stagingPath));
  await waitUntil(() => run.load.errorStatuses.has(503));
  await rm(stagingPath);

  await finishRun(run);
  await assertNothingLost(run);
});
