import { createMessageSchema, listMessagesSchema } from '@domelda/domain';
import { mapPage } from '../database/pagination.js';
import { findMessage, findMessagePage } from '../models/messageModel.js';
import { hasVisibleThread } from '../models/threadModel.js';
import { serializeMessage } from '../serializers/messageSerializer.js';
import { postMessage } from '../services/messageService.js';
import { requireRecord } from '../utils/HttpError.js';
import { parseInput, parsePathId } from '../utils/parseInput.js';

export async function loadMessage({ context, user }, messageId) {
  const message = requireRecord(
    await findMessage(context.database, user, messageId),
    'Message',
  );
  return serializeMessage(message, user);
}

export async function listMessages(request, response) {
  const { context, user } = request;
  const threadId = parsePathId(request);
  const page = await findMessagePage(
    context.database,
    user,
    threadId,
    parseInput(listMessagesSchema, request.query),
  );
  if (page.items.length === 0) {
    requireRecord(
      await hasVisibleThread(context.database, user, { id: threadId }),
      'Thread',
    );
  }
  response.json(mapPage(page, message => serializeMessage(message, user)));
}

export async function getMessage(request, response) {
  response.json(await loadMessage(request, parsePathId(request)));
}

export async function createMessage(request, response) {
  const threadId = parsePathId(request);
  const input = parseInput(createMessageSchema, request.body);
  const isCreated = await postMessage(
    request.context,
    request.user,
    threadId,
    input,
  );
  response
    .status(isCreated ? 201 : 200)
    .json(await loadMessage(request, input.id));
}
