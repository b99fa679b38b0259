import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBody, getItemIds } from '../helpers/apiClient.js';
import {
  createManager,
  createResidentFixture,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createTicket,
  markThreadRead,
  sendMessage,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

async function createUnreadThreads(threadCount) {
  const { organisation, manager, resident } =
    await createResidentFixture(server);
  const threadIds = [];
  while (threadIds.length < threadCount) {
    const { threadId } = await createTicket(resident);
    await sendMessage(resident, threadId, '?');
    threadIds.push(threadId);
  }
  return { organisation, manager, threadIds };
}

function requestUnreadThreads(manager, query) {
  return manager.client.get('/threads', { filter: 'unread', ...query });
}

test('the cursor of the unread filter leads to the older threads', async () => {
  const { manager, threadIds } = await createUnreadThreads(3);
  const { nextCursor } = await getBody(
    requestUnreadThreads(manager, { limit: 1 }),
  );

  const ids = await getItemIds(
    requestUnreadThreads(manager, { cursor: nextCursor }),
  );

  assert.deepEqual(ids, [threadIds[1], threadIds[0]]);
});

test('a manager who joined later can page through partly read threads', async () => {
  const { organisation, threadIds } = await createUnreadThreads(2);
  const colleague = await createManager(organisation);
  await Promise.all(threadIds.map(id => markThreadRead(colleague, id, 0)));
  const { nextCursor } = await getBody(
    requestUnreadThreads(colleague, { limit: 1 }),
  );

  const ids = await getItemIds(
    requestUnreadThreads(colleague, { cursor: nextCursor }),
  );

  assert.deepEqual(ids, [threadIds[0]]);
});

test("the reader's own message moves an unread thread to the top", async () => {
  const { manager, threadIds } = await createUnreadThreads(2);

  await sendMessage(manager, threadIds[0], 'Wir melden uns.');

  assert.deepEqual(await getItemIds(requestUnreadThreads(manager)), threadIds);
});

test('unreadThreadCount stops at 100', async () => {
  const { manager } = await createUnreadThreads(101);

  const counts = await getBody(manager.client.get('/account/counts'));

  assert.equal(counts.unreadThreadCount, 100);
});
