import { waitFor } from '@testing-library/react-native';
import { useCounts, useUpdateAccount } from '../../../src/hooks/useAccount';
import { useCreateDocument } from '../../../src/hooks/useDocuments';
import { useQueuedTickets } from '../../../src/hooks/useOfflineQueue';
import {
  useCreateProperty,
  useProperties,
} from '../../../src/hooks/useProperties';
import {
  useTicket,
  useTickets,
  useUpdateTicket,
} from '../../../src/hooks/useTickets';
import { ignoreError } from '../../../src/services/asyncTasks';
import { getItems } from '../../helpers/apiClient';
import {
  createOrganisation,
  createResidentFixture,
} from '../../helpers/directoryFixtures';
import { waitForJobs } from '../../helpers/jobs';
import {
  createTicketFixture,
  updateTicket,
} from '../../helpers/ticketFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import { failRequests, restoreRequests } from '../support/failRequests';
import { server } from '../support/server';
import { dropNextResponse, recordRequests } from './support/interceptRequests';
import { enqueueTicket } from './support/queueActions';
import {
  getSession,
  renderDataHook,
  startSignedIn,
  waitForIdleQueries,
} from './support/runningServices';

const PROPERTY = {
  name: 'Am Park 1',
  street: 'Am Park 1',
  postcode: '01067',
  city: 'Dresden',
};

async function startAsAdmin(deviceOptions) {
  const { admin } = await createOrganisation(server);
  return { admin, device: await startSignedIn(admin, deviceOptions) };
}

async function renderFailingQueries() {
  const { resident } = await createTicketFixture(server);
  const onRetryableError = jest.fn();
  failRequests(/GET/, 500);
  await startSignedIn(resident, { onRetryableError });
  const { result } = renderDataHook(() => ({
    tickets: useTickets(),
    counts: useCounts(),
  }));
  await waitUntil(() => result.current.tickets.isError);
  await waitForIdleQueries();
  return { onRetryableError, result };
}

test('reads that fail together are reported once', async () => {
  const { onRetryableError } = await renderFailingQueries();

  expect(onRetryableError).toHaveBeenCalledTimes(1);
});

test('the reported retry function refetches what failed', async () => {
  const { onRetryableError, result } = await renderFailingQueries();
  const [, retryQueries] = onRetryableError.mock.lastCall;
  restoreRequests();

  await retryQueries();
  await waitUntil(() => result.current.tickets.items.length > 0);

  expect(result.current.tickets.isError).toBe(false);
});

test('a created record appears in the mounted list', async () => {
  await startAsAdmin();
  const { result } = renderDataHook(() => ({
    list: useProperties(),
    mutation: useCreateProperty(),
  }));

  await result.current.mutation.mutateAsync(PROPERTY);

  expect(await waitUntil(() => result.current.list.items[0])).toMatchObject(
    PROPERTY,
  );
});

test('a create that is repeated after a lost response stores one record', async () => {
  const { admin } = await startAsAdmin();
  const { result } = renderDataHook(useCreateProperty);
  dropNextResponse(/POST \/properties/);
  await result.current.mutateAsync(PROPERTY).catch(ignoreError);

  await result.current.mutateAsync(PROPERTY);

  expect(await getItems(admin.client.get('/properties'))).toHaveLength(1);
});

test('a document that is submitted again is not uploaded again', async () => {
  const { device } = await startAsAdmin();
  const { result } = renderDataHook(useCreateDocument);
  const input = {
    file: device.controls.createPdf(),
    title: 'Hausordnung',
    scope: 'org',
  };
  failRequests(/POST \/documents/, 503);
  await result.current.mutateAsync(input).catch(ignoreError);
  const requestLines = recordRequests(/POST/);

  await result.current.mutateAsync(input);

  expect(requestLines).toEqual(['POST /documents']);
});

test('a direct write fails offline instead of waiting for the network', async () => {
  await startAsAdmin({ isOnline: false });
  failRequests(/./);
  const { result } = renderDataHook(useCreateProperty);

  const request = result.current.mutateAsync(PROPERTY);

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});

test('a 403 refetches the account', async () => {
  const { admin } = await startAsAdmin();
  const { result } = renderDataHook(useCreateProperty);
  await waitForIdleQueries();
  await server
    .database('users')
    .where({ id: admin.id })
    .update({ isAdmin: false });

  await result.current.mutateAsync(PROPERTY).catch(ignoreError);
  await waitUntil(() => !getSession().user.isAdmin);

  expect(getSession().user).toMatchObject({ id: admin.id, isAdmin: false });
});

test('a 409 refetches the record', async () => {
  const {
    manager,
    ticket: { id },
  } = await createTicketFixture(server);
  await startSignedIn(manager);
  const { result } = renderDataHook(() => ({
    ticket: useTicket(id).data,
    mutation: useUpdateTicket(),
  }));
  await waitUntil(() => result.current.ticket);
  await waitForIdleQueries();
  await server.database('tickets').where({ id }).update({ status: 'closed' });

  result.current.mutation.mutate({
    id,
    status: 'in_progress',
    expectedStatus: 'new',
  });
  await waitUntil(() => result.current.ticket.status !== 'new');

  expect(result.current.ticket).toMatchObject({
    status: 'closed',
    allowedStatuses: [],
  });
});

test('a sent ticket moves from the queue into the list, even if the list cannot refetch', async () => {
  const { resident, unit } = await createResidentFixture(server);
  await startSignedIn(resident);
  const rowCounts = [];
  const { result } = renderDataHook(() => {
    const list = useTickets();
    const rows = [...useQueuedTickets(), ...list.items];
    rowCounts.push(rows.length);
    return list;
  });
  await waitUntil(() => !result.current.isPending);
  failRequests(/GET \/tickets/, 503);

  await enqueueTicket(unit);
  await waitUntil(() => result.current.items.length === 1);

  expect(rowCounts.join('')).toMatch(/^0+1+$/);
});

test('a manager’s new name appears in the mounted ticket list', async () => {
  const { manager, ticket } = await createTicketFixture(server);
  await updateTicket(manager, ticket.id, { assigneeId: manager.id });
  await waitForJobs(server);
  await startSignedIn(manager);
  const { result } = renderDataHook(() => ({
    assigneeName: useTickets().items[0]?.assigneeName,
    updateAccount: useUpdateAccount(),
  }));
  await waitUntil(() => result.current.assigneeName);
  await waitForIdleQueries();

  await result.current.updateAccount.mutateAsync({ displayName: 'Anna Berg' });

  await waitFor(() => expect(result.current.assigneeName).toBe('Anna Berg'));
});
