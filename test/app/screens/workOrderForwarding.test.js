import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getBody, getItems } from '../../helpers/apiClient';
import {
  createManager,
  createProvider,
  createProviderUser,
} from '../../helpers/directoryFixtures';
import { waitForJobs } from '../../helpers/jobs';
import { createTicketFixture } from '../../helpers/ticketFixtures';
import { fillField, pressButton, pressText } from '../support/formActions';
import { getText } from '../support/renderApp';
import { server } from '../support/server';
import { openThread } from './support/threadActions';
import {
  getWorkOrderText,
  pressWorkOrderButton,
} from './support/workOrderActions';

const NOTE = 'Bitte tauschen Sie den Siphon aus.';
const DUE_DATE = '2099-01-15';

// The provider has no account.
async function createForwardingFixture() {
  const fixture = await createTicketFixture(server);
  await waitForJobs(server);
  return { ...fixture, provider: await createProvider(fixture.organisation) };
}

async function openForwardSheet({ manager, ticket }) {
  await openThread(manager, ticket.threadId);
  await pressButton(getText('tickets:detail.forward'));
}

function openProviderPicker() {
  return pressText(getText('actions.choose'));
}

async function selectProvider({ companyName }) {
  await openProviderPicker();
  await pressText(companyName);
}

// Android's dialog has its own confirm button.
async function selectDueDate(dueDate) {
  await pressText(getWorkOrderText('dueDate.none'));
  fireEvent(await screen.findByTestId('date-picker'), 'change', dueDate);
  if (Platform.OS === 'ios') {
    await pressButton(getText('actions.done'));
  }
}

// Resolves with the stored work order once its thread is on screen.
async function submitWorkOrder(manager, kind) {
  await pressWorkOrderButton(`forward.submit.${kind}`);
  await screen.findByTestId('manager-work-order');
  const [workOrder] = await getItems(manager.client.get('/work-orders'));
  return workOrder;
}

function getNoteInput() {
  return screen.getByLabelText(getWorkOrderText('note.label'));
}

test('an enquiry is sent with its provider, note and due date', async () => {
  const { manager, ticket, provider } = await createForwardingFixture();
  await openForwardSheet({ manager, ticket });
  await selectProvider(provider);
  await pressText(getText('workOrderKind.enquiry'));
  await fillField(getWorkOrderText('note.label'), NOTE);
  await selectDueDate(DUE_DATE);

  const workOrder = await submitWorkOrder(manager, 'enquiry');

  expect(workOrder).toMatchObject({
    providerId: provider.id,
    kind: 'enquiry',
    note: NOTE,
    dueDate: DUE_DATE,
  });
});

test('a cleared due date is not sent', async () => {
  const { manager, ticket, provider } = await createForwardingFixture();
  await openForwardSheet({ manager, ticket });
  await selectProvider(provider);
  await selectDueDate(DUE_DATE);

  await pressWorkOrderButton('dueDate.clear');

  expect(await submitWorkOrder(manager, 'order')).toMatchObject({
    dueDate: null,
  });
});

test('the provider is required', async () => {
  await openForwardSheet(await createForwardingFixture());

  await pressWorkOrderButton('forward.submit.order');

  expect(
    await screen.findByText(getText('errors:fields.required')),
  ).toBeOnTheScreen();
});

test('the picker lists active providers with trades, language and delivery channel', async () => {
  const { organisation, manager, ticket } = await createForwardingFixture();
  const electrician = await createProvider(organisation, {
    companyName: 'Brandt',
    trades: ['Elektro'],
    language: 'de',
  });
  await createProviderUser(organisation, electrician);
  await createProvider(organisation, {
    companyName: 'Dach Meier',
    active: false,
  });
  await openForwardSheet({ manager, ticket });

  await openProviderPicker();

  expect(
    await screen.findByText('Sanitär, Heizung · liest Polnisch · per E-Mail'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Elektro · liest Deutsch')).toBeOnTheScreen();
  expect(screen.queryByText('Dach Meier')).not.toBeOnTheScreen();
});

test('an empty directory tells a manager to ask an admin', async () => {
  const { organisation, ticket } = await createTicketFixture(server);
  await openForwardSheet({
    manager: await createManager(organisation),
    ticket,
  });

  await openProviderPicker();

  expect(
    await screen.findByText(getWorkOrderText('provider.empty.managerMessage')),
  ).toBeOnTheScreen();
});

test('an empty directory leads an admin to the providers', async () => {
  await openForwardSheet(await createTicketFixture(server));
  await openProviderPicker();

  await pressWorkOrderButton('provider.empty.action');

  expect(
    await screen.findByText(getText('admin:providers.addFirst')),
  ).toBeOnTheScreen();
});

test('the note is kept while a provider is picked', async () => {
  const { manager, ticket, provider } = await createForwardingFixture();
  await openForwardSheet({ manager, ticket });
  await fillField(getWorkOrderText('note.label'), NOTE);

  await selectProvider(provider);

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('the description shortcut appends the text in the manager language', async () => {
  const { manager, ticket } = await createForwardingFixture();
  await openForwardSheet({ manager, ticket });
  await fillField(getWorkOrderText('note.label'), NOTE);

  await pressWorkOrderButton('note.description');

  expect(getNoteInput()).toHaveDisplayValue(
    `${NOTE}\n\n[de] ${ticket.originalText}`,
  );
});

test("the contact shortcut inserts the resident's details", async () => {
  const { manager, ticket, resident } = await createForwardingFixture();
  await getBody(resident.client.patch('/account', { phone: '0171 3920001' }));
  await openForwardSheet({ manager, ticket });

  await pressWorkOrderButton('note.contact');

  expect(getNoteInput()).toHaveDisplayValue(
    `Kontakt: Giulia Rossi, 0171 3920001, ${resident.email}`,
  );
});

test('the preview shows the number, title and address that the provider gets', async () => {
  const { manager, ticket } = await createForwardingFixture();

  await openForwardSheet({ manager, ticket });

  expect(
    await screen.findByText(`#${ticket.number} · [de] ${ticket.title}`),
  ).toBeOnTheScreen();
  expect(screen.getByText(ticket.address)).toBeOnTheScreen();
});

test('the note is kept when the server refuses a deactivated provider', async () => {
  const { manager, ticket, provider } = await createForwardingFixture();
  await openForwardSheet({ manager, ticket });
  await selectProvider(provider);
  await fillField(getWorkOrderText('note.label'), NOTE);
  await getBody(
    manager.client.patch(`/providers/${provider.id}`, { active: false }),
  );

  await pressWorkOrderButton('forward.submit.order');

  expect(
    await screen.findByText(getText('errors:fields.unknown_reference')),
  ).toBeOnTheScreen();
  expect(getNoteInput()).toHaveDisplayValue(NOTE);
});
