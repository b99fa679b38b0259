import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  createManager,
  createOrganisation,
  createProvider,
  createProviderUser,
} from '../helpers/directoryFixtures.js';
import {
  createDocument,
  getMedia,
  uploadPdf,
  uploadPhoto,
} from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createThreadsFixture,
  createTicket,
  createWorkOrder,
  sendMessage,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

const fixture = await createThreadsFixture(server);
const { organisation, manager, resident, ticket } = fixture;
const secondProvider = await createProvider(organisation);
await createWorkOrder(manager, ticket.id, secondProvider.id);

const usersByParty = {
  colleague: await createManager(organisation),
  reporter: resident,
  owner: fixture.owner,
  provider: fixture.providerUser,
  secondProvider: await createProviderUser(organisation, secondProvider),
  otherOrganisation: (await createOrganisation(server)).admin,
};

// Every party that is not in expectedParties must get a 404.
async function assertReadableBy(key, expectedParties, query) {
  for (const [party, user] of Object.entries(usersByParty)) {
    const { status } = await getMedia(user, key, query);
    assert.equal(
      status,
      expectedParties.includes(party) ? 200 : 404,
      `${party} got ${status}`,
    );
  }
}

function postReporterMessage(attachments) {
  return resident.client.post(`/threads/${ticket.threadId}/messages`, {
    id: randomUUID(),
    ...attachments,
  });
}

test('an upload that nothing holds is readable by its uploader only', async () => {
  const key = await uploadPhoto(resident);

  await assertReadableBy(key, ['reporter']);
});

test("a ticket's photo is readable by managers, the reporter and a provider with an order", async () => {
  const key = await uploadPhoto(resident);
  const { id } = await createTicket(resident, { photoKeys: [key] });

  await createWorkOrder(manager, id, fixture.provider.id);

  await assertReadableBy(key, ['colleague', 'reporter', 'provider']);
});

for (const [description, threadId, expectedParties] of [
  ['an internal note', fixture.internalThread.id, ['colleague']],
  ["the reporter's thread", ticket.threadId, ['colleague', 'reporter']],
  ["the owner's thread", fixture.ownerThread.id, ['colleague', 'owner']],
  [
    "a provider's thread",
    fixture.workOrder.threadId,
    ['colleague', 'provider'],
  ],
]) {
  test(`attachments in ${description} are readable by: ${expectedParties.join(', ')}`, async () => {
    const photoKey = await uploadPhoto(manager);
    const fileKey = await uploadPdf(manager);

    await sendMessage(manager, threadId, 'Anbei', {
      photoKeys: [photoKey],
      fileKeys: [fileKey],
    });

    await assertReadableBy(photoKey, expectedParties);
    await assertReadableBy(photoKey, expectedParties, { size: 'thumbnail' });
    await assertReadableBy(fileKey, expectedParties);
  });
}

test("a provider's quote becomes readable by the owner when a manager forwards it", async () => {
  const { providerUser, workOrder, ownerThread } = fixture;
  const fileKeys = [await uploadPdf(providerUser)];
  await sendMessage(providerUser, workOrder.threadId, 'Oferta', { fileKeys });

  await sendMessage(manager, ownerThread.id, 'Das Angebot', { fileKeys });

  await assertReadableBy(fileKeys[0], ['colleague', 'provider', 'owner']);
});

test("a document's file is readable by those who see the document", async () => {
  const { fileKey } = await createDocument(manager, { ownersOnly: true });

  await assertReadableBy(fileKey, ['colleague', 'owner']);
});

test('the reporter cannot attach the key of an internal photo', async () => {
  const photoKeys = [await uploadPhoto(manager)];
  await sendMessage(manager, fixture.internalThread.id, 'Intern', {
    photoKeys,
  });

  const response = await postReporterMessage({ photoKeys });

  assert.deepEqual(response.body.error.fields, {
    photoKeys: { code: 'unknown_reference' },
  });
});

test('an unknown key cannot be attached', async () => {
  const response = await postReporterMessage({ fileKeys: [randomUUID()] });

  assert.deepEqual(response.body.error.fields, {
    fileKeys: { code: 'unknown_reference' },
  });
});

test('a PDF among photoKeys is invalid', async () => {
  const response = await postReporterMessage({
    photoKeys: [await uploadPdf(resident)],
  });

  assert.deepEqual(response.body.error.fields, {
    photoKeys: { code: 'invalid' },
  });
});

test('an image among fileKeys is invalid', async () => {
  const response = await postReporterMessage({
    fileKeys: [await uploadPhoto(resident)],
  });

  assert.deepEqual(response.body.error.fields, {
    fileKeys: { code: 'invalid' },
  });
});
