import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  createResident,
  createResidentFixture,
  createUnit,
} from '../helpers/directoryFixtures.js';
import {
  createDocument,
  generatePdf,
  uploadPdf,
} from '../helpers/mediaFixtures.js';
import { assertHidden, assertVisible } from './support/assertions.js';
import { openApp, server } from './support/openApp.js';

const TITLE = 'Abrechnung Müller 100%';
const FILE_NAME = `${TITLE}.pdf`;

async function openDocumentsTab(resident) {
  const app = await openApp({ user: resident });
  await app.getTab('tabs.documents').click();
  return app;
}

function getDocumentCard(app) {
  return app.page.getByRole('button', { name: TITLE });
}

async function uploadUnitDocument(app, unit) {
  await app.getTab('tabs.more').click();
  await app.getByKey('tabs.documents').click();
  await app.getButton('documents:upload.title').click();
  await app.chooseFiles(app.getByKey('actions.choose').first(), [
    { name: FILE_NAME, mimeType: 'application/pdf', buffer: generatePdf() },
  ]);
  await app.getByKey('documents:scope.unit').click();
  await app.getByKey('actions.choose').last().click();
  await app.page.getByRole('radio', { name: unit.label }).click();
  await app.getButton('documents:upload.submit').click();
  await assertVisible(app.getByKey('documents:upload.done'));
}

test("acceptance check 10: a unit's document is seen by its resident and not by another unit's", async () => {
  const { organisation, property, unit, manager, resident } =
    await createResidentFixture(server);
  const otherUnit = await createUnit(organisation, property, { label: '4.2' });
  const otherResident = await createResident(organisation, otherUnit);

  await uploadUnitDocument(await openApp({ user: manager }), unit);

  await assertVisible(getDocumentCard(await openDocumentsTab(resident)));
  const otherApp = await openDocumentsTab(otherResident);
  await assertVisible(otherApp.getButton('documents:list.refresh'));
  await assertHidden(getDocumentCard(otherApp));
});

test('an opened document is readable after a restart without a network', async () => {
  const { manager, resident } = await createResidentFixture(server);
  await createDocument(manager, {
    title: TITLE,
    fileKey: await uploadPdf(manager, FILE_NAME),
  });
  const app = await openDocumentsTab(resident);
  await getDocumentCard(app).click();
  await assertVisible(app.page.getByTitle('PDF'));
  await app.setOffline(true);

  await app.restartApp();
  await app.getTab('tabs.documents').click();
  await getDocumentCard(app).click();
  await assertVisible(app.page.getByTitle('PDF'));
  const [download] = await Promise.all([
    app.page.waitForEvent(
      'download',
      event => event.suggestedFilename() === FILE_NAME,
    ),
    app.getButton('documents:viewer.export').click(),
  ]);

  assert.deepEqual(await readFile(await download.path()), generatePdf());
});
