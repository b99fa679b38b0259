import {
  changePasswordSchema,
  registerPushTokenSchema,
  updateAccountSchema,
} from '@domelda/domain';
import { serializeAccount } from '../serializers/userSerializer.js';
import {
  changeAccount,
  changePassword,
  eraseAccount,
  loadAccount,
  savePushToken,
} from '../services/accountService.js';
import { parseInput } from '../utils/parseInput.js';

export async function getAccount(request, response) {
  const account = await loadAccount(request.context, request.user);
  response.json(serializeAccount(account));
}

export async function updateAccount(request, response) {
  const changes = parseInput(updateAccountSchema, request.body);
  await changeAccount(request.context, request.user, changes);
  await getAccount(request, response);
}

export async function deleteAccount(request, response) {
  await eraseAccount(request.context, request.user);
  response.status(204).end();
}

export async function updatePassword(request, response) {
  const input = parseInput(changePasswordSchema, request.body);
  await changePassword(request.context, request.user, input);
  response.status(204).end();
}

export async function registerPushToken(request, response) {
  const { token } = parseInput(registerPushTokenSchema, request.body);
  await savePushToken(request.context, request.user, token);
  response.status(204).end();
}
