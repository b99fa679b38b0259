import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createManager,
  createOrganisation,
} from '../helpers/directoryFixtures.js';
import {
  backdateTicket,
  createTicketFixture,
  getMessages,
  getTicket,
  updateTicket,
} from '../helpers/ticketFixtures.js';
import { assertVisible } from './support/assertions.js';
import { openApp, server } from './support/openApp.js';
import { typeAndSend } from './support/threadActions.js';

const GERMAN_REPLY = 'Der Hausmeister kommt heute noch bei Ihnen vorbei.';

function getCountButton(app, labelKey, total) {
  return app.getButton('dashboard:countLabel', {
    label: app.getText(labelKey),
    total,
  });
}

function getButtonByPrefix(app, prefix) {
  return app.page.getByRole('button', { name: new RegExp(`^${prefix}`) });
}

async function changeStatus(app, status) {
  const statusLabel = app.getText(`ticketStatus.${status}`);
  await getButtonByPrefix(app, 'Status, ').click();
  await getButtonByPrefix(app, statusLabel).click();
  await assertVisible(getButtonByPrefix(app, `Status, ${statusLabel}`));
}

async function chooseAssignee(app, { displayName }) {
  await getButtonByPrefix(app, app.getText('tickets:fields.assignee')).click();
  await app.page.getByRole('combobox').selectOption({ label: displayName });
  await app.getButton('actions.done').click();
}

test('acceptance check 7: an idle ticket appears among the long-runners with a badge', async () => {
  const { manager, ticket } = await createTicketFixture(server);
  await updateTicket(manager, ticket.id, { status: 'in_progress' });
  await backdateTicket(server, ticket.id, 'lastActivityAt', 1.25);
  const app = await openApp({ user: manager });
  await assertVisible(
    app.getByText('Kein offenes Ticket ruht seit mehr als 7 Tagen.'),
  );

  await app.getTab('tabs.more').click();
  await app.getButton('admin:organisation.title').click();
  await app.getField('admin:organisation.longRunnerDays').fill('1');
  await app.getButton('actions.save').click();
  await app.getTab('tabs.dashboard').click();

  const row = app.page.getByTestId('long-runner');
  await assertVisible(row.getByText(`[de] ${ticket.title}`));
  await assertVisible(row.getByText('1 Tag inaktiv'));
});

test('a manager reads a new ticket, replies, assigns it and resolves it', async () => {
  const { organisation, manager, resident, ticket } =
    await createTicketFixture(server);
  const assignee = await createManager(organisation);
  const app = await openApp({ user: manager });

  await getCountButton(app, 'ticketStatus.new', 1).click();
  await app.getByText(`[de] ${ticket.title}`).click();
  await assertVisible(app.getByText(`[de] ${ticket.originalText}`));
  await typeAndSend(app, GERMAN_REPLY);
  await chooseAssignee(app, assignee);
  await changeStatus(app, 'in_progress');
  await changeStatus(app, 'resolved');
  await app.getButton('actions.back').click();
  await app.getTab('tabs.dashboard').click();

  await assertVisible(getCountButton(app, 'ticketStatus.resolved', 1));
  await assertVisible(
    getCountButton(app, 'threads:inbox.filters.needsReply', 0),
  );
  const [reply] = await getMessages(resident, ticket.threadId);
  assert.equal(reply.text, GERMAN_REPLY);
  assert.equal((await getTicket(resident, ticket.id)).assigneeId, assignee.id);
});

test('a tablet shows the four tiles in one row', async () => {
  const { admin } = await createOrganisation(server);

  const app = await openApp({
    user: admin,
    viewport: { width: 820, height: 1180 },
  });

  const firstTile = await getCountButton(
    app,
    'ticketStatus.new',
    0,
  ).boundingBox();
  const lastTile = await getCountButton(
    app,
    'ticketStatus.waiting_provider',
    0,
  ).boundingBox();
  assert.equal(lastTile.y, firstTile.y);
});
