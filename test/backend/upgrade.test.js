import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { Logger, runMigrations } from 'graphile-worker';
import knex from 'knex';
import { insertSession } from '../../backend/models/sessionModel.js';
import { createTemporaryDatabase } from '../../dev/databaseAdmin.js';
import { createApiClient, getItemIds, getItems } from '../helpers/apiClient.js';
import { deliverNotifications } from '../helpers/notifications.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicket,
  getMessages,
  getTicket,
  sendMessage,
} from '../helpers/ticketFixtures.js';

const MIGRATIONS_DIRECTORY = join(
  import.meta.dirname,
  '../../backend/migrations',
);
const RELEASED_MIGRATION_COUNT = 6;
const RELEASED_DATA_PATH = join(import.meta.dirname, 'release-1.0.0.sql');

async function restoreReleasedDatabase(connectionString) {
  const database = knex({ client: 'pg', connection: { connectionString } });
  for (let index = 0; index < RELEASED_MIGRATION_COUNT; index += 1) {
    await database.migrate.up({ directory: MIGRATIONS_DIRECTORY });
  }
  await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
  await database.raw(await readFile(RELEASED_DATA_PATH, 'utf8'));
  await database.destroy();
}

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
await restoreReleasedDatabase(databaseUrl);
const server = await startTestServer({ config: { databaseUrl } });
after(() => server.stopServer().then(dropDatabase));
await deliverNotifications(server);

async function signInAs(role) {
  const user = await server.database('users').where({ role }).first();
  const token = await insertSession(server.database, { userId: user.id });
  return { ...user, client: createApiClient(server, token) };
}

const users = {
  manager: await signInAs('manager'),
  resident: await signInAs('resident'),
  provider: await signInAs('provider'),
};
const { id: ticketId } = await server.database('tickets').first();
const { threadId } = await getTicket(users.manager, ticketId);

test('translations that release 1.0.0 queued are made', async () => {
  const statuses = await server.database('translations').distinct('status');

  assert.deepEqual(statuses, [{ status: 'done' }]);
});

for (const [role, expectedText] of [
  ['manager', 'Da ieri sera esce acqua'],
  ['manager', 'Grazie, sono a casa'],
  ['resident', 'Wir kommen am Montag.'],
  ['provider', 'Bitte den Siphon prüfen.'],
]) {
  test(`the queued e-mail "${expectedText}" reaches the ${role} once`, () => {
    const emails = server.mailer.sentEmails.filter(({ text }) =>
      text.includes(expectedText),
    );

    assert.deepEqual(
      emails.map(({ to }) => to),
      [users[role].email],
    );
  });
}

test('a stored thread opens', async () => {
  const messages = await getMessages(users.resident, threadId);

  assert.deepEqual(
    messages.map(({ text }) => text),
    ['Wir kommen am Montag.', 'Grazie, sono a casa tutto il giorno.'],
  );
});

test('a stored work order opens', async () => {
  const [workOrder] = await getItems(users.provider.client.get('/work-orders'));

  assert.equal(workOrder.note, 'Bitte den Siphon prüfen.');
});

test('a two-letter search finds a stored ticket', async () => {
  const ticketIds = await getItemIds(
    users.manager.client.get('/tickets', { search: 'cq' }),
  );

  assert.deepEqual(ticketIds, [ticketId]);
});

test("a new message continues the stored thread's sequence", async () => {
  const message = await sendMessage(users.manager, threadId, 'Bis dann.');

  assert.equal(message.sequenceNumber, 3);
});

test('a new ticket continues the stored numbers', async () => {
  const unit = await server.database('units').first();

  const ticket = await createTicket({ ...users.resident, unit });

  assert.equal(ticket.number, 2);
});
