import { randomUUID } from 'node:crypto';
import { createApiClient, getBody } from './apiClient.js';
import { generateEmail } from './directoryFixtures.js';
import { waitForJobs } from './jobs.js';

export function buildUserInput(fields) {
  return {
    id: randomUUID(),
    role: 'resident',
    email: generateEmail(),
    displayName: 'Mara Berg',
    ...fields,
  };
}

export function inviteUser(admin, fields) {
  return getBody(admin.client.post('/users', buildUserInput(fields)));
}

export function updateUser(admin, userId, fields) {
  return getBody(admin.client.patch(`/users/${userId}`, fields));
}

// Returns the e-mails sent to `email`, once no job is due.
export async function listSentEmails(server, email) {
  await waitForJobs(server);
  return server.mailer.sentEmails.filter(({ to }) => to === email);
}

// Returns the token of the latest link of that kind, 'invite' or 'magic', sent to `email`.
export async function waitForLinkToken(server, email, kind) {
  const linkPattern = new RegExp(`/links/${kind}/(\\w+)`);
  const emails = await listSentEmails(server, email);
  return emails.map(({ text }) => text.match(linkPattern)).findLast(Boolean)[1];
}

// Returns a supertest request to /auth/<path>.
export function postAuth(server, path, body) {
  return createApiClient(server).post(`/auth/${path}`, body);
}

export function postLogin(server, { email, password }) {
  return postAuth(server, 'login', { email, password });
}

export function postInviteAccept(server, token, fields) {
  return postAuth(server, 'invite/accept', {
    token,
    password: randomUUID(),
    ...fields,
  });
}

export async function requestMagicToken(server, email) {
  await getBody(postAuth(server, 'magic', { email }));
  return waitForLinkToken(server, email, 'magic');
}

// Returns { token, user, client } for a sign-in request that must succeed.
export async function getSession(server, signInRequest) {
  const { token, user } = await getBody(signInRequest);
  return { token, user, client: createApiClient(server, token) };
}

// Sends requestCount requests at once and returns their statuses in ascending order.
export async function getConcurrentStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (item, index) => sendRequest(index)),
  );
  return responses.map(({ status }) => status).sort();
}

// Returns 200 while the client's session is valid, and 401 after it has ended.
export async function getAccountStatus({ client }) {
  const response = await client.get('/account');
  return response.status;
}

export async function backdateLinks({ database }, userId, ageMs) {
  await database.raw(
    `update link_tokens set expires_at = expires_at - ? * interval '1 millisecond' where user_id = ?`,
    [ageMs, userId],
  );
}
