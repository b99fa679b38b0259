// The JSON in this file is what released apps have on disk. Do not update it
// when a format changes: add the new version beside it.
import { createFakeDevice } from '../../fakes/fakeDevice';
import { getBody } from '../../helpers/apiClient';
import {
  createTicketFixture,
  getMessages,
  getTicket,
} from '../../helpers/ticketFixtures';
import { server } from '../support/server';
import { getEntries, waitForNoPendingEntry } from './support/queueActions';
import { getUserServices, startServices } from './support/runningServices';

const TICKET_ID = '6f1c1b0e-52a4-4c55-9d0b-0a3f4f1f7a01';
const MESSAGE_ID = '6f1c1b0e-52a4-4c55-9d0b-0a3f4f1f7a02';

// A device with a version 1 session and one stored photo.
async function createSignedInDevice() {
  const fixture = await createTicketFixture(server);
  const { id, token, client } = fixture.resident;
  const device = createFakeDevice({ token });
  const record = await getBody(client.get('/account'));
  await device.storage.setItem(
    'session/account',
    JSON.stringify({ version: 1, record }),
  );
  const photoPath = `users/${id}/attachments/photo.jpg`;
  await device.files.storeFile(device.controls.createPhoto(), photoPath);
  return { ...fixture, device, photoPath };
}

test('a version 1 ticket entry is sent with its photo', async () => {
  const { device, photoPath, resident, unit } = await createSignedInDevice();
  await device.storage.setItem(
    `users/${resident.id}/queue/${TICKET_ID}`,
    `{"version": 1, "record": {
      "id": "${TICKET_ID}", "type": "ticket",
      "body": {"category": "damage", "originalText": "Acqua in cantina", "title": "Cantina",
        "propertyId": "${unit.propertyId}", "unitId": "${unit.id}"},
      "photos": [{"path": "${photoPath}", "name": "photo.jpg", "type": "image/jpeg",
        "sizeBytes": 290, "uploadStatus": "pending"}],
      "files": [], "position": 1, "createdAt": "2027-01-07T09:00:00.000Z",
      "status": "pending", "error": null}}`,
  );

  await startServices(device);
  await waitForNoPendingEntry();

  expect(await getTicket(resident, TICKET_ID)).toMatchObject({
    originalText: 'Acqua in cantina',
    photoKeys: [expect.any(String)],
  });
});

test('a version 1 message entry is sent with its photo', async () => {
  const { device, photoPath, resident, ticket } = await createSignedInDevice();
  await device.storage.setItem(
    `users/${resident.id}/queue/${MESSAGE_ID}`,
    `{"version": 1, "record": {
      "id": "${MESSAGE_ID}", "type": "message", "threadId": "${ticket.threadId}",
      "body": {"text": "Ecco la foto"},
      "photos": [{"path": "${photoPath}", "name": "photo.jpg", "type": "image/jpeg",
        "sizeBytes": 290, "key": null, "uploadStatus": "failed"}],
      "files": [], "position": 2, "createdAt": "2027-01-07T09:01:00.000Z",
      "status": "pending", "error": null}}`,
  );

  await startServices(device);
  await waitForNoPendingEntry();

  expect(await getMessages(resident, ticket.threadId)).toMatchObject([
    { text: 'Ecco la foto', photoKeys: [expect.any(String)] },
  ]);
});

test('a version 1 draft opens', async () => {
  const { device, photoPath, resident } = await createSignedInDevice();
  await device.storage.setItem(
    `users/${resident.id}/drafts/newTicket`,
    `{"version": 1, "record": {
      "text": "Esce acqua", "category": "damage", "files": [],
      "photos": [{"path": "${photoPath}", "name": "photo.jpg", "type": "image/jpeg",
        "sizeBytes": 290}]}}`,
  );

  await startServices(device);

  expect(getUserServices().draftStore.getDraft('newTicket')).toMatchObject({
    text: 'Esce acqua',
    category: 'damage',
    photos: [{ path: photoPath }],
  });
});

test.each([
  ['of an unknown version', '{"version": 99, "record": {}}'],
  ['that is cut off', '{"version": 1, "rec'],
])('an entry %s is skipped and stays in storage', async (description, text) => {
  const { device, resident } = await createSignedInDevice();
  const storageKey = `users/${resident.id}/queue/${MESSAGE_ID}`;
  await device.storage.setItem(storageKey, text);

  await startServices(device);

  expect(getEntries()).toEqual([]);
  expect(await device.storage.getItem(storageKey)).toBe(text);
});
