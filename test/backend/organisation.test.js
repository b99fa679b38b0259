import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createFakeTranslator } from '../fakes/fakeTranslator.js';
import { getBody, getItems } from '../helpers/apiClient.js';
import {
  createOrganisation,
  createResidentFixture,
} from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import { startTestServer } from '../helpers/testServer.js';
import { createTicketFixture } from '../helpers/ticketFixtures.js';

const TITLE = {
  it: 'Il lavandino della cucina perde acqua',
  de: 'Die Küchenspüle ist undicht',
  en: 'The kitchen sink is leaking',
};

const server = await startTestServer({
  translator: createFakeTranslator({ phrases: [TITLE] }),
});
after(server.stopServer);

test('a resident reads the settings that an admin saved', async () => {
  const { organisation, manager, resident } =
    await createResidentFixture(server);
  const settings = {
    name: 'Weber & Söhne',
    managerLanguage: 'en',
    longRunnerDays: 1,
    emergencyPhone: '+49 30 23125 110',
    privacyUrl: 'https://example.org/datenschutz',
    imprintUrl: 'https://example.org/impressum',
  };

  await getBody(manager.client.patch('/organisation', settings));

  assert.deepEqual(await getBody(resident.client.get('/organisation')), {
    ...settings,
    id: organisation.id,
    createdAt: organisation.createdAt.toJSON(),
  });
});

test('a blank emergency phone clears it', async () => {
  const { admin } = await createOrganisation(server, {
    emergencyPhone: '030 23125 110',
  });

  const response = await admin.client.patch('/organisation', {
    emergencyPhone: '',
  });

  assert.equal(response.body.emergencyPhone, null);
});

test('longRunnerDays of 0 is out of range', async () => {
  const { admin } = await createOrganisation(server);

  const response = await admin.client.patch('/organisation', {
    longRunnerDays: 0,
  });

  assert.equal(response.body.error.fields.longRunnerDays.code, 'out_of_range');
});

test('an empty PATCH returns the unchanged organisation', async () => {
  const { admin } = await createOrganisation(server);
  const organisation = await getBody(admin.client.get('/organisation'));

  const response = await admin.client.patch('/organisation');

  assert.deepEqual(response.body, organisation);
});

test('ticket titles and search follow a change of the manager language', async () => {
  const { manager } = await createTicketFixture(server, { title: TITLE.it });
  await waitForJobs(server);

  await getBody(
    manager.client.patch('/organisation', { managerLanguage: 'en' }),
  );
  await waitForJobs(server);

  const tickets = await getItems(
    manager.client.get('/tickets', { search: 'sink' }),
  );
  assert.deepEqual(
    tickets.map(({ title }) => title),
    [TITLE.en],
  );
});
