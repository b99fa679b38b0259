import { updateMessageSchema } from '@domelda/domain';
import { listEngineLanguages } from '../services/engineLanguages.js';
import {
  correctMessageLanguage,
  requestThreadTranslations,
} from '../services/translationRequests.js';
import { parseInput, parsePathId } from '../utils/parseInput.js';
import { loadMessage } from './messageController.js';

export async function listLanguages(request, response) {
  const items = await listEngineLanguages(request.context);
  response.json({ items, nextCursor: null });
}

export async function requestTranslations(request, response) {
  const { context, user } = request;
  await requestThreadTranslations(context, user, parsePathId(request));
  response.status(202).end();
}

export async function updateMessage(request, response) {
  const { context, user } = request;
  const messageId = parsePathId(request);
  const { lang } = parseInput(updateMessageSchema, request.body);
  await correctMessageLanguage(context, user, messageId, lang);
  response.json(await loadMessage(request, messageId));
}
