import { buildSearchText } from '@domelda/domain';
import { isUniqueViolation } from '../database/databaseErrors.js';
import { filterByValues } from '../database/filters.js';
import { fetchPage } from '../database/pagination.js';
import { buildSortKey, filterBySearch } from '../database/search.js';
import { HttpError } from '../utils/HttpError.js';
import { NAME_ORDER, selectDirectoryRows } from './directoryModel.js';
import { findOrganisation } from './organisationModel.js';

const USER_UNITS_SQL = `(
  select coalesce(json_agg(json_build_object(
    'id', units.id, 'label', units.label, 'type', units.type, 'isOwner', unit_residents.is_owner,
    'propertyId', properties.id, 'propertyName', properties.name
  ) order by properties.sort_key, units.sort_key), '[]')
  from unit_residents
  join units on units.id = unit_residents.unit_id
  join properties on properties.id = units.property_id
  where unit_residents.user_id = users.id) as units`;

function selectUsers(database, orgId) {
  return database('users')
    .where({ 'users.orgId': orgId, 'users.deletedAt': null })
    .select('users.*', database.raw(USER_UNITS_SQL));
}

export function findUser(database, orgId, id) {
  return selectUsers(database, orgId).where('users.id', id).first();
}

export function listUsers(database, orgId, filters) {
  const { role, providerId, active, unitId, propertyId, search } = filters;
  const query = selectUsers(database, orgId)
    .modify(filterByValues, { role, providerId, active })
    .modify(filterBySearch, 'users.searchText', search);
  if (unitId || propertyId) {
    const residentIds = database('unitResidents')
      .join('units', 'units.id', 'unitResidents.unitId')
      .modify(filterByValues, { unitId, propertyId })
      .select('userId');
    query.whereIn('users.id', residentIds);
  }
  return fetchPage(query, NAME_ORDER, filters);
}

// Returns undefined when the session has ended.
export async function findAccount(database, { orgId, sessionId }) {
  const account = await selectUsers(database, orgId)
    .join('sessions', 'sessions.userId', 'users.id')
    .leftJoin('providers', 'providers.id', 'users.providerId')
    .where('sessions.id', sessionId)
    .first(
      'sessions.canResetPassword',
      'providers.companyName as providerName',
    );
  const organisation = await findOrganisation(database, orgId);
  return account && { ...account, organisation };
}

// An enabled user may sign in: they are active, and so is their provider.
export function selectEnabledUsers(database, conditions) {
  return database('users')
    .where({ ...conditions, active: true })
    .whereRaw(
      'not exists (select from providers where providers.id = users.provider_id and not providers.active)',
    );
}

export function findEnabledUser(database, conditions) {
  return selectEnabledUsers(database, conditions).first();
}

// Whatever starts or revokes a user's sessions and links locks the user's row first,
// so a sign-in in progress cannot outlive a revocation.
export function lockEnabledUser(database, conditions) {
  return findEnabledUser(database, conditions).forNoKeyUpdate();
}

export function lockUser(database, orgId, id) {
  return database('users')
    .where({ orgId, id, deletedAt: null })
    .forNoKeyUpdate()
    .first();
}

// The lock keeps the provider from being archived while a user is added to it.
export function lockActiveProvider(database, admin, id) {
  return selectDirectoryRows(database, admin, 'providers')
    .where({ id, active: true })
    .forShare()
    .first();
}

function buildSearchColumns({ displayName, email }) {
  return {
    searchText: buildSearchText(displayName, email),
    sortKey: buildSortKey(displayName),
  };
}

function rethrowEmailConflict(error) {
  throw isUniqueViolation(error, 'users_active_email')
    ? new HttpError('email_in_use', 'email belongs to another active account')
    : error;
}

export async function insertUser(database, fields) {
  await database('users')
    .insert({ ...fields, ...buildSearchColumns(fields) })
    .catch(rethrowEmailConflict);
}

// `user` is the locked row. Returns the updated row.
export async function updateUser(database, user, changes) {
  const [updatedUser] = await database('users')
    .where({ id: user.id })
    .update({ ...changes, ...buildSearchColumns({ ...user, ...changes }) })
    .returning('*')
    .catch(rethrowEmailConflict);
  return updatedUser;
}
