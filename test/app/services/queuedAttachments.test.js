import { randomUUID } from 'node:crypto';
import { createTicketFixture, getMessages } from '../../helpers/ticketFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import { failRequests, restoreRequests } from '../support/failRequests';
import { server } from '../support/server';
import { delayNextResponse, recordRequests } from './support/interceptRequests';
import {
  enqueueMessage,
  getEntries,
  storeAttachment,
  storePhoto,
  waitForNoPendingEntry,
} from './support/queueActions';
import {
  getUserServices,
  startServices,
  startSignedIn,
  stopServices,
} from './support/runningServices';

async function startWithThread(deviceOptions) {
  const { resident, ticket } = await createTicketFixture(server);
  const device = await startSignedIn(resident, deviceOptions);
  return { device, resident, threadId: ticket.threadId };
}

// Stops the app between the upload and the message. Resolves to the media key.
async function stopAfterUpload(threadId) {
  failRequests(/POST .*messages/);
  await enqueueMessage(threadId, { photos: [await storePhoto()] });
  const key = await waitUntil(() => getEntries()[0].photos[0].key);
  await stopServices();
  restoreRequests();
  return key;
}

test('a message is sent once after the app was killed during its upload', async () => {
  const { device, resident, threadId } = await startWithThread();
  const uploadInFlight = delayNextResponse(/POST \/media/);
  await enqueueMessage(threadId, { photos: [await storePhoto()] });
  const releaseResponse = await uploadInFlight;

  await startServices(device);
  releaseResponse();
  await waitForNoPendingEntry();

  expect(await getMessages(resident, threadId)).toMatchObject([
    { photoKeys: [expect.any(String)] },
  ]);
});

test('a finished upload is not repeated after a restart', async () => {
  const { device, resident, threadId } = await startWithThread();
  const key = await stopAfterUpload(threadId);

  await startServices(device);
  await waitForNoPendingEntry();

  expect(await getMessages(resident, threadId)).toMatchObject([
    { photoKeys: [key] },
  ]);
});

test('a photo is uploaded again when the server no longer knows its key', async () => {
  const { device, resident, threadId } = await startWithThread();
  const key = await stopAfterUpload(threadId);
  await server.database('media').where({ key }).delete();

  await startServices(device);
  await waitForNoPendingEntry();

  expect(await getMessages(resident, threadId)).toMatchObject([
    { photoKeys: [expect.not.stringMatching(key)] },
  ]);
});

test('a PDF arrives under its file name', async () => {
  const { device, resident, threadId } = await startWithThread();
  const fileName = 'Abrechnung Müller 100%.pdf';
  const file = await storeAttachment(
    device.controls.createPdf({ name: fileName }),
  );

  await enqueueMessage(threadId, { files: [file] });
  await waitForNoPendingEntry();

  expect(await getMessages(resident, threadId)).toMatchObject([
    { files: [{ fileName }] },
  ]);
});

test('a forwarded photo is attached by its key, with no upload', async () => {
  const { device, resident, threadId } = await startWithThread();
  const { attachmentFiles } = getUserServices();
  const key = await attachmentFiles.uploadLocalFile(
    device.controls.createPhoto(),
  );
  const uploads = recordRequests(/POST \/media/);

  await enqueueMessage(threadId, { photos: [{ key }] });
  await waitForNoPendingEntry();

  expect(await getMessages(resident, threadId)).toMatchObject([
    { photoKeys: [key] },
  ]);
  expect(uploads).toEqual([]);
});

test('a forwarded key that the server does not know fails the entry', async () => {
  const { threadId } = await startWithThread();

  await enqueueMessage(threadId, { photos: [{ key: randomUUID() }] });
  await waitForNoPendingEntry();

  expect(getEntries()[0].error.fields).toEqual({
    photoKeys: { code: 'unknown_reference' },
  });
});

test('a failed upload is marked while its entry stays pending', async () => {
  const { threadId } = await startWithThread();
  failRequests(/POST \/media/, 503);

  await enqueueMessage(threadId, { photos: [await storePhoto()] });
  await waitUntil(() => getEntries()[0].photos[0].uploadStatus === 'failed');

  expect(getEntries()[0].status).toBe('pending');
});

test('an entry whose file is gone fails and keeps its text', async () => {
  const { device, threadId } = await startWithThread({ isOnline: false });
  const photo = await storePhoto();
  await enqueueMessage(threadId, { text: 'Foto', photos: [photo] });

  await device.files.deleteFile(photo.path);
  device.controls.setOnline(true);
  await waitForNoPendingEntry();

  expect(getEntries()).toMatchObject([
    { error: { code: 'file_missing' }, body: { text: 'Foto' } },
  ]);
});

test("an entry's files are deleted once it is sent", async () => {
  const { device, threadId } = await startWithThread();

  await enqueueMessage(threadId, { photos: [await storePhoto()] });
  await waitForNoPendingEntry();

  expect(device.controls.getStoredPaths()).toEqual([]);
});

test('a restart deletes only the files that no draft or entry refers to', async () => {
  const { device, threadId } = await startWithThread({ isOnline: false });
  const queuedPhoto = await storePhoto();
  const draftPhoto = await storePhoto();
  await storePhoto();
  await enqueueMessage(threadId, { photos: [queuedPhoto] });
  getUserServices().draftStore.updateDraft(threadId, { photos: [draftPhoto] });

  await startServices(device);

  expect(device.controls.getStoredPaths()).toEqual([
    queuedPhoto.path,
    draftPhoto.path,
  ]);
});
