import { Buffer } from 'node:buffer';
import { useTicket, useTickets } from '../../../src/hooks/useTickets';
import { queryKeys } from '../../../src/services/cache/queryKeys';
import { getCacheStorageKey } from '../../../src/services/session/userData';
import { createResidentFixture } from '../../helpers/directoryFixtures';
import { createTicketFixture } from '../../helpers/ticketFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import { failRequests } from '../support/failRequests';
import { server } from '../support/server';
import {
  renderDataHook,
  services,
  startServices,
  startSignedIn,
  stopServices,
} from './support/runningServices';

const ANDROID_MAX_ENTRY_BYTES = 2 * 1024 * 1024;

async function renderLoadedHook(useHook) {
  const { resident, ticket } = await createTicketFixture(server);
  const device = await startSignedIn(resident);
  // react-query re-renders only for the properties that were read.
  const view = renderDataHook(() => ({ ...useHook(ticket.id) }));
  await waitUntil(() => !view.result.current.isPending);
  return { ...view, device, resident, ticket };
}

async function failRefetch(result, status) {
  failRequests(/GET \/tickets/, status);
  await result.current.refetch();
  await waitUntil(() => result.current.isError);
}

test('a list shows on its first render after a restart, before any response', async () => {
  const { device, ticket, unmount } = await renderLoadedHook(() =>
    useTickets(),
  );
  unmount();
  await startServices(device);

  const { result } = renderDataHook(() => useTickets());

  expect(result.current.items).toMatchObject([{ id: ticket.id }]);
});

test('a list stays saved after a refetch has failed', async () => {
  const { device, result, ticket, unmount } = await renderLoadedHook(() =>
    useTickets(),
  );
  await failRefetch(result, 500);
  unmount();

  await startServices(device);

  const { items } = renderDataHook(() => useTickets()).result.current;
  expect(items).toMatchObject([{ id: ticket.id }]);
});

test('a record that answers 404 is no longer shown', async () => {
  const { result } = await renderLoadedHook(useTicket);

  await failRefetch(result, 404);

  expect(result.current.data).toBeUndefined();
});

test('a record that answered 404 does not return after a restart', async () => {
  const { device, result, ticket, unmount } = await renderLoadedHook(useTicket);
  await failRefetch(result, 404);
  unmount();

  await startServices(device);

  const { data } = renderDataHook(() => useTicket(ticket.id)).result.current;
  expect(data).toBeUndefined();
});

test('a cache of another format version is dropped', async () => {
  const { device, resident, unmount } = await renderLoadedHook(() =>
    useTickets(),
  );
  unmount();
  await stopServices();
  const storageKey = getCacheStorageKey(resident.id);
  const cache = JSON.parse(await device.storage.getItem(storageKey));
  await device.storage.setItem(
    storageKey,
    JSON.stringify({ ...cache, buster: '0' }),
  );

  await startServices(device);

  expect(renderDataHook(() => useTickets()).result.current.items).toEqual([]);
});

test("a large cache keeps its newest records within Android's entry size", async () => {
  const { resident } = await createResidentFixture(server);
  const device = await startSignedIn(resident, { isOnline: false });
  const { getRecordKey } = queryKeys.tickets;
  const ticket = { originalText: '漏'.repeat(4000) };
  for (let id = 1; id <= 400; id += 1) {
    services.queryClient.setQueryData(getRecordKey(id), ticket, {
      updatedAt: id,
    });
  }

  await startServices(device);

  const text = await device.storage.getItem(getCacheStorageKey(resident.id));
  expect(Buffer.byteLength(text)).toBeLessThan(ANDROID_MAX_ENTRY_BYTES);
  expect(services.queryClient.getQueryData(getRecordKey(400))).toEqual(ticket);
});
