import { DEFAULT_PAGE_SIZE } from '@domelda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProperty } from '../../helpers/directoryFixtures';
import { backdateTicket, updateTicket } from '../../helpers/ticketFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import { failRequests } from '../support/failRequests';
import { fillField, pressButton, pressTab } from '../support/formActions';
import { restartApp } from '../support/renderApp';
import { server } from '../support/server';
import {
  SEARCH_LABEL,
  chooseOption,
  createManagerFixture,
  createPropertyTicket,
  expectTicketTitles,
  openTicketList,
  pullToRefreshTickets,
} from './support/managerActions';

let fixture;
let ticket;

beforeEach(async () => {
  fixture = await createManagerFixture();
  ticket = await createPropertyTicket(fixture, 'Loose tile');
});

async function isTextStored({ storage }, text) {
  const keys = await storage.getAllKeys();
  const values = await Promise.all(keys.map(key => storage.getItem(key)));
  return values.some(value => value?.includes(text));
}

test.each([
  ['Status, Open', 'In progress'],
  ['Property', /Am Markt 7/],
  ['Assignee', /Anna Weber/],
  ['Category', 'Complaint'],
])('the pill "%s" filters by %s', async (pillName, optionName) => {
  const { organisation, manager } = fixture;
  const property = await createProperty(organisation, { name: 'Am Markt 7' });
  const { id } = await createPropertyTicket(
    { manager, property },
    'Noise at night',
    { category: 'complaint' },
  );
  await updateTicket(manager, id, {
    status: 'in_progress',
    assigneeId: manager.id,
  });
  await openTicketList(manager);

  await chooseOption(pillName, optionName);

  await expectTicketTitles(['Noise at night']);
});

test('a search without an open match can be extended to all tickets', async () => {
  await createPropertyTicket(fixture, 'Garage door');
  await updateTicket(fixture.manager, ticket.id, { status: 'closed' });
  await openTicketList(fixture.manager);
  await fillField(SEARCH_LABEL, ' TILE ');

  await pressButton('Search all tickets');

  await expectTicketTitles(['Loose tile']);
});

test('the end of the list loads the next page', async () => {
  for (let number = 1; number <= DEFAULT_PAGE_SIZE; number += 1) {
    await createPropertyTicket(fixture, `Lamp ${number}`);
  }
  await openTicketList(fixture.manager);
  await screen.findAllByTestId('ticket-card');

  fireEvent(screen.getByTestId('ticket-list'), 'endReached');

  await waitFor(() =>
    expect(screen.getByTestId('ticket-list').props.data.at(-1).id).toBe(
      ticket.id,
    ),
  );
});

test('pull to refresh shows a change that sent no event', async () => {
  await openTicketList(fixture.manager);
  await expectTicketTitles(['Loose tile']);
  await backdateTicket(server, ticket.id, 'lastActivityAt', 8);

  await pullToRefreshTickets();

  await waitFor(() =>
    expect(screen.getByTestId('ticket-card')).toHaveTextContent(/Long-runner/),
  );
});

test('a 5xx shows the retry toast and keeps the cached list', async () => {
  await openTicketList(fixture.manager);
  await expectTicketTitles(['Loose tile']);
  failRequests(/^GET \/tickets/, 500);

  await pullToRefreshTickets();

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  await expectTicketTitles(['Loose tile']);
});

test('the saved list is shown after a restart without network', async () => {
  const device = await openTicketList(fixture.manager);
  await expectTicketTitles(['Loose tile']);
  await act(() => waitUntil(() => isTextStored(device, 'Loose tile')));
  act(() => device.controls.setOnline(false));
  failRequests(/./);

  restartApp(device);
  await pressTab('Tickets');

  await expectTicketTitles(['Loose tile']);
  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
});
