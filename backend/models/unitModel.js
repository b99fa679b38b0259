import { buildSearchText } from '@domelda/domain';
import { filterByValues } from '../database/filters.js';
import { fetchPage } from '../database/pagination.js';
import { buildSortKey, filterBySearch } from '../database/search.js';
import { lockDirectoryRow, selectDirectoryRows } from './directoryModel.js';
import { PROPERTY_NAME_SEARCH_TEXT_SQL } from './propertyModel.js';

const UNIT_ORDER = {
  direction: 'asc',
  columns: {
    propertySortKey: 'text',
    propertyId: 'uuid',
    sortKey: 'text',
    id: 'uuid',
  },
};
const PROPERTY_JOIN_SQL = `join (
  select id as property_id, name as property_name, sort_key as property_sort_key,
    ${PROPERTY_NAME_SEARCH_TEXT_SQL} as property_search_text
  from properties) as properties using (property_id)`;
const SEARCH_TEXT_SQL = `search_text || ' ' || property_search_text`;
const CURRENT_RESIDENTS_SQL = `
  from unit_residents join users on users.id = unit_residents.user_id
  where unit_residents.unit_id = units.id and users.active`;

export function buildUnitIndexFields({ label }) {
  return { searchText: buildSearchText(label), sortKey: buildSortKey(label) };
}

function selectUnits(database, user) {
  return selectDirectoryRows(database, user, 'units')
    .joinRaw(PROPERTY_JOIN_SQL)
    .select('units.*', 'propertyName', 'propertySortKey', {
      residentCount: database.raw(
        `(select count(*)::integer ${CURRENT_RESIDENTS_SQL})`,
      ),
      hasOwner: database.raw(
        `exists (select ${CURRENT_RESIDENTS_SQL} and unit_residents.is_owner)`,
      ),
    });
}

export function findUnit(database, user, id) {
  return selectUnits(database, user).where({ id }).first();
}

export function listUnits(database, user, { propertyId, search, ...page }) {
  const query = selectUnits(database, user)
    .modify(filterByValues, { propertyId })
    .modify(filterBySearch, database.raw(SEARCH_TEXT_SQL), search);
  return fetchPage(query, UNIT_ORDER, page);
}

// Compares labels without regard to case and accents.
export async function hasDuplicateLabel(database, { id, propertyId, label }) {
  const unit = await database('units')
    .where({ propertyId, searchText: buildSearchText(label), archivedAt: null })
    .whereNot({ id })
    .first('id');
  return Boolean(unit);
}

// Locks the property first, as a new ticket does, which avoids a deadlock with it.
export async function lockUnitWithProperty(database, user, id) {
  const unit = await findUnit(database, user, id);
  if (!unit) {
    return undefined;
  }
  await lockDirectoryRow(database, user, 'properties', unit.propertyId);
  return lockDirectoryRow(database, user, 'units', id);
}

// Locks in the order of ids, which avoids a deadlock between two callers.
export async function lockUnitIds(database, propertyId) {
  const units = await database('units')
    .select('id')
    .where({ propertyId })
    .orderBy('id')
    .forUpdate();
  return units.map(({ id }) => id);
}

export async function hasCurrentResidents(database, unitIds) {
  const unit = await database('units')
    .whereIn('id', unitIds)
    .whereRaw(`exists (select ${CURRENT_RESIDENTS_SQL})`)
    .first('id');
  return Boolean(unit);
}

// Also moves deactivated residents out, so that reactivation restores no archived unit.
export async function archiveUnits(database, unitIds) {
  await database('unitResidents').whereIn('unitId', unitIds).delete();
  await database('units')
    .whereIn('id', unitIds)
    .whereNull('archivedAt')
    .update({ archivedAt: new Date() });
}
