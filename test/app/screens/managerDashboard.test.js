import { screen } from '@testing-library/react-native';
import { createManager, createProperty } from '../../helpers/directoryFixtures';
import {
  backdateTicket,
  createTicket,
  updateTicket,
} from '../../helpers/ticketFixtures';
import { fillField, pressButton, pressTab } from '../support/formActions';
import { renderSignedInApp } from '../support/renderApp';
import { server } from '../support/server';
import {
  SEARCH_LABEL,
  chooseOption,
  createManagerFixture,
  createPropertyTicket,
  expectTicketTitles,
} from './support/managerActions';

let fixture;

beforeEach(async () => {
  fixture = await createManagerFixture();
});

async function createIdleTicket(title, dayCount) {
  const ticket = await createPropertyTicket(fixture, title);
  await backdateTicket(server, ticket.id, 'lastActivityAt', dayCount);
}

async function createTicketInNewProperty(name, title) {
  const property = await createProperty(fixture.organisation, { name });
  return createPropertyTicket({ ...fixture, property }, title);
}

test('an empty organisation links an admin to Properties', async () => {
  await renderSignedInApp(fixture.manager);
  await screen.findByText('No tickets yet');

  await pressButton('Go to Properties');

  expect(
    await screen.findByRole('heading', { name: 'Properties' }),
  ).toBeOnTheScreen();
});

test('a manager who is no admin gets no link to Properties', async () => {
  await renderSignedInApp(await createManager(fixture.organisation));

  await screen.findByText('No tickets yet');

  expect(screen.queryByText('Go to Properties')).not.toBeOnTheScreen();
});

test('a new ticket is counted without a refresh', async () => {
  await renderSignedInApp(fixture.manager);
  await screen.findByLabelText('New: 0');

  await createTicket(fixture.resident);

  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
});

test('Unassigned lists the open tickets without an assignee', async () => {
  const { manager } = fixture;
  const assignedTicket = await createPropertyTicket(fixture, 'Loose tile');
  const closedTicket = await createPropertyTicket(fixture, 'Broken lamp');
  await createPropertyTicket(fixture, 'Garage door');
  await updateTicket(manager, assignedTicket.id, { assigneeId: manager.id });
  await updateTicket(manager, closedTicket.id, { status: 'closed' });
  await renderSignedInApp(manager);

  await pressButton('Unassigned: 1');

  await expectTicketTitles(['Garage door']);
});

test('a second tap on a tile discards the search and filters set since the first', async () => {
  await createPropertyTicket(fixture, 'Loose tile');
  await createPropertyTicket(fixture, 'Garage door');
  await renderSignedInApp(fixture.manager);
  await pressButton('New: 2');
  await fillField(SEARCH_LABEL, 'garage');
  await expectTicketTitles(['Garage door']);
  await chooseOption('Category', 'Complaint');
  await pressTab('Dashboard');

  await pressButton('New: 2');

  await expectTicketTitles(['Garage door', 'Loose tile']);
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

test('Needs reply opens the inbox on that filter', async () => {
  await createTicket(fixture.resident);
  await renderSignedInApp(fixture.manager);

  await pressButton('Needs reply: 1');

  expect(
    await screen.findByRole('tab', { name: 'Needs reply 1' }),
  ).toBeSelected();
});

test('long-runners are listed by idle time, longest first', async () => {
  await createIdleTicket('Garage door', 9);
  await createIdleTicket('Loose tile', 12);
  await renderSignedInApp(fixture.manager);

  const [firstRow, secondRow] = await screen.findAllByTestId('long-runner');

  expect(firstRow).toHaveTextContent(/Loose tile.*12 days idle/);
  expect(secondRow).toHaveTextContent(/Garage door.*9 days idle/);
});

test('the long-runner count lists only long-runners', async () => {
  await createIdleTicket('Garage door', 9);
  await createIdleTicket('Loose tile', 6);
  await renderSignedInApp(fixture.manager);

  await pressButton('All 1');

  await expectTicketTitles(['Garage door']);
});

test('a bar lists the open tickets of its property', async () => {
  await createPropertyTicket(fixture, 'Loose tile');
  await createTicketInNewProperty('Am Markt 7', 'Garage door');
  await renderSignedInApp(fixture.manager);

  await pressButton('Am Markt 7: 1');

  await expectTicketTitles(['Garage door']);
});

test('the chart shows the properties after the sixth on request', async () => {
  for (let number = 1; number <= 8; number += 1) {
    await createTicketInNewProperty(`Seeblick ${number}`, 'Loose tile');
  }
  await renderSignedInApp(fixture.manager);

  await pressButton('More properties (2)');

  expect(screen.getAllByTestId('property-bar')).toHaveLength(8);
});

test('a count tile uses the capital letters of the language', async () => {
  await createPropertyTicket(fixture, 'Broken lift');
  const manager = await createManager(fixture.organisation, { language: 'tr' });

  await renderSignedInApp(manager);

  expect(await screen.findByText('YENİ')).toBeOnTheScreen();
});
