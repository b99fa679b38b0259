import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBody, getItems } from '../helpers/apiClient.js';
import { createResidentFixture } from '../helpers/directoryFixtures.js';
import {
  buildDocumentInput,
  createDocument,
  generatePdf,
  getMedia,
  uploadPdf,
} from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);

async function getFieldErrors(manager, fields) {
  const response = await manager.client.post(
    '/documents',
    await buildDocumentInput(manager, fields),
  );
  return response.body.error.fields;
}

test("a new document has its file's details and its scope's name", async () => {
  const { manager, unit } = await createResidentFixture(server);
  const input = await buildDocumentInput(manager, {
    scope: 'unit',
    scopeId: unit.id,
  });

  const response = await manager.client.post('/documents', input);

  assert.equal(response.status, 201);
  assert.deepEqual(response.body, {
    ...input,
    orgId: manager.orgId,
    scopeName: 'Lindenweg 4 · 3.1',
    ownersOnly: false,
    fileName: 'Hausordnung.pdf',
    mimeType: 'application/pdf',
    sizeBytes: generatePdf().length,
    uploadedBy: manager.id,
    createdAt: response.body.createdAt,
  });
});

test('a resent document answers 200 with the stored record', async () => {
  const { manager } = await createResidentFixture(server);
  const input = await buildDocumentInput(manager);
  const document = await createDocument(manager, input);

  const response = await manager.client.post('/documents', input);

  assert.equal(response.status, 200);
  assert.deepEqual(response.body, document);
});

test('a document for the organisation stores no scopeId', async () => {
  const { manager } = await createResidentFixture(server);

  const document = await createDocument(manager, { scopeId: manager.orgId });

  assert.equal(document.scopeId, null);
});

test('a document for a unit needs a scopeId', async () => {
  const { manager } = await createResidentFixture(server);

  const fieldErrors = await getFieldErrors(manager, { scope: 'unit' });

  assert.deepEqual(fieldErrors, { scopeId: { code: 'required' } });
});

test("another organisation's property is not a scope", async () => {
  const { manager } = await createResidentFixture(server);
  const { property } = await createResidentFixture(server);

  const fieldErrors = await getFieldErrors(manager, {
    scope: 'property',
    scopeId: property.id,
  });

  assert.deepEqual(fieldErrors, { scopeId: { code: 'unknown_reference' } });
});

test('a file that the manager cannot see cannot be published', async () => {
  const { manager, resident } = await createResidentFixture(server);

  const fieldErrors = await getFieldErrors(manager, {
    fileKey: await uploadPdf(resident),
  });

  assert.deepEqual(fieldErrors, { fileKey: { code: 'unknown_reference' } });
});

test('documents are paged newest first', async () => {
  const { manager, resident } = await createResidentFixture(server);
  const olderDocument = await createDocument(manager);
  const newerDocument = await createDocument(manager);

  const firstPage = await getBody(
    resident.client.get('/documents', { limit: 1 }),
  );
  const secondPage = await getBody(
    resident.client.get('/documents', { cursor: firstPage.nextCursor }),
  );

  assert.deepEqual(firstPage.items, [newerDocument]);
  assert.deepEqual(secondPage, { items: [olderDocument], nextCursor: null });
});

test('search matches the title without case and accents', async () => {
  const { manager } = await createResidentFixture(server);
  const document = await createDocument(manager, { title: 'Müllabfuhr 2027' });
  await createDocument(manager);

  const documents = await getItems(
    manager.client.get('/documents', { search: 'MULL' }),
  );

  assert.deepEqual(documents, [document]);
});

test('a deleted document disappears for a resident, with its file', async () => {
  const { manager, resident } = await createResidentFixture(server);
  const { id, fileKey } = await createDocument(manager);

  await getBody(manager.client.delete(`/documents/${id}`));

  assert.deepEqual(await getItems(resident.client.get('/documents')), []);
  assert.equal((await getMedia(resident, fileKey)).status, 404);
});
