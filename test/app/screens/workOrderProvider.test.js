import { act, screen } from '@testing-library/react-native';
import { waitForJobs } from '../../helpers/jobs';
import {
  createTicket,
  createWorkOrder,
  createWorkOrderFixture,
  getWorkOrder,
  updateWorkOrder,
} from '../../helpers/ticketFixtures';
import { pressText } from '../support/formActions';
import { getText, renderSignedInApp } from '../support/renderApp';
import { server } from '../support/server';
import { openThread } from './support/threadActions';
import {
  getWorkOrderText,
  pressWorkOrderButton,
  submitDeclineReason,
} from './support/workOrderActions';

function queryActionButton(status) {
  return screen.queryByRole('button', {
    name: getWorkOrderText(`actions.${status}`),
  });
}

test('a new order appears in the list and its count without a refresh', async () => {
  const { manager, resident, provider, providerUser } =
    await createWorkOrderFixture(server);
  const ticket = await createTicket(resident, {
    title: 'La porta del garage non si chiude',
  });
  await renderSignedInApp(providerUser);
  const tabLabel = getWorkOrderText('list.tabs.pending');
  await screen.findByText(`${tabLabel} 1`);

  await createWorkOrder(manager, ticket.id, provider.id);

  expect(await screen.findByText(`[pl] ${ticket.title}`)).toBeOnTheScreen();
  expect(await screen.findByText(`${tabLabel} 2`)).toBeOnTheScreen();
});

test('a cancelled order is listed under Done with its own chip', async () => {
  const { manager, providerUser, workOrder } =
    await createWorkOrderFixture(server);
  await updateWorkOrder(manager, workOrder.id, { status: 'cancelled' });
  await renderSignedInApp(providerUser);

  await pressText(getWorkOrderText('list.tabs.done'));

  expect(
    await screen.findByText(getText('workOrderStatus.cancelled')),
  ).toBeOnTheScreen();
});

test('an open order past its due date is marked as overdue', async () => {
  const { providerUser } = await createWorkOrderFixture(server, {
    dueDate: '2020-01-15',
  });

  await renderSignedInApp(providerUser);

  expect(
    await screen.findByText(getWorkOrderText('overdue')),
  ).toBeOnTheScreen();
});

test('the translated title has its original behind a toggle', async () => {
  const { providerUser, ticket, workOrder } =
    await createWorkOrderFixture(server);
  await waitForJobs(server);
  await openThread(providerUser, workOrder.threadId);
  expect(screen.queryByText(ticket.title)).not.toBeOnTheScreen();

  await pressText(getText('threads:translation.showOriginal'));

  expect(screen.getByText(ticket.title)).toBeOnTheScreen();
});

test('accepting replaces "Accept" with "Mark done"', async () => {
  const { providerUser, workOrder } = await createWorkOrderFixture(server);
  await openThread(providerUser, workOrder.threadId);
  expect(queryActionButton('done')).not.toBeOnTheScreen();

  await pressWorkOrderButton('actions.accepted');

  expect(
    await screen.findByText(getWorkOrderText('actions.done')),
  ).toBeOnTheScreen();
  expect(queryActionButton('accepted')).not.toBeOnTheScreen();
});

test('a blank decline reason is refused', async () => {
  const { providerUser, workOrder } = await createWorkOrderFixture(server);
  await openThread(providerUser, workOrder.threadId);
  await pressWorkOrderButton('actions.declined');

  await submitDeclineReason('provider', '  ');

  expect(
    await screen.findByText(getText('errors:fields.required')),
  ).toBeOnTheScreen();
});

test('an order is done only after a confirmation', async () => {
  const { providerUser, workOrder } = await createWorkOrderFixture(server);
  await updateWorkOrder(providerUser, workOrder.id, { status: 'accepted' });
  await openThread(providerUser, workOrder.threadId);
  await pressWorkOrderButton('actions.done');
  await screen.findByText(getWorkOrderText('complete.title.order'));
  expect(await getWorkOrder(providerUser, workOrder.id)).toMatchObject({
    status: 'accepted',
  });

  await pressWorkOrderButton('complete.confirm');

  expect(
    await screen.findByText(getText('workOrderStatus.done')),
  ).toBeOnTheScreen();
});

test('the actions disappear when the manager cancels the order on screen', async () => {
  const { manager, providerUser, workOrder } =
    await createWorkOrderFixture(server);
  await openThread(providerUser, workOrder.threadId);

  await updateWorkOrder(manager, workOrder.id, { status: 'cancelled' });

  await screen.findByText(getText('workOrderStatus.cancelled'));
  expect(queryActionButton('accepted')).not.toBeOnTheScreen();
  expect(queryActionButton('declined')).not.toBeOnTheScreen();
});

test('the actions are disabled offline, with the reason', async () => {
  const { providerUser, workOrder } = await createWorkOrderFixture(server);
  const device = await openThread(providerUser, workOrder.threadId);

  act(() => device.controls.setOnline(false));

  expect(queryActionButton('accepted')).toBeDisabled();
  expect(queryActionButton('declined')).toBeDisabled();
  expect(screen.getByText(getText('offline.actionDisabled'))).toBeOnTheScreen();
});
