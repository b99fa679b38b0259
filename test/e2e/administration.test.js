import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inviteUser, listSentEmails } from '../helpers/accountFixtures.js';
import {
  createOrganisation,
  createProperty,
  createUnit,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { assertVisible } from './support/assertions.js';
import { openApp, server } from './support/openApp.js';

async function openProperties(admin) {
  const app = await openApp({ user: admin });
  await app.getTab('tabs.more').click();
  await app.getButton('admin:properties.title').click();
  return app;
}

// Chromium cannot follow a domelda:// link, so the driver opens the button's target.
async function followInviteLink(app, emailAddress) {
  const [email] = await listSentEmails(server, emailAddress);
  const [linkPath] = email.text.match(/\/links\/invite\/\S+/);
  await app.page.goto(server.url + linkPath);
  await app.openLink(await app.page.getByRole('link').getAttribute('href'));
}

test('acceptance check 1: an admin creates a property and a unit', async () => {
  const { admin } = await createOrganisation(server);
  const app = await openProperties(admin);

  await app.getButton('admin:properties.addFirst').click();
  await app.getField('admin:fields.name').fill('Lindenweg 4');
  await app.getField('admin:properties.street').fill('Lindenweg 4');
  await app.getField('admin:properties.postcode').fill('10115');
  await app.getField('admin:properties.city').fill('Berlin');
  await app.getButton('actions.save').click();
  await app.getButton('admin:units.addFirst').click();
  await app.getField('admin:units.label').fill('3.1');
  await app.getButton('actions.add').click();
  await app.getByKey('admin:units.added', { label: '3.1' }).waitFor();
  await app.getButton('actions.close').click();

  await assertVisible(app.page.getByRole('heading', { name: 'Lindenweg 4' }));
  await assertVisible(app.page.getByRole('button', { name: '3.1' }));
  await app.getButton('actions.back').click();
  await app.getButton('actions.back').click();
  await app.getTab('tabs.dashboard').click();
  await assertVisible(app.getByKey('tickets:list.empty'));
});

test('acceptance check 2: an invited resident lands on their empty home screen', async () => {
  const organisation = await createOrganisation(server);
  await createUnit(organisation, await createProperty(organisation));
  const email = generateEmail();
  const adminApp = await openProperties(organisation.admin);
  const residentApp = await openApp({ language: 'it' });

  await adminApp.page.getByRole('button', { name: 'Lindenweg 4' }).click();
  await adminApp.page.getByRole('button', { name: '3.1' }).click();
  await adminApp.getButton('admin:users.invite.resident').click();
  await adminApp.getField('admin:users.name').fill('Giulia Rossi');
  await adminApp.getField('admin:fields.email').fill(email);
  await adminApp.getButton('admin:users.sendInvite').click();
  await adminApp.getByKey('admin:users.invitePending').waitFor();
  await followInviteLink(residentApp, email);
  await residentApp.getField('auth:invite.password').fill(randomUUID());
  await residentApp.getButton('auth:invite.submit').click();

  await assertVisible(residentApp.getByText('Lindenweg 4 · 3.1'));
  await assertVisible(residentApp.getByKey('requests:home.noTickets'));
});

test('an invite opens in the language that the admin chose', async () => {
  const { admin } = await createOrganisation(server);
  const { email } = await inviteUser(admin, { language: 'pl' });
  const app = await openApp({ language: 'en' });

  await followInviteLink(app, email);

  app.setLanguage('pl');
  await assertVisible(app.getByKey('auth:invite.title'));
});
