import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAccessFixture } from '../helpers/accessFixture.js';
import {
  buildRouteRequest,
  listRoutes,
  sendRouteRequest,
} from '../helpers/routeRequests.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);

// Actors by role. otherAdmin belongs to a second organisation.
const ADMINS = ['admin', 'otherAdmin'];
const MANAGERS = [...ADMINS, 'manager'];
const RESIDENTS = ['reporter', 'owner', 'neighbour'];
const PROVIDERS = ['provider', 'otherProvider'];
const MANAGERS_AND_RESIDENTS = [...MANAGERS, ...RESIDENTS];
const MANAGERS_AND_PROVIDERS = [...MANAGERS, ...PROVIDERS];
const ALL_USERS = [...MANAGERS, ...RESIDENTS, ...PROVIDERS];

// Actors by the records that they can see.
const ORGANISATION_SCOPE = ['admin', 'manager'];
const TICKET_SCOPE = [...ORGANISATION_SCOPE, 'reporter'];
const UNIT_SCOPE = [...TICKET_SCOPE, 'owner'];
const WORK_ORDER_SCOPE = [...ORGANISATION_SCOPE, 'provider'];

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/magic',
  'POST /auth/magic/accept',
  'POST /auth/invite/accept',
  'GET /links/invite/:token',
  'GET /links/magic/:token',
  'GET /links/threads/:id',
];

// Route: [actors whose role may call it, actors who can see its record].
const ACCESS_RULES = {
  'POST /auth/logout': [ALL_USERS, ALL_USERS],
  'GET /account': [ALL_USERS, ALL_USERS],
  'PATCH /account': [ALL_USERS, ALL_USERS],
  'DELETE /account': [ALL_USERS, ALL_USERS],
  'PUT /account/password': [ALL_USERS, ALL_USERS],
  'POST /account/push-tokens': [ALL_USERS, ALL_USERS],
  'GET /account/counts': [ALL_USERS, ALL_USERS],
  'GET /languages': [ALL_USERS, ALL_USERS],
  'GET /organisation': [ALL_USERS, ALL_USERS],
  'PATCH /organisation': [ADMINS, ALL_USERS],
  'GET /dashboard': [MANAGERS, ALL_USERS],
  'GET /tickets': [MANAGERS_AND_RESIDENTS, TICKET_SCOPE],
  'POST /tickets': [MANAGERS_AND_RESIDENTS, UNIT_SCOPE],
  'GET /tickets/:id': [MANAGERS_AND_RESIDENTS, TICKET_SCOPE],
  'PATCH /tickets/:id': [MANAGERS_AND_RESIDENTS, TICKET_SCOPE],
  'GET /tickets/:id/history': [MANAGERS_AND_RESIDENTS, TICKET_SCOPE],
  'GET /threads': [ALL_USERS, TICKET_SCOPE],
  'POST /threads': [MANAGERS, ORGANISATION_SCOPE],
  'GET /threads/:id': [ALL_USERS, TICKET_SCOPE],
  'PATCH /threads/:id': [MANAGERS, ORGANISATION_SCOPE],
  'POST /threads/:id/read': [ALL_USERS, TICKET_SCOPE],
  'POST /threads/:id/translations': [ALL_USERS, TICKET_SCOPE],
  'GET /threads/:id/messages': [ALL_USERS, TICKET_SCOPE],
  'POST /threads/:id/messages': [ALL_USERS, TICKET_SCOPE],
  'GET /messages/:id': [ALL_USERS, TICKET_SCOPE],
  'PATCH /messages/:id': [MANAGERS, ORGANISATION_SCOPE],
  'GET /work-orders': [MANAGERS_AND_PROVIDERS, WORK_ORDER_SCOPE],
  'POST /work-orders': [MANAGERS, ORGANISATION_SCOPE],
  'GET /work-orders/:id': [MANAGERS_AND_PROVIDERS, WORK_ORDER_SCOPE],
  'PATCH /work-orders/:id': [MANAGERS_AND_PROVIDERS, WORK_ORDER_SCOPE],
  'POST /media': [ALL_USERS, ALL_USERS],
  'GET /media/:id': [ALL_USERS, TICKET_SCOPE],
  'GET /documents': [MANAGERS_AND_RESIDENTS, UNIT_SCOPE],
  'POST /documents': [MANAGERS, ORGANISATION_SCOPE],
  'GET /documents/:id': [MANAGERS_AND_RESIDENTS, UNIT_SCOPE],
  'DELETE /documents/:id': [MANAGERS, ORGANISATION_SCOPE],
  'GET /users': [MANAGERS, ORGANISATION_SCOPE],
  'POST /users': [ADMINS, ORGANISATION_SCOPE],
  'GET /users/:id': [MANAGERS, ORGANISATION_SCOPE],
  'PATCH /users/:id': [ADMINS, ORGANISATION_SCOPE],
  'POST /users/:id/invite': [ADMINS, ORGANISATION_SCOPE],
  'GET /properties': [MANAGERS, ORGANISATION_SCOPE],
  'POST /properties': [ADMINS, ALL_USERS],
  'GET /properties/:id': [MANAGERS, ORGANISATION_SCOPE],
  'PATCH /properties/:id': [ADMINS, ORGANISATION_SCOPE],
  'DELETE /properties/:id': [ADMINS, ORGANISATION_SCOPE],
  'GET /units': [MANAGERS, ORGANISATION_SCOPE],
  'POST /units': [ADMINS, ORGANISATION_SCOPE],
  'GET /units/:id': [MANAGERS, ORGANISATION_SCOPE],
  'PATCH /units/:id': [ADMINS, ORGANISATION_SCOPE],
  'DELETE /units/:id': [ADMINS, ORGANISATION_SCOPE],
  'GET /providers': [MANAGERS, ORGANISATION_SCOPE],
  'POST /providers': [ADMINS, ALL_USERS],
  'GET /providers/:id': [MANAGERS, ORGANISATION_SCOPE],
  'PATCH /providers/:id': [ADMINS, ORGANISATION_SCOPE],
  'DELETE /providers/:id': [ADMINS, ORGANISATION_SCOPE],
};

// A record outside the actor's scope is a 404 in the path, a 400 in the body,
// and absent from a list.
function getOutOfScopeOutcome(route) {
  if (route.includes(':id')) {
    return 404;
  }
  return route.startsWith('POST') ? 400 : 'not listed';
}

function getExpectedOutcome(route, actorName) {
  const [roleActors, scopeActors] = ACCESS_RULES[route];
  if (actorName === 'anonymous') {
    return 401;
  }
  if (!roleActors.includes(actorName)) {
    return 403;
  }
  return scopeActors.includes(actorName)
    ? 'allowed'
    : getOutOfScopeOutcome(route);
}

function getOutcome({ ok, status, body }, listedId) {
  if (!ok) {
    return status;
  }
  const isOmitted = listedId && body.items?.every(({ id }) => id !== listedId);
  return isOmitted ? 'not listed' : 'allowed';
}

test('every route has an access rule', () => {
  const coveredRoutes = [...PUBLIC_ROUTES, ...Object.keys(ACCESS_RULES)];

  assert.deepEqual(listRoutes(server).sort(), coveredRoutes.sort());
});

for (const route of Object.keys(ACCESS_RULES)) {
  test(`${route} follows its access rule for every actor`, async () => {
    const fixture = await createAccessFixture(server);

    for (const [actorName, actor] of Object.entries(fixture.actors)) {
      const request = await buildRouteRequest(route, fixture);
      const response = await sendRouteRequest(actor, request);

      const listedId = route.includes(':id') ? undefined : request.recordId;
      assert.deepEqual(
        { [actorName]: getOutcome(response, listedId) },
        { [actorName]: getExpectedOutcome(route, actorName) },
      );
    }
  });
}
