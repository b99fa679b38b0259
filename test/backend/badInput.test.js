import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as domain from '@domelda/domain';
import fastCheck from 'fast-check';
import { createAccessFixture } from '../helpers/accessFixture.js';
import { createManager } from '../helpers/directoryFixtures.js';
import { buildRouteRequest, listRoutes } from '../helpers/routeRequests.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);

const PROPERTY_OPTIONS = { seed: 1042, numRuns: 20 };
const NESTING_DEPTH = 20_000;

// The field names of each schema, so that most generated fields reach a validator.
const FIELD_NAMES = [
  ...new Set(
    Object.values(domain).flatMap(({ fields }) => Object.keys(fields ?? {})),
  ),
];

const BAD_VALUES = [
  null,
  '',
  '\0',
  '\ud83d',
  '?',
  '%',
  "'",
  -1,
  1.5,
  2 ** 31,
  1e308,
  true,
  [],
  [null],
  [[]],
  { toString: 1 },
  { length: 1 },
  'x'.repeat(9000),
  '00000000-0000-4000-8000-000000000000',
  '0000-00-00',
  '+275760-09-13T00:00:00.000Z',
];

const valueArbitrary = fastCheck.oneof(
  fastCheck.constantFrom(...BAD_VALUES),
  fastCheck.jsonValue({ maxDepth: 2 }),
);
const fieldsArbitrary = fastCheck.dictionary(
  fastCheck.constantFrom(...FIELD_NAMES, 'constructor'),
  valueArbitrary,
  { maxKeys: 25, size: 'max' },
);
const cursorArbitrary = fastCheck
  .array(valueArbitrary, { maxLength: 3 })
  .map(values => Buffer.from(JSON.stringify(values)).toString('base64url'));
const textArbitrary = fastCheck.oneof(
  fastCheck.constantFrom('\0', '?', '%', '\\', ',', '-1', '1e999'),
  fastCheck.string({ unit: 'grapheme' }),
);
const queryArbitrary = fastCheck.dictionary(
  fastCheck.constantFrom(...FIELD_NAMES),
  fastCheck.array(textArbitrary, { minLength: 1, maxLength: 2 }),
  { maxKeys: 25, size: 'max' },
);

// Each mutation spoils one part of a valid request.
const mutationArbitrary = fastCheck.oneof(
  {
    weight: 3,
    arbitrary: fastCheck.record({
      fields: fieldsArbitrary,
      query: queryArbitrary,
    }),
  },
  fastCheck.record({ query: fastCheck.record({ cursor: cursorArbitrary }) }),
  fastCheck.record({
    pathId: fastCheck.constantFrom(
      '0',
      'null',
      '%00',
      '%E0%A4%A',
      'a'.repeat(2000),
    ),
  }),
  fastCheck.record({
    rawBody: fastCheck.constantFrom(
      '',
      'null',
      '[]',
      '{"__proto__":{"id":1}}',
      `{"id":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}`,
    ),
  }),
);

function sendMutatedRequest(
  client,
  route,
  request,
  { fields, query = {}, pathId, rawBody },
) {
  const path = pathId
    ? route.split(' ')[1].replace(/:\w+/, pathId)
    : request.path;
  const body = rawBody ?? JSON.stringify({ ...request.body, ...fields });
  const pendingRequest = client[request.method](path).query({ ...query });
  return request.method === 'get'
    ? pendingRequest
    : pendingRequest.type('json').send(body);
}

const fixture = await createAccessFixture(server);

for (const route of listRoutes(server)) {
  test(`${route} answers bad input without a 5xx`, async () => {
    const { client } = await createManager(fixture.organisation, {
      isAdmin: true,
    });
    const property = fastCheck.asyncProperty(
      mutationArbitrary,
      async mutation => {
        const request = await buildRouteRequest(route, fixture);

        const response = await sendMutatedRequest(
          client,
          route,
          request,
          mutation,
        );

        assert.ok(response.status < 500, response.text);
      },
    );

    await fastCheck.assert(property, PROPERTY_OPTIONS);
  });
}

for (const eventName of Object.values(domain.SOCKET_EVENTS)) {
  test(`a socket still works after ${eventName} with bad arguments`, async () => {
    const { socket } = await connectSocket(server, fixture.manager);
    const smallValueArbitrary = valueArbitrary.filter(
      value => JSON.stringify(value).length < 1000,
    );
    const argumentArbitrary = fastCheck.oneof(
      smallValueArbitrary,
      fastCheck.record({ ticketId: smallValueArbitrary }),
    );
    const property = fastCheck.asyncProperty(
      fastCheck.array(argumentArbitrary, { maxLength: 3 }),
      async eventArguments => {
        socket.emit(eventName, ...eventArguments);

        const acknowledgement = await socket.emitWithAck('ticket:join', {
          ticketId: fixture.ticket.id,
        });

        assert.deepEqual(acknowledgement, { ok: true });
      },
    );

    await fastCheck.assert(property, PROPERTY_OPTIONS);
  });
}
