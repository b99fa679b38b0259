import {
  acceptInviteSchema,
  acceptMagicLinkSchema,
  loginSchema,
  requestMagicLinkSchema,
} from '@domelda/domain';
import { serializeSignIn } from '../serializers/userSerializer.js';
import { queueMagicLink } from '../services/linkQueue.js';
import {
  signInWithInvite,
  signInWithMagicLink,
  signInWithPassword,
  signOut,
} from '../services/signIn.js';
import { parseInput } from '../utils/parseInput.js';

export async function createSession(request, response) {
  const input = parseInput(loginSchema, request.body);
  const signIn = await signInWithPassword(request.context, input);
  response.json(serializeSignIn(signIn));
}

export async function requestMagicLink(request, response) {
  const { email } = parseInput(requestMagicLinkSchema, request.body);
  await queueMagicLink(request.context, email);
  response.status(202).end();
}

export async function acceptMagicLink(request, response) {
  const input = parseInput(acceptMagicLinkSchema, request.body);
  const signIn = await signInWithMagicLink(request.context, input);
  response.json(serializeSignIn(signIn));
}

export async function acceptInvite(request, response) {
  const input = parseInput(acceptInviteSchema, request.body);
  const signIn = await signInWithInvite(request.context, input);
  response.json(serializeSignIn(signIn));
}

export async function endSession(request, response) {
  await signOut(request.context, request.user);
  response.status(204).end();
}
