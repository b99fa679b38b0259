import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { MS_PER_DAY } from '@domelda/domain';
import { assertAttachmentsUsable } from '../../backend/services/attachments.js';
import { runJob } from '../helpers/jobs.js';
import {
  createDocument,
  generatePdf,
  getMedia,
  listStoredFiles,
  postFile,
  uploadPdf,
  uploadPhoto,
} from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicket,
  createTicketFixture,
  sendMessage,
} from '../helpers/ticketFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = await startTestServer();
after(server.stopServer);
const { manager, resident, ticket } = await createTicketFixture(server);
const { mediaDirectory } = server.config;
const stagingRoot = join(mediaDirectory, 'staging');

async function backdateMedia(keys, dayCount) {
  await server
    .database('media')
    .whereIn('key', keys)
    .update({ createdAt: new Date(Date.now() - dayCount * MS_PER_DAY) });
}

async function runCleanupAfterDays(keys, dayCount) {
  await backdateMedia(keys, dayCount);
  await runJob(server, 'deleteExpiredMedia');
}

async function getMediaStatus(key) {
  const { status } = await getMedia(manager, key);
  return status;
}

// Puts a file at the directory's path, because permissions do not bind root.
async function disableMediaDirectory(testContext) {
  const backupPath = `${mediaDirectory}-backup`;
  await rename(mediaDirectory, backupPath);
  await writeFile(mediaDirectory, '');
  testContext.after(async () => {
    await rm(mediaDirectory);
    await rename(backupPath, mediaDirectory);
  });
}

function startPartialUpload() {
  const request = createHttpRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${manager.token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  });
  // destroy() emits "socket hang up".
  request.on('error', () => {});
  request.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4',
  );
  return request;
}

test('an upload answers 503 while the media directory cannot be written', async testContext => {
  await disableMediaDirectory(testContext);

  const response = await postFile(
    manager,
    Buffer.concat([generatePdf()], 5_000_000),
  );

  assert.equal(response.status, 503);
});

test('a download answers 503 while the media directory cannot be read', async testContext => {
  const key = await uploadPdf(manager);
  await disableMediaDirectory(testContext);

  assert.equal(await getMediaStatus(key), 503);
});

test('an aborted upload leaves no file', async () => {
  const filesBefore = await listStoredFiles(server);
  const request = startPartialUpload();
  await waitUntil(
    async () => (await listStoredFiles(server)).length > filesBefore.length,
  );

  request.destroy();

  await waitUntil(async () => (await readdir(stagingRoot)).length === 0);
  assert.deepEqual(await listStoredFiles(server), filesBefore);
});

test('the staging directory of a killed upload is deleted', async () => {
  const stagingDirectory = join(stagingRoot, `${Date.now() - MS_PER_DAY}-a`);
  await mkdir(stagingDirectory, { recursive: true });
  await writeFile(join(stagingDirectory, 'full'), generatePdf());

  await runJob(server, 'deleteAbandonedUploads');

  assert.equal(existsSync(stagingDirectory), false);
});

test('the staging directory of an upload in progress is kept', async testContext => {
  const stagingDirectory = await server.mediaStore.createStagingDirectory();
  testContext.after(() =>
    server.mediaStore.deleteStagingDirectory(stagingDirectory),
  );

  await runJob(server, 'deleteAbandonedUploads');

  assert.equal(existsSync(stagingDirectory), true);
});

test('an upload that nothing holds is kept for 29 days', async () => {
  const key = await uploadPhoto(manager);

  await runCleanupAfterDays([key], 29);

  assert.equal(await getMediaStatus(key), 200);
});

test('an upload that nothing holds is deleted with its files after 30 days', async () => {
  const filesBefore = await listStoredFiles(server);
  const key = await uploadPhoto(manager);

  await runCleanupAfterDays([key], 31);

  assert.equal(await getMediaStatus(key), 404);
  assert.deepEqual(await listStoredFiles(server), filesBefore);
});

test('the cleanup continues beyond its first batch of 100 uploads', async () => {
  const keys = [];
  while (keys.length <= 100) {
    keys.push(await uploadPdf(manager));
  }

  await runCleanupAfterDays(keys, 31);

  assert.deepEqual(await server.database('media').whereIn('key', keys), []);
});

test('uploads that a ticket, a message or a document holds are kept', async () => {
  const ticketPhotoKey = await uploadPhoto(resident);
  await createTicket(resident, { photoKeys: [ticketPhotoKey] });
  const photoKeys = [await uploadPhoto(resident)];
  const fileKeys = [await uploadPdf(resident)];
  await sendMessage(resident, ticket.threadId, 'Ecco', { photoKeys, fileKeys });
  const document = await createDocument(manager);
  const keys = [ticketPhotoKey, ...photoKeys, ...fileKeys, document.fileKey];

  await runCleanupAfterDays(keys, 31);

  assert.deepEqual(
    await Promise.all(keys.map(getMediaStatus)),
    [200, 200, 200, 200],
  );
});

test("an old document's file is deleted after the document", async () => {
  const { id, fileKey } = await createDocument(manager);
  await runCleanupAfterDays([fileKey], 31);
  await manager.client.delete(`/documents/${id}`);

  await runJob(server, 'deleteExpiredMedia');

  assert.equal(await getMediaStatus(fileKey), 404);
});

test('the cleanup skips an expired upload that is being attached', async () => {
  const key = await uploadPhoto(manager);
  await backdateMedia([key], 31);

  await server.database.transaction(async transaction => {
    await assertAttachmentsUsable(transaction, manager, { photoKeys: [key] });
    await runJob(server, 'deleteExpiredMedia');
  });

  assert.equal(await getMediaStatus(key), 200);
});
