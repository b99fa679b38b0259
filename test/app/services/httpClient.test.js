import { uploadMedia } from '../../../src/services/api/mediaApi';
import {
  REQUEST_TIMEOUT_MS,
  createHttpClient,
} from '../../../src/services/httpClient';
import { createResidentFixture } from '../../helpers/directoryFixtures';
import { createTicketFixture } from '../../helpers/ticketFixtures';
import { failRequests, interceptRequests } from '../support/failRequests';
import { server } from '../support/server';

function createClient(token) {
  return createHttpClient({ apiUrl: server.url, token });
}

// The headers arrive, and the body stays open until the request is aborted.
function stallResponseBodies() {
  global.fetch = async (url, { signal }) => ({
    ok: true,
    status: 200,
    text: () =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
      }),
  });
}

afterEach(() => jest.useRealTimers());

test('a refusal has the status, code and fields of the response', async () => {
  const { resident } = await createResidentFixture(server);

  const request = createClient(resident.token).post('/tickets', {});

  await expect(request).rejects.toMatchObject({
    status: 400,
    code: 'invalid_input',
    fields: { category: { code: 'required' } },
    isRetryable: false,
  });
});

test('a query value reaches the server as typed', async () => {
  const title = 'Heizung 100% & Tür #2';
  const { manager, ticket } = await createTicketFixture(server, { title });

  const page = await createClient(manager.token).get('/tickets', {
    search: title,
  });

  expect(page.items).toMatchObject([{ id: ticket.id }]);
});

test('a response whose body stalls times out', async () => {
  jest.useFakeTimers();
  stallResponseBodies();

  const result = createClient()
    .get('/health')
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout', isRetryable: true });
});

test('an upload outlasts the timeout of other requests', async () => {
  jest.useFakeTimers();
  stallResponseBodies();
  const onError = jest.fn();

  uploadMedia(createClient(), { uploadPart: '', sizeBytes: 1 }).catch(onError);
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(onError).not.toHaveBeenCalled();
});

test("a captive portal's page is a network error and not a success", async () => {
  interceptRequests(/POST/, () => new Response('<h1>Hotel Wi-Fi</h1>'));

  const request = createClient().post('/tickets', {});

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});

test.each([
  [413, false],
  [429, true],
  [502, true],
])("a proxy's status %i has isRetryable %s", async (status, isRetryable) => {
  failRequests(/GET/, status);

  const request = createClient().get('/health');

  await expect(request).rejects.toMatchObject({ status, isRetryable });
});
