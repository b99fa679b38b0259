import { randomUUID } from 'node:crypto';
import { buildSearchText } from '@domelda/domain';
import { hash } from '@node-rs/argon2';
import { buildSortKey } from '../../backend/database/search.js';
import { insertSession } from '../../backend/models/sessionModel.js';
import { createApiClient } from './apiClient.js';

// Hashing is slow, so all users of a test process share one random password.
const password = randomUUID();
const passwordHashPromise = hash(password);

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.org`;
}

async function insertDirectoryRow(
  { server, id: orgId },
  tableName,
  name,
  fields,
) {
  const [row] = await server
    .database(tableName)
    .insert({
      id: randomUUID(),
      orgId,
      searchText: buildSearchText(name),
      sortKey: buildSortKey(name),
      ...fields,
    })
    .returning('*');
  return row;
}

// Returns the user's row with its `password`, a session `token` and an API `client`.
async function createUser(organisation, fields) {
  const { server } = organisation;
  const user = await insertDirectoryRow(
    organisation,
    'users',
    fields.displayName,
    {
      email: generateEmail(),
      passwordHash: await passwordHashPromise,
      joinedAt: new Date(),
      ...fields,
    },
  );
  const token = await insertSession(server.database, { userId: user.id });
  return { ...user, password, token, client: createApiClient(server, token) };
}

export function createManager(organisation, fields) {
  return createUser(organisation, {
    role: 'manager',
    displayName: 'Jonas Keller',
    language: organisation.managerLanguage,
    ...fields,
  });
}

// Returns the organisation's row with its `server` and its first `admin`.
export async function createOrganisation(server, fields) {
  const [row] = await server
    .database('organisations')
    .insert({
      id: randomUUID(),
      name: 'Weber Hausverwaltung',
      managerLanguage: 'de',
      ...fields,
    })
    .returning('*');
  const organisation = { ...row, server };
  const admin = await createManager(organisation, {
    displayName: 'Anna Weber',
    isAdmin: true,
  });
  return { ...organisation, admin };
}

export function createProperty(
  organisation,
  { name = 'Lindenweg 4', ...fields } = {},
) {
  return insertDirectoryRow(organisation, 'properties', name, {
    name,
    street: name,
    postcode: '10115',
    city: 'Berlin',
    ...fields,
  });
}

export function createUnit(
  organisation,
  property,
  { label = '3.1', ...fields } = {},
) {
  return insertDirectoryRow(organisation, 'units', label, {
    propertyId: property.id,
    label,
    type: 'rental',
    ...fields,
  });
}

export async function createResident(
  organisation,
  unit,
  { isOwner = false, ...fields } = {},
) {
  const resident = await createUser(organisation, {
    role: 'resident',
    displayName: 'Giulia Rossi',
    language: 'it',
    ...fields,
  });
  await organisation.server
    .database('unitResidents')
    .insert({ userId: resident.id, unitId: unit.id, isOwner });
  return { ...resident, unit };
}

export function createProvider(
  organisation,
  { companyName = 'Nowak Sanitär', ...fields } = {},
) {
  return insertDirectoryRow(organisation, 'providers', companyName, {
    companyName,
    trades: ['Sanitär', 'Heizung'],
    email: generateEmail(),
    language: 'pl',
    ...fields,
  });
}

export function createProviderUser(organisation, provider, fields) {
  return createUser(organisation, {
    role: 'provider',
    displayName: 'Piotr Nowak',
    language: provider.language,
    providerId: provider.id,
    ...fields,
  });
}

// A German-reading admin, and an Italian-reading tenant of Lindenweg 4, unit 3.1.
export async function createResidentFixture(
  server,
  { organisationFields, residentFields } = {},
) {
  const organisation = await createOrganisation(server, organisationFields);
  const property = await createProperty(organisation);
  const unit = await createUnit(organisation, property);
  const resident = await createResident(organisation, unit, residentFields);
  return {
    organisation,
    manager: organisation.admin,
    property,
    unit,
    resident,
  };
}
