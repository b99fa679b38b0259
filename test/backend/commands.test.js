import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from '../../dev/databaseAdmin.js';
import { startFakeLibreTranslateServer } from '../fakes/fakeLibreTranslateServer.js';
import { startFakeSmtpServer } from '../fakes/fakeSmtpServer.js';
import {
  listSentEmails,
  postInviteAccept,
} from '../helpers/accountFixtures.js';
import { getBody } from '../helpers/apiClient.js';
import {
  createOrganisation,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const COMMAND_TIMEOUT_MS = 120_000;

const server = await startTestServer();
const smtpServer = await startFakeSmtpServer();
const translationServer = await startFakeLibreTranslateServer();
after(server.stopServer);
after(smtpServer.stopServer);
after(translationServer.stopServer);

const REQUIRED_VARIABLES = {
  DATABASE_URL: server.config.databaseUrl,
  PUBLIC_URL: server.config.publicUrl,
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'domelda@example.org',
  TRANSLATION_URL: translationServer.url,
  MEDIA_DIRECTORY: server.config.mediaDirectory,
};

// Runs a script of backend/ until it exits. An undefined value unsets a variable.
function runScript(scriptPath, commandArguments, variables) {
  const scriptUrl = new URL(`../../backend/${scriptPath}`, import.meta.url);
  return new Promise(resolve => {
    const childProcess = execFile(
      process.execPath,
      [fileURLToPath(scriptUrl), ...commandArguments],
      {
        env: { ...process.env, ...REQUIRED_VARIABLES, ...variables },
        timeout: COMMAND_TIMEOUT_MS,
      },
      (error, stdout, stderr) =>
        resolve({
          exitCode: childProcess.exitCode,
          lastLine: stdout.trimEnd().split('\n').at(-1),
          stderr,
        }),
    );
  });
}

function runCreateOrganisation(options, variables) {
  const commandArguments = Object.entries({
    '--name': 'Weber Hausverwaltung',
    '--language': 'de-DE',
    '--admin-name': 'Anna Weber',
    '--admin-email': generateEmail(),
    ...options,
  })
    .filter(([, value]) => value !== undefined)
    .flat();
  return runScript('cli/createOrganisation.js', commandArguments, variables);
}

function acceptInviteUrl(inviteUrl) {
  return postInviteAccept(server, inviteUrl.split('/').at(-1));
}

function generateRefusedEmail() {
  const email = generateEmail();
  smtpServer.refusedAddresses.add(email);
  return email;
}

test("the last line of create-organisation is the admin's invite link", async () => {
  const { lastLine } = await runCreateOrganisation();

  const { user } = await getBody(acceptInviteUrl(lastLine));

  assert.deepEqual(
    [
      user.displayName,
      user.isAdmin,
      user.organisation.name,
      user.readingLanguage,
    ],
    ['Anna Weber', true, 'Weber Hausverwaltung', 'de'],
  );
});

test('create-organisation e-mails the link from an empty database with no server', async testContext => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  testContext.after(dropDatabase);
  const email = generateEmail();

  const { exitCode, lastLine } = await runCreateOrganisation(
    { '--admin-email': email },
    { DATABASE_URL: databaseUrl },
  );

  assert.equal(exitCode, 0);
  const invite = smtpServer.receivedEmails.find(({ to }) => to.text === email);
  assert.ok(invite.text.includes(lastLine));
});

test('create-organisation prints a working link when SMTP refuses the invite', async () => {
  const { exitCode, lastLine, stderr } = await runCreateOrganisation({
    '--admin-email': generateRefusedEmail(),
  });

  assert.equal(exitCode, 0);
  assert.match(stderr, /SMTP_URL/);
  assert.equal((await acceptInviteUrl(lastLine)).status, 200);
});

test('the server sends an invite that create-organisation could not', async () => {
  const email = generateRefusedEmail();

  await runCreateOrganisation({ '--admin-email': email });

  assert.equal((await listSentEmails(server, email)).length, 1);
});

test('create-organisation creates nothing when the address is in use', async () => {
  const { admin } = await createOrganisation(server);
  const name = 'Berg Immobilien';

  const { exitCode, stderr } = await runCreateOrganisation({
    '--name': name,
    '--admin-email': admin.email,
  });

  assert.equal(exitCode, 1);
  assert.match(stderr, /^--admin-email belongs to an active account/);
  assert.deepEqual(await server.database('organisations').where({ name }), []);
});

for (const [description, optionName, value] of [
  ['a missing name', '--name', undefined],
  ['an invalid address', '--admin-email', 'anna'],
  ['an unknown language', '--language', 'ger'],
  ['an unknown option', '--email', 'admin@example.org'],
]) {
  test(`create-organisation reports ${description} in one line`, async () => {
    const { exitCode, stderr } = await runCreateOrganisation({
      [optionName]: value,
    });

    assert.equal(exitCode, 1);
    assert.match(stderr, new RegExp(`^.*${optionName}.*\\n$`));
  });
}

test('create-organisation reports a missing database in one line', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  await dropDatabase();

  const { exitCode, stderr } = await runCreateOrganisation(
    {},
    { DATABASE_URL: databaseUrl },
  );

  assert.equal(exitCode, 1);
  assert.match(stderr, /^.*DATABASE_URL.*\n$/);
});

for (const variableName of Object.keys(REQUIRED_VARIABLES)) {
  test(`the server exits and names a missing ${variableName}`, async () => {
    const { exitCode, stderr } = await runScript('server.js', [], {
      PORT: '0',
      [variableName]: undefined,
    });

    assert.equal(exitCode, 1);
    assert.equal(stderr, `${variableName} is not set\n`);
  });
}
