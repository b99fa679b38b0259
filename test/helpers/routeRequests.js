import { randomUUID } from 'node:crypto';
import { createRouter } from '../../backend/routes/createRouter.js';
import {
  createManager,
  createProperty,
  createProvider,
  createResident,
  createUnit,
  generateEmail,
} from './directoryFixtures.js';
import {
  buildDocumentInput,
  createDocument,
  generatePdf,
  postFile,
} from './mediaFixtures.js';
import { buildTicketInput, createWorkOrder } from './ticketFixtures.js';

// The record that :id names, by route or by the path's first segment. A route
// that uses its record up gets a new one for each request.
const RECORD_GETTERS = {
  tickets: ({ ticket }) => ticket,
  threads: ({ ticket }) => ({ id: ticket.threadId }),
  messages: ({ message }) => message,
  'work-orders': ({ workOrder }) => workOrder,
  media: ({ photoKey }) => ({ id: photoKey }),
  documents: ({ document }) => document,
  users: ({ resident }) => resident,
  properties: ({ property }) => property,
  units: ({ unit }) => unit,
  providers: ({ provider }) => provider,
  'PATCH /work-orders/:id': ({ manager, ticket, provider }) =>
    createWorkOrder(manager, ticket.id, provider.id),
  'POST /users/:id/invite': ({ organisation }) =>
    createManager(organisation, { joinedAt: null }),
  'DELETE /documents/:id': ({ manager }) => createDocument(manager),
  'DELETE /properties/:id': ({ organisation }) => createProperty(organisation),
  'DELETE /units/:id': ({ organisation, property }) =>
    createUnit(organisation, property, { label: randomUUID() }),
  'DELETE /providers/:id': ({ organisation }) => createProvider(organisation),
};

const BODY_BUILDERS = {
  'POST /tickets': ({ unit }) => buildTicketInput(unit),
  'POST /threads': async ({ organisation, unit, ticket }) => ({
    ticketId: ticket.id,
    residentId: (await createResident(organisation, unit)).id,
    subject: 'Wasserschaden',
  }),
  'PATCH /threads/:id': () => ({ answeredSequenceNumber: 1 }),
  'POST /threads/:id/read': () => ({ sequenceNumber: 1 }),
  'POST /threads/:id/messages': () => ({ text: 'Ok' }),
  'PATCH /messages/:id': () => ({ lang: 'it' }),
  'POST /work-orders': ({ ticket, provider }) => ({
    ticketId: ticket.id,
    providerId: provider.id,
    kind: 'order',
  }),
  'PATCH /work-orders/:id': () => ({ status: 'accepted' }),
  'POST /documents': ({ manager, document }) =>
    buildDocumentInput(manager, { fileKey: document.fileKey }),
  'PUT /account/password': ({ manager }) => ({
    currentPassword: manager.password,
    password: randomUUID(),
  }),
  'POST /account/push-tokens': () => ({ token: randomUUID() }),
  'POST /users': ({ unit }) => ({
    role: 'resident',
    email: generateEmail(),
    displayName: 'Mara Berg',
    unitIds: [unit.id],
  }),
  'POST /properties': () => ({
    name: 'Am Markt 7',
    street: 'Am Markt 7',
    postcode: '10178',
    city: 'Berlin',
  }),
  'POST /units': ({ property }) => ({
    propertyId: property.id,
    label: randomUUID(),
    type: 'rental',
  }),
  'POST /providers': () => ({
    companyName: 'Elektro Brandt',
    email: generateEmail(),
  }),
};

// Returns every route of the server as "METHOD /path".
export function listRoutes(server) {
  return createRouter(server.config)
    .stack.filter(({ route }) => route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      ),
    );
}

// Returns a valid request for a route that needs a session, on the records of an access fixture.
export async function buildRouteRequest(route, fixture) {
  const [method, path] = route.split(' ');
  const getRecord = RECORD_GETTERS[route] ?? RECORD_GETTERS[path.split('/')[1]];
  const record = await getRecord?.(fixture);
  const body = await BODY_BUILDERS[route]?.(fixture);
  return {
    method: method.toLowerCase(),
    path: path.replace(':id', record?.id),
    body: body && { id: randomUUID(), ...body },
    recordId: record?.id,
  };
}

export function sendRouteRequest(user, { method, path, body }) {
  return path === '/media'
    ? postFile(user, generatePdf(), 'Angebot.pdf')
    : user.client[method](path, body);
}
