import { ignoreError } from '../../../src/services/asyncTasks';
import { queryKeys } from '../../../src/services/cache/queryKeys';
import { createFakeDevice } from '../../fakes/fakeDevice';
import { getBody } from '../../helpers/apiClient';
import { createResidentFixture } from '../../helpers/directoryFixtures';
import { createTicketFixture, sendMessage } from '../../helpers/ticketFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import { failRequests, restoreRequests } from '../support/failRequests';
import { server } from '../support/server';
import { delayNextResponse } from './support/interceptRequests';
import {
  enqueueMessage,
  getEntries,
  getSentTexts,
  storePhoto,
  waitForNoPendingEntry,
} from './support/queueActions';
import {
  getSession,
  getUserServices,
  services,
  signIn,
  startServices,
  startSignedIn,
} from './support/runningServices';

function waitForSignOut() {
  return waitUntil(() => getSession().status === 'signedOut');
}

// The resident is offline, with a cached ticket, a queued message and a draft.
async function startWithLocalData() {
  const fixture = await createTicketFixture(server);
  const { resident, ticket } = fixture;
  const device = await startSignedIn(resident, { isOnline: false });
  const ticketKey = queryKeys.tickets.getRecordKey(ticket.id);
  services.queryClient.setQueryData(ticketKey, ticket);
  await enqueueMessage(ticket.threadId, {
    text: 'Foto',
    photos: [await storePhoto()],
  });
  getUserServices().draftStore.updateDraft(ticket.threadId, { text: 'Bozza' });
  return { ...fixture, device, ticketKey };
}

async function expireSession(device) {
  failRequests(/./, 401);
  device.controls.setOnline(true);
  await waitForSignOut();
  restoreRequests();
}

test("the app starts offline, signed in, with the user's units and organisation", async () => {
  const { organisation, resident, unit } = await createResidentFixture(server);
  const device = await startSignedIn(resident, { isOnline: false });

  await startServices(device);

  expect(getSession()).toMatchObject({
    status: 'signedIn',
    user: { units: [{ id: unit.id }], organisation: { id: organisation.id } },
  });
});

test('the first launch clears a token that an earlier install left', async () => {
  const { resident } = await createResidentFixture(server);
  const device = createFakeDevice({ token: resident.token });

  await startServices(device);

  expect(await device.keychain.getToken()).toBeNull();
});

test('an unreadable keychain leads to Sign-in', async () => {
  const { device } = await startWithLocalData();
  jest
    .spyOn(device.keychain, 'getToken')
    .mockRejectedValue(new Error('Locked'));

  await startServices(device);

  expect(getSession().status).toBe('signedOut');
});

test("the device's push token is registered", async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const registration = delayNextResponse(/POST \/account\/push-tokens/);
  await startSignedIn(resident, { pushToken: 'device-1' });
  const releaseResponse = await registration;
  releaseResponse();

  await sendMessage(manager, ticket.threadId, 'Wir kommen morgen');

  const push = await waitUntil(() => server.pushSender.sentPushes[0]);
  expect(push.token).toBe('device-1');
});

test("a 401 keeps the queue for the same user's next sign-in", async () => {
  const { device, resident, ticket } = await startWithLocalData();
  await expireSession(device);

  await signIn(resident);
  await waitForNoPendingEntry();

  expect(await getSentTexts(resident, ticket.threadId)).toEqual(['Foto']);
});

test('a second user sees nothing of the first', async () => {
  const { device, manager, ticket, ticketKey } = await startWithLocalData();
  await expireSession(device);

  await signIn(manager);

  expect(getEntries()).toEqual([]);
  expect(getUserServices().draftStore.getDraft(ticket.threadId).text).toBe('');
  expect(services.queryClient.getQueryData(ticketKey)).toBeUndefined();
});

test('a second user sends nothing of the first', async () => {
  const { device, manager, ticket } = await startWithLocalData();

  await signIn(manager);
  device.controls.setOnline(true);
  await enqueueMessage(ticket.threadId, { text: 'Guten Tag' });
  await waitForNoPendingEntry();

  expect(await getSentTexts(manager, ticket.threadId)).toEqual(['Guten Tag']);
});

test('a late 401 for the previous token does not end the new session', async () => {
  const { manager, resident } = await startWithLocalData();
  await getBody(resident.client.post('/auth/logout'));
  const responseInFlight = delayNextResponse(/GET \/tickets/);
  const request = getUserServices().http.get('/tickets').catch(ignoreError);
  const releaseResponse = await responseInFlight;
  await signIn(manager);

  releaseResponse();
  await request;

  expect(await getUserServices().http.get('/account')).toMatchObject({
    id: manager.id,
  });
});

test('signing out offline leaves no token, record or file on the device', async () => {
  const { device } = await startWithLocalData();
  failRequests(/./);

  await services.sessionManager.signOut();

  expect(await device.keychain.getToken()).toBeNull();
  expect(await device.storage.getAllKeys()).toEqual([]);
  expect(device.controls.getStoredPaths()).toEqual([]);
});

test('signing out ends the session on the server', async () => {
  const { resident } = await createResidentFixture(server);
  await startSignedIn(resident);
  const logout = delayNextResponse(/POST \/auth\/logout/);

  await services.sessionManager.signOut();
  const releaseResponse = await logout;
  releaseResponse();

  expect((await resident.client.get('/account')).status).toBe(401);
});

test('a user who is deactivated while connected returns to Sign-in', async () => {
  const { manager, resident } = await createResidentFixture(server);
  await startSignedIn(resident);

  await getBody(
    manager.client.patch(`/users/${resident.id}`, { active: false }),
  );
  await waitForSignOut();

  expect(getSession().isExpired).toBe(true);
});
