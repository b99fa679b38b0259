import {
  createThreadSchema,
  listThreadsSchema,
  readThreadSchema,
  updateThreadSchema,
} from '@domelda/domain';
import { listLastMessages } from '../models/messageModel.js';
import { findThread, findThreadPage } from '../models/threadModel.js';
import { serializeThread } from '../serializers/threadSerializer.js';
import {
  dismissNeedsReply,
  openResidentThread,
  recordThreadRead,
} from '../services/threadService.js';
import { HttpError, requireRecord } from '../utils/HttpError.js';
import { parseInput, parsePathId } from '../utils/parseInput.js';

async function serializeWithLastMessages({ context, user }, threads) {
  const lastMessages = await listLastMessages(
    context.database,
    user,
    threads.map(({ id }) => id),
  );
  const lastMessageByThreadId = new Map(
    lastMessages.map(message => [message.threadId, message]),
  );
  return threads.map(thread =>
    serializeThread(thread, lastMessageByThreadId.get(thread.id), user),
  );
}

async function loadThread(request, threadId) {
  const thread = requireRecord(
    await findThread(request.context.database, request.user, threadId),
    'Thread',
  );
  const [serializedThread] = await serializeWithLastMessages(request, [thread]);
  return serializedThread;
}

export async function listThreads(request, response) {
  const { context, user } = request;
  const query = parseInput(listThreadsSchema, request.query);
  if (query.filter && query.filter !== 'unread' && user.role !== 'manager') {
    throw new HttpError(
      'forbidden',
      `filter ${query.filter} requires the role manager`,
    );
  }
  const { items, nextCursor } = await findThreadPage(
    context.database,
    user,
    query,
  );
  response.json({
    items: await serializeWithLastMessages(request, items),
    nextCursor,
  });
}

export async function getThread(request, response) {
  response.json(await loadThread(request, parsePathId(request)));
}

export async function createThread(request, response) {
  const input = parseInput(createThreadSchema, request.body);
  const isCreated = await openResidentThread(
    request.context,
    request.user,
    input,
  );
  response
    .status(isCreated ? 201 : 200)
    .json(await loadThread(request, input.id));
}

export async function updateThread(request, response) {
  const threadId = parsePathId(request);
  const { answeredSequenceNumber } = parseInput(
    updateThreadSchema,
    request.body,
  );
  await dismissNeedsReply(
    request.context,
    request.user,
    threadId,
    answeredSequenceNumber,
  );
  response.json(await loadThread(request, threadId));
}

export async function markThreadRead(request, response) {
  const threadId = parsePathId(request);
  const { sequenceNumber } = parseInput(readThreadSchema, request.body);
  await recordThreadRead(
    request.context,
    request.user,
    threadId,
    sequenceNumber,
  );
  response.status(204).end();
}
