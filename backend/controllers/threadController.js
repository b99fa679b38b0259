import {
  createThreadSchema,
  listThreadsSchema,
  readThreadSchema,
  updateThreadSchema,
} from '@domelda/domain';
import { mapPage } from '../database/pagination.js';
import { findThread, findThreadPage } from '../models/threadModel.js';
import { serializeThread } from '../serializers/threadSerializer.js';
import {
  dismissNeedsReply,
  openResidentThread,
  recordThreadRead,
} from '../services/threadService.js';
import { HttpError, requireRecord } from '../utils/HttpError.js';
import { parseInput, parsePathId } from '../utils/parseInput.js';

async function loadThread(request, threadId) {
  const thread = requireRecord(
    await findThread(request.context.database, request.user, threadId),
    'Thread',
  );
  return serializeThread(thread, request.user);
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
  const page = await findThreadPage(context.database, user, query);
  response.json(mapPage(page, thread => serializeThread(thread, user)));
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
