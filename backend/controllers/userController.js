import {
  inviteUserSchema,
  listUsersSchema,
  updateUserSchema,
} from '@domelda/domain';
import { mapPage } from '../database/pagination.js';
import { findUser, listUsers } from '../models/userModel.js';
import { serializeUser } from '../serializers/userSerializer.js';
import {
  changeUser,
  inviteUser,
  resendInvite,
} from '../services/userAdministration.js';
import { requireRecord } from '../utils/HttpError.js';
import { parseInput, parsePathId } from '../utils/parseInput.js';

async function loadUserRecord(request, id) {
  const user = await findUser(request.context.database, request.user.orgId, id);
  return serializeUser(requireRecord(user, 'User'));
}

export async function getUsers(request, response) {
  const filters = parseInput(listUsersSchema, request.query);
  const page = await listUsers(
    request.context.database,
    request.user.orgId,
    filters,
  );
  response.json(mapPage(page, serializeUser));
}

export async function getUser(request, response) {
  response.json(await loadUserRecord(request, parsePathId(request)));
}

export async function createUser(request, response) {
  const input = parseInput(inviteUserSchema, request.body);
  const isCreated = await inviteUser(request.context, request.user, input);
  response
    .status(isCreated ? 201 : 200)
    .json(await loadUserRecord(request, input.id));
}

export async function updateUser(request, response) {
  const id = parsePathId(request);
  const changes = parseInput(updateUserSchema, request.body);
  await changeUser(request.context, request.user, id, changes);
  response.json(await loadUserRecord(request, id));
}

export async function createInvite(request, response) {
  await resendInvite(request.context, request.user, parsePathId(request));
  response.status(202).end();
}
