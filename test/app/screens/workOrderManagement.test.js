import { screen, waitFor } from '@testing-library/react-native';
import { getItems } from '../../helpers/apiClient';
import {
  createWorkOrderFixture,
  getWorkOrder,
  updateWorkOrder,
} from '../../helpers/ticketFixtures';
import { pressText } from '../support/formActions';
import { getText } from '../support/renderApp';
import { server } from '../support/server';
import { openThread } from './support/threadActions';
import {
  getWorkOrderText,
  pressWorkOrderButton,
  submitDeclineReason,
} from './support/workOrderActions';

async function selectAction({ manager, workOrder }, actionKey) {
  await openThread(manager, workOrder.threadId);
  await pressWorkOrderButton('manage.open');
  await pressText(getWorkOrderText(actionKey));
}

test('an order is cancelled only after a confirmation', async () => {
  const { manager, workOrder } = await createWorkOrderFixture(server);
  await selectAction({ manager, workOrder }, 'cancel.action.order');
  await screen.findByText(getWorkOrderText('cancel.title.order'));
  expect(await getWorkOrder(manager, workOrder.id)).toMatchObject({
    status: 'pending',
  });

  await pressWorkOrderButton('cancel.action.order');

  expect(
    await screen.findByText(getText('workOrderStatus.cancelled')),
  ).toBeOnTheScreen();
});

test('a manager records that the provider has accepted', async () => {
  const fixture = await createWorkOrderFixture(server);

  await selectAction(fixture, 'manage.accepted');

  expect(
    await screen.findByText(getText('workOrderStatus.accepted')),
  ).toBeOnTheScreen();
});

test('a manager records that the provider has finished', async () => {
  const { manager, workOrder } = await createWorkOrderFixture(server);
  await updateWorkOrder(manager, workOrder.id, { status: 'accepted' });
  await selectAction({ manager, workOrder }, 'manage.done');

  await pressWorkOrderButton('complete.confirm');

  expect(
    await screen.findByText(getText('workOrderStatus.done')),
  ).toBeOnTheScreen();
});

test("a manager records the provider's decline reason", async () => {
  const { manager, workOrder } = await createWorkOrderFixture(server);
  const declineReason = 'Bis Ende Februar ist kein Termin frei.';
  await selectAction({ manager, workOrder }, 'manage.declined');

  await submitDeclineReason('manager', declineReason);

  await screen.findByText(getText('workOrderStatus.declined'));
  expect(await getWorkOrder(manager, workOrder.id)).toMatchObject({
    declineReason,
  });
});

test('an enquiry becomes an order for the same provider', async () => {
  const { manager, provider, workOrder } = await createWorkOrderFixture(
    server,
    { kind: 'enquiry' },
  );
  await selectAction({ manager, workOrder }, 'manage.convert');

  await pressWorkOrderButton('forward.submit.order');

  await waitFor(() =>
    expect(
      screen.queryByText(getWorkOrderText('preview.title')),
    ).not.toBeOnTheScreen(),
  );
  expect(await getItems(manager.client.get('/work-orders'))).toMatchObject([
    { kind: 'order', status: 'pending', providerId: provider.id },
    { kind: 'enquiry', status: 'done' },
  ]);
});

test('an order shows that its e-mail was refused', async () => {
  const { manager, workOrder } = await createWorkOrderFixture(server);
  await server
    .database('workOrders')
    .where({ id: workOrder.id })
    .update({ emailFailed: true });

  await openThread(manager, workOrder.threadId);

  expect(
    await screen.findByText(getText('threads:delivery.emailFailed')),
  ).toBeOnTheScreen();
});
