import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { waitForJobs } from '../helpers/jobs.js';
import { createDocument } from '../helpers/mediaFixtures.js';
import {
  createWorkOrderFixture,
  sendMessage,
} from '../helpers/ticketFixtures.js';
import { openApp, server } from './support/openApp.js';

// WCAG 2.2, levels A and AA. The other axe rules concern the structure of a web page.
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const DOCUMENT_TITLE = 'Hausordnung';
const MESSAGE_TEXT = 'Der Hausmeister kommt heute noch bei Ihnen vorbei.';

const { manager, resident, providerUser, ticket, workOrder } =
  await createWorkOrderFixture(server);
await createDocument(manager, { title: DOCUMENT_TITLE });
await sendMessage(manager, ticket.threadId, MESSAGE_TEXT);
await sendMessage(manager, workOrder.threadId, MESSAGE_TEXT);
await sendMessage(resident, ticket.threadId, 'Grazie, oggi sono a casa.');
await waitForJobs(server);

async function openTab(user, tabKey) {
  const app = await openApp({ user });
  await app.getTab(tabKey).click();
  return app;
}

function openThread(user, threadId) {
  return openApp({ user, link: `domelda://threads/${threadId}` });
}

// Runs axe once contentLocator is visible, so that it checks the loaded screen.
async function assertNoViolations(contentLocator) {
  await contentLocator.first().waitFor();
  const page = contentLocator.page();
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    options => globalThis.axe.run(options),
    { runOnly: WCAG_TAGS },
  );
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
  assert.deepEqual(descriptions, []);
}

// A role locator skips the inactive tabs, which stay mounted.
function getCard(app, name) {
  return app.page.getByRole('button', { name });
}

test('the sign-in form with errors has no violation', async () => {
  const app = await openApp();

  await app.getButton('auth:signIn.submit').click();

  await assertNoViolations(app.page.getByRole('alert'));
});

test("a manager's dashboard has no violation", async () => {
  const app = await openApp({ user: manager });

  await assertNoViolations(app.getByKey('dashboard:chart.title'));
});

test("a manager's ticket list has no violation", async () => {
  const app = await openTab(manager, 'tabs.tickets');

  await assertNoViolations(getCard(app, ticket.title));
});

test("a manager's inbox has no violation", async () => {
  const app = await openTab(manager, 'tabs.inbox');

  await assertNoViolations(getCard(app, resident.displayName));
});

test("a manager's ticket has no violation", async () => {
  const app = await openThread(manager, ticket.threadId);

  await assertNoViolations(app.getByText(MESSAGE_TEXT));
});

test("a manager's forward sheet has no violation", async () => {
  const app = await openThread(manager, ticket.threadId);

  await app.getButton('tickets:detail.forward').click();

  await assertNoViolations(app.getByKey('workOrders:preview.title'));
});

test("a resident's home screen has no violation", async () => {
  const app = await openApp({ user: resident });

  await assertNoViolations(getCard(app, ticket.title));
});

test("a resident's new request has no violation", async () => {
  const app = await openApp({ user: resident });

  await app.getButton('requests:newRequest').click();

  await assertNoViolations(app.getByKey('requests:wizard.category.heading'));
});

test("a resident's ticket has no violation", async () => {
  const app = await openThread(resident, ticket.threadId);

  await assertNoViolations(app.getByText(MESSAGE_TEXT));
});

test("a resident's document list has no violation", async () => {
  const app = await openTab(resident, 'tabs.documents');

  await assertNoViolations(getCard(app, DOCUMENT_TITLE));
});

test("a resident's settings screen has no violation", async () => {
  const app = await openTab(resident, 'tabs.settings');

  await assertNoViolations(app.getByKey('settings:notifications.email'));
});

test("a provider's order list has no violation", async () => {
  const app = await openApp({ user: providerUser });

  await assertNoViolations(getCard(app, ticket.title));
});

test("a provider's work order has no violation", async () => {
  const app = await openThread(providerUser, workOrder.threadId);

  await assertNoViolations(app.getByText(MESSAGE_TEXT));
});
