import { test } from 'node:test';
import {
  createProvider,
  createProviderUser,
} from '../helpers/directoryFixtures.js';
import {
  createTicketFixture,
  createWorkOrderFixture,
} from '../helpers/ticketFixtures.js';
import { assertVisible } from './support/assertions.js';
import { openApp, server } from './support/openApp.js';
import { openThread } from './support/threadActions.js';
import {
  assertManagerWorkOrder,
  openForwardSheet,
  submitWorkOrder,
} from './support/workOrderActions.js';

// The manager's app shows a new ticket, and the provider's user reads English.
async function openNewTicket() {
  const { organisation, manager, ticket } = await createTicketFixture(server);
  const provider = await createProvider(organisation, { language: 'en' });
  const providerUser = await createProviderUser(organisation, provider);
  const managerApp = await openThread(manager, ticket.threadId, {
    timezoneId: 'Europe/Berlin',
  });
  return { managerApp, ticket, provider, providerUser };
}

test('acceptance check 5: a forwarded order is pending for the provider and appears in the history', async () => {
  const { managerApp, ticket, provider, providerUser } = await openNewTicket();
  const providerApp = await openApp({ user: providerUser });

  await openForwardSheet(managerApp, provider);
  await submitWorkOrder(managerApp, 'order');

  await assertVisible(managerApp.getByKey('ticketStatus.waiting_provider'));
  await assertVisible(
    providerApp.page.getByRole('tab', { name: 'Pending 1', selected: true }),
  );
  await assertVisible(providerApp.getByText(`[en] ${ticket.title}`));
  await managerApp.getTab('tickets:history.title').click();
  await assertVisible(
    managerApp.getByKey('tickets:history.forwarded', {
      name: provider.companyName,
    }),
  );
});

test('acceptance check 6: a decline returns the ticket to in progress and shows the manager its reason', async () => {
  const { manager, providerUser, ticket, workOrder } =
    await createWorkOrderFixture(server);
  const reason = 'Niestety nie mamy wolnych terminów do końca lutego.';
  const managerApp = await openThread(manager, workOrder.threadId);
  await assertVisible(managerApp.getByKey('ticketStatus.waiting_provider'));
  const providerApp = await openApp({ user: providerUser });
  await providerApp.getByText(`[pl] ${ticket.title}`).click();

  await providerApp.getButton('workOrders:actions.declined').click();
  await providerApp.getField('workOrders:decline.reason').fill(reason);
  await providerApp.getButton('workOrders:decline.provider.submit').click();

  await assertVisible(managerApp.getByKey('ticketStatus.in_progress'));
  await assertManagerWorkOrder(managerApp, {
    kind: 'order',
    status: 'declined',
  });
  await assertVisible(managerApp.getByText(`[de] ${reason}`));
});

test('a due date picked at 00:30 in Berlin is the same date in Lisbon', async () => {
  const { managerApp, provider, providerUser } = await openNewTicket();
  await managerApp.page.clock.setSystemTime('2099-01-10T00:30:00+01:00');
  await openForwardSheet(managerApp, provider);

  await managerApp.getByKey('workOrders:dueDate.none').click();
  await managerApp.page.locator('input[type=date]').fill('2099-01-15');
  await managerApp.getButton('actions.done').click();
  await submitWorkOrder(managerApp, 'order');

  const providerApp = await openApp({
    user: providerUser,
    timezoneId: 'Europe/Lisbon',
  });
  await assertVisible(providerApp.getByText('Due Thursday, 15 January 2099'));
});
