import { MAX_PAGE_SIZE, TITLE_LENGTH } from '@domelda/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createManager, createProvider } from '../../helpers/directoryFixtures';
import { waitForJobs } from '../../helpers/jobs';
import {
  createTicket,
  createWorkOrder,
  getTicket,
  updateTicket,
  updateWorkOrder,
} from '../../helpers/ticketFixtures';
import { fillField, pressButton, pressText } from '../support/formActions';
import { server } from '../support/server';
import {
  chooseNativeOption,
  createManagerFixture,
  createPropertyTicket,
  openNewestTicket,
} from './support/managerActions';
import { openThread } from './support/threadActions';

let fixture;
let manager;
let ticket;

beforeEach(async () => {
  fixture = await createManagerFixture();
  manager = fixture.manager;
  ticket = await createTicket(fixture.resident);
});

async function forwardTicket() {
  const provider = await createProvider(fixture.organisation);
  return createWorkOrder(manager, ticket.id, provider.id);
}

async function chooseStatus(label) {
  await pressButton(/^Status, /);
  await pressButton(new RegExp(label));
}

test('the toggle shows the original title and description', async () => {
  await openNewestTicket(manager);

  await pressText('Show original');

  expect(screen.getByText(ticket.originalTitle)).toBeOnTheScreen();
  expect(screen.getByText(ticket.originalText)).toBeOnTheScreen();
});

test('a tap calls the reporter', async () => {
  const device = await openNewestTicket(manager);

  await pressButton('Call Giulia Rossi');

  expect(device.controls.getOpenedUrls()).toEqual(['tel:01713920001']);
});

test('a ticket is read-only once closing is confirmed', async () => {
  await openNewestTicket(manager);
  await chooseStatus('Closed');

  await pressButton('Close ticket');

  await screen.findByLabelText('Status, Closed');
  expect(
    screen.queryByRole('button', { name: /^(Status|Assignee|Forward)/ }),
  ).not.toBeOnTheScreen();
});

test('closing is refused when the status changed during the confirmation', async () => {
  await openNewestTicket(manager);
  await chooseStatus('Closed');
  await updateTicket(manager, ticket.id, { status: 'in_progress' });
  await screen.findByLabelText('Status, In progress', {
    includeHiddenElements: true,
  });

  await pressButton('Close ticket');

  expect(
    await screen.findByText(/Someone has just changed the status/),
  ).toBeOnTheScreen();
});

test('resolving with an open order first says what happens to it', async () => {
  const workOrder = await forwardTicket();
  await updateWorkOrder(manager, workOrder.id, { status: 'accepted' });
  await updateTicket(manager, ticket.id, { status: 'in_progress' });
  await openNewestTicket(manager);

  await chooseStatus('Resolved');

  expect(await screen.findByText('Will be marked as done')).toBeOnTheScreen();
  expect((await getTicket(manager, ticket.id)).status).toBe('in_progress');
});

test('a manager beyond the first page can be assigned', async () => {
  const { organisation } = fixture;
  for (let number = 1; number <= MAX_PAGE_SIZE; number += 1) {
    await createManager(organisation, { displayName: `Manager ${number}` });
  }
  await createManager(organisation, { displayName: 'Zoe Ziegler' });
  await openNewestTicket(manager);

  await chooseNativeOption('Assignee, Unassigned', 'Zoe Ziegler');

  expect(
    await screen.findByLabelText('Assignee, Zoe Ziegler'),
  ).toBeOnTheScreen();
});

test('a corrected title replaces the old one', async () => {
  await openNewestTicket(manager);
  await pressButton('More actions');
  await pressButton(/Correct title or category/);
  await fillField('Title', 'The kitchen sink is leaking');

  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'The kitchen sink is leaking' }),
  ).toBeOnTheScreen();
});

test('correcting the category keeps a title whose translation exceeds the limit', async () => {
  const title = 'Il lavandino della cucina perde acqua'.padEnd(
    TITLE_LENGTH.max,
    '!',
  );
  const { id } = await createTicket(fixture.resident, { title });
  await waitForJobs(server);
  await openNewestTicket(manager);
  await pressButton('More actions');
  await pressButton(/Correct title or category/);
  await chooseNativeOption(/^Category/, 'Request');

  await pressButton('Save');

  await screen.findByText('Request · Lindenweg 4 · 3.1');
  expect((await getTicket(manager, id)).originalTitle).toBe(title);
});

test('offline, the controls are disabled with the reason', async () => {
  const device = await openNewestTicket(manager);

  act(() => device.controls.setOnline(false));

  await screen.findByText('Changes need an internet connection');
  expect(screen.getByLabelText('Status, New')).toBeDisabled();
  expect(screen.getByLabelText('Assignee, Unassigned')).toBeDisabled();
  expect(screen.getByLabelText('Forward to provider')).toBeDisabled();
});

test('the ticket opens on the thread that the route names', async () => {
  const workOrder = await forwardTicket();

  await openThread(manager, workOrder.threadId);

  expect(
    await screen.findByRole('tab', { name: 'Nowak Sanitär' }),
  ).toBeSelected();
});

test('a ticket without a reporter opens on its internal notes', async () => {
  await createPropertyTicket(fixture, 'Loose tile');

  await openNewestTicket(manager);

  expect(screen.getByRole('tab', { name: /Notes/ })).toBeSelected();
});

test('the history describes each type of event', async () => {
  await updateTicket(manager, ticket.id, { assigneeId: manager.id });
  const workOrder = await forwardTicket();
  await updateWorkOrder(manager, workOrder.id, { status: 'accepted' });
  await openNewestTicket(manager);

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  for (const expectedText of [
    'Ticket created',
    'Assigned to Anna Weber',
    'Forwarded to Nowak Sanitär',
    'Status changed to “With provider”',
    'Nowak Sanitär: Accepted',
  ]) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});
