import { act, screen } from '@testing-library/react-native';
import { getBody } from '../../helpers/apiClient';
import { waitForJobs } from '../../helpers/jobs';
import { createDocument } from '../../helpers/mediaFixtures';
import {
  buildTicketInput,
  createTicket,
  resolveTicket,
  updateTicket,
} from '../../helpers/ticketFixtures';
import { pressButton } from '../support/formActions';
import { renderSignedInApp } from '../support/renderApp';
import { DESCRIPTION, createRequestFixture } from '../support/requestActions';
import { server } from '../support/server';

let manager;
let resident;

beforeEach(async () => {
  ({ manager, resident } = await createRequestFixture());
});

function createCellarTicket() {
  return createTicket(resident, {
    title: 'Dark cellar',
    originalText: DESCRIPTION,
  });
}

async function renderTicket(ticket) {
  const device = await renderSignedInApp(resident);
  await pressButton(new RegExp(ticket.originalTitle));
  return device;
}

describe('Home with six tickets', () => {
  beforeEach(() => Promise.all(Array.from({ length: 6 }, createCellarTicket)));

  test('shows five of them above the documents', async () => {
    await createDocument(manager, { title: 'House rules' });

    await renderSignedInApp(resident);

    expect(await screen.findAllByText('Dark cellar')).toHaveLength(5);
    expect(await screen.findByText('House rules')).toBeOnTheScreen();
  });

  test('shows the older one on request', async () => {
    await renderSignedInApp(resident);

    await pressButton('Show older tickets');

    expect(await screen.findAllByText('Dark cellar')).toHaveLength(6);
  });
});

test('the card repeats the title, which the header may cut off', async () => {
  await renderTicket(await createCellarTicket());

  await screen.findByText(DESCRIPTION);

  expect(screen.getAllByText('Dark cellar')).toHaveLength(2);
});

test('the card omits a title that is part of the description', async () => {
  const title = DESCRIPTION.slice(0, 10).trim();
  await renderTicket(
    await createTicket(resident, { title, originalText: DESCRIPTION }),
  );

  await screen.findByText(DESCRIPTION);

  expect(screen.getAllByText(title)).toHaveLength(1);
});

test('withdrawing a new ticket closes it', async () => {
  await renderTicket(await createCellarTicket());
  await pressButton('Withdraw request');

  await pressButton('Withdraw');

  expect(
    await screen.findByText(/This conversation is closed/),
  ).toBeOnTheScreen();
});

test('withdrawing is refused when the manager has started meanwhile', async () => {
  const ticket = await createCellarTicket();
  await renderTicket(ticket);
  await pressButton('Withdraw request');
  await updateTicket(manager, ticket.id, { status: 'in_progress' });

  await pressButton('Withdraw');

  expect(await screen.findByText(/just changed the status/)).toBeOnTheScreen();
});

test('reopening is disabled offline, with the reason', async () => {
  const ticket = await createCellarTicket();
  await resolveTicket(manager, ticket.id);
  const device = await renderTicket(ticket);
  const reopenButton = await screen.findByRole('button', {
    name: 'Not solved? Reopen',
  });

  act(() => device.controls.setOnline(false));

  expect(reopenButton).toBeDisabled();
  expect(screen.getByText('Needs an internet connection')).toBeOnTheScreen();
});

test('a description that a manager wrote is shown translated', async () => {
  const originalText = 'Bitte lassen Sie am Montag den Ableser in die Wohnung.';
  const input = buildTicketInput(resident.unit, {
    reporterId: resident.id,
    title: 'Ablesung der Zähler',
    originalText,
  });
  const ticket = await getBody(manager.client.post('/tickets', input));
  await waitForJobs(server);

  await renderTicket(ticket);

  expect(await screen.findByText(`[en] ${originalText}`)).toBeOnTheScreen();
});

test('a Persian title is right to left on English screens', async () => {
  const title = 'چراغ زیرزمین خراب است';
  await getBody(resident.client.patch('/account', { language: 'fa' }));
  await createTicket(resident, { title, originalText: title });

  await renderSignedInApp(resident);

  expect(await screen.findByText(title)).toHaveStyle({ direction: 'rtl' });
});
