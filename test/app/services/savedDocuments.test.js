import { MAX_PAGE_SIZE } from '@domelda/domain';
import { updateUser } from '../../helpers/accountFixtures';
import { getBody } from '../../helpers/apiClient';
import { createResidentFixture } from '../../helpers/directoryFixtures';
import { createDocument } from '../../helpers/mediaFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import { interceptRequests } from '../support/failRequests';
import { server } from '../support/server';
import {
  getUserServices,
  services,
  startServices,
  startSignedIn,
} from './support/runningServices';

async function startWithUnitDocument() {
  const { manager, resident, unit } = await createResidentFixture(server);
  const document = await createDocument(manager, {
    scope: 'unit',
    scopeId: unit.id,
  });
  const device = await startSignedIn(resident);
  return { manager, resident, document, device };
}

function saveDocument(document) {
  return getUserServices().savedDocumentStore.saveDocument(document);
}

function getSavedDocuments() {
  return getUserServices().savedDocumentStore.getDocuments();
}

function waitForFileCount(device, expectedCount) {
  return waitUntil(
    () => device.controls.getStoredPaths().length === expectedCount,
  );
}

test("moving out removes the unit's saved document with no screen mounted", async () => {
  const { manager, resident, document, device } = await startWithUnitDocument();
  await saveDocument(document);
  device.controls.setOnline(false);
  await updateUser(manager, resident.id, { unitIds: [] });

  device.controls.setOnline(true);

  await waitForFileCount(device, 0);
  expect(getSavedDocuments()).toEqual([]);
});

test('a sync keeps a saved document that is on a later page', async () => {
  const { manager, document, device } = await startWithUnitDocument();
  const deletedDocument = await createDocument(manager);
  await saveDocument(document);
  await saveDocument(deletedDocument);
  for (let index = 0; index < MAX_PAGE_SIZE; index++) {
    await createDocument(manager, { fileKey: document.fileKey });
  }
  await getBody(manager.client.delete(`/documents/${deletedDocument.id}`));

  await startServices(device);

  await waitUntil(() =>
    getSavedDocuments().every(({ id }) => id !== deletedDocument.id),
  );
  expect(getSavedDocuments()).toEqual([document]);
});

test('a document is not marked as saved when the storage is full', async () => {
  const { document, device } = await startWithUnitDocument();
  device.controls.setStorageFull(true);

  await expect(saveDocument(document)).rejects.toMatchObject({
    code: 'download_failed',
  });

  expect(getSavedDocuments()).toEqual([]);
});

test('a download that finishes after sign-out leaves no file', async () => {
  const { document, device } = await startWithUnitDocument();
  interceptRequests(/^GET \/media/, async forwardRequest => {
    const response = await forwardRequest();
    await services.sessionManager.signOut();
    return response;
  });

  await expect(saveDocument(document)).rejects.toMatchObject({
    code: 'aborted',
  });

  expect(device.controls.getStoredPaths()).toEqual([]);
});

test('a temporary download is deleted at the next start', async () => {
  const { document, device } = await startWithUnitDocument();
  await getUserServices().temporaryDownloads.downloadFile(document);

  await startServices(device);

  expect(device.controls.getStoredPaths()).toEqual([]);
});

test('a document stored in format version 1 opens offline', async () => {
  const { resident, document, device } = await startWithUnitDocument();
  const namespace = `users/${resident.id}/documents`;
  const expectedPath = `${namespace}/${document.fileKey}.pdf`;
  await device.storage.setItem(
    `${namespace}/${document.id}`,
    JSON.stringify({ version: 1, record: document }),
  );
  await device.files.storeFile(device.controls.createPdf(), expectedPath);
  device.controls.setOnline(false);

  await startServices(device);

  expect(await saveDocument(document)).toBe(expectedPath);
});
