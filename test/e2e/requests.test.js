import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getItems } from '../helpers/apiClient.js';
import {
  createResident,
  createResidentFixture,
} from '../helpers/directoryFixtures.js';
import { waitForJobs } from '../helpers/jobs.js';
import { generateJpeg, uploadPhoto } from '../helpers/mediaFixtures.js';
import {
  backdateTicket,
  createTicket,
  createTicketFixture,
  getTicket,
  resolveTicket,
} from '../helpers/ticketFixtures.js';
import { assertHidden, assertVisible } from './support/assertions.js';
import { openApp, server } from './support/openApp.js';

const TITLE = 'Da ieri sera esce acqua sotto il lavandino della cucina';
const DESCRIPTION =
  'Buongiorno, da ieri sera esce acqua sotto il lavandino della cucina.';

// Takes one photo with the camera and picks one from the library.
async function submitDamageReport(app) {
  await app.getButton('requests:newRequest').click();
  await app.getByKey('category.damage').click();
  await app.getField('requests:wizard.description.label').fill(DESCRIPTION);
  await app.getButton('photos:add').click();
  await app.getByKey('photos:sources.camera').click();
  await app.getButton('photos:camera.shutter').click();
  await app.getButton('photos:camera.use').click();
  await app.getButton('photos:add').click();
  await app.chooseFiles(app.getByKey('photos:sources.library'), [
    { name: 'sink.jpg', mimeType: 'image/jpeg', buffer: await generateJpeg() },
  ]);
  await app.getButton('actions.continue').click();
  await app.getButton('requests:wizard.submit').click();
}

async function openTicket(resident, ticket) {
  const app = await openApp({ user: resident });
  await app.getByText(ticket.title).click();
  return app;
}

async function openResolvedTicket({ ageInDays }) {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await resolveTicket(manager, ticket.id);
  await backdateTicket(server, ticket.id, 'resolvedAt', ageInDays);
  const app = await openTicket(resident, ticket);
  await assertVisible(app.getByText(ticket.originalText));
  return app;
}

test('acceptance check 3: an Italian report with 2 photos reaches the manager in German', async () => {
  const { organisation, manager, unit } = await createResidentFixture(server);
  const resident = await createResident(organisation, unit, { language: 'en' });
  const residentApp = await openApp({ user: resident });
  await residentApp.getTab('tabs.settings').click();
  await residentApp.page.getByRole('button', { name: /^Language/ }).click();
  await residentApp.getByText('Italiano').click();
  residentApp.setLanguage('it');
  await residentApp.getTab('tabs.home').click();

  await submitDamageReport(residentApp);

  await assertVisible(residentApp.getByKey('ticketStatus.new'));
  await waitForJobs(server);
  const managerApp = await openApp({ user: manager });
  await managerApp.getTab('tabs.tickets').click();
  await managerApp.getByText(`[de] ${TITLE}`).click();
  await assertVisible(
    managerApp.getButton('photos:position', { number: 2, total: 2 }),
  );
  const originalText = managerApp.page.getByText(DESCRIPTION, { exact: true });
  await assertHidden(originalText);
  await managerApp.getByKey('threads:translation.showOriginal').click();
  await assertVisible(originalText);
});

test('acceptance check 9: a request sent offline survives a restart and is created exactly once', async () => {
  const { manager, resident } = await createResidentFixture(server);
  const app = await openApp({ user: resident });
  await app.setOffline(true);
  await submitDamageReport(app);
  await assertVisible(app.getByKey('requests:queue.status.pending'));
  await app.restartApp();
  await assertVisible(app.getByKey('requests:queue.status.pending'));
  assert.deepEqual(await getItems(manager.client.get('/tickets')), []);

  await app.setOffline(false);

  await assertVisible(app.getByKey('ticketStatus.new'));
  await assertHidden(app.getByKey('requests:queue.status.pending'));
  const tickets = await getItems(manager.client.get('/tickets'));
  assert.equal(tickets.length, 1);
  const { photoKeys } = await getTicket(manager, tickets[0].id);
  assert.equal(photoKeys.length, 2);
});

test('acceptance check 11: a ticket resolved 15 days ago has no reopen action', async () => {
  const app = await openResolvedTicket({ ageInDays: 15 });

  await assertHidden(app.getButton('requests:ticket.reopen.action'));
});

test('a ticket resolved 13 days ago can be reopened', async () => {
  const app = await openResolvedTicket({ ageInDays: 13 });

  await app.getButton('requests:ticket.reopen.action').click();
  await app.getButton('requests:ticket.reopen.confirm').click();

  await assertVisible(app.getByKey('ticketStatus.in_progress'));
});

test('the viewer opens at the tapped photo and scrolls to the previous one', async () => {
  const { resident } = await createResidentFixture(server);
  const photoKeys = [await uploadPhoto(resident), await uploadPhoto(resident)];
  const ticket = await createTicket(resident, { photoKeys });
  const app = await openTicket(resident, ticket);
  await app.getButton('photos:position', { number: 2, total: 2 }).click();
  await assertVisible(app.getByKey('photos:position', { number: 2, total: 2 }));

  await app.page.getByRole('dialog').hover();
  await app.page.mouse.wheel(-app.page.viewportSize().width, 0);

  await assertVisible(app.getByKey('photos:position', { number: 1, total: 2 }));
});
