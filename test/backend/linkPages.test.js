import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  inviteUser,
  postAuth,
  waitForLinkToken,
} from '../helpers/accountFixtures.js';
import { createApiClient } from '../helpers/apiClient.js';
import { createOrganisation } from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);
const { admin } = await createOrganisation(server);
const client = createApiClient(server);

for (const kind of ['invite', 'magic', 'threads']) {
  test(`the ${kind} page has a button that opens the app`, async () => {
    const parameter = randomUUID();

    const response = await client.get(`/links/${kind}/${parameter}`);

    assert.equal(response.type, 'text/html');
    assert.ok(
      response.text.includes(
        `<a href="domelda://${kind}/${parameter}">Open the app</a>`,
      ),
    );
  });
}

for (const kind of ['invite', 'magic']) {
  test(`HEAD and GET from a mail scanner leave the ${kind} link valid`, async () => {
    const { email } = await inviteUser(admin);
    await postAuth(server, 'magic', { email });
    const token = await waitForLinkToken(server, email, kind);
    await fetch(`${server.url}/links/${kind}/${token}`, { method: 'HEAD' });
    await client.get(`/links/${kind}/${token}`);

    const response = await postAuth(server, `${kind}/accept`, {
      token,
      password: randomUUID(),
    });

    assert.equal(response.status, 200);
  });
}

for (const [acceptLanguage, expectedText] of [
  ['de-CH', 'App öffnen'],
  ['fr-FR, de;q=0.5, it;q=0.8', 'Apri l’app'],
  ['ja', 'Open the app'],
  ['ar-EG', '<html lang="ar" dir="rtl">'],
]) {
  test(`the page for Accept-Language ${acceptLanguage} contains ${expectedText}`, async () => {
    const response = await client
      .get('/links/magic/abc')
      .set('Accept-Language', acceptLanguage);

    assert.ok(response.text.includes(expectedText));
  });
}

test('the invite page drops a language that the engine does not have', async () => {
  const response = await client.get('/links/invite/abc', { language: 'xx' });

  assert.match(response.text, /href="domelda:\/\/invite\/abc"/);
});

test('markup in the path does not become markup in the page', async () => {
  const response = await client.get(
    `/links/invite/${encodeURIComponent('"><b>bold</b>')}`,
  );

  assert.equal(response.status, 200);
  assert.doesNotMatch(response.text, /<b>/);
});

test('a page with a token is not cached and sends no referrer', async () => {
  const { headers } = await client.get('/links/invite/abc');

  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['referrer-policy'], 'no-referrer');
});
