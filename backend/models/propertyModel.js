import { buildSearchText } from '@domelda/domain';
import { fetchPage } from '../database/pagination.js';
import { buildSortKey, filterBySearch } from '../database/search.js';
import { NAME_ORDER, selectDirectoryRows } from './directoryModel.js';

const UNIT_COUNT_SQL = `(
  select count(*)::integer from units
  where units.property_id = properties.id and units.archived_at is null)`;

// The first line of a property's search text is its name; the second is its address.
export const PROPERTY_NAME_SEARCH_TEXT_SQL = `split_part(properties.search_text, E'\\n', 1)`;

export function buildPropertyIndexFields({ name, street, postcode, city }) {
  return {
    searchText: buildSearchText(`${name}\n${street}`, postcode, city),
    sortKey: buildSortKey(name),
  };
}

function selectProperties(database, user) {
  return selectDirectoryRows(database, user, 'properties').select(
    'properties.*',
    {
      unitCount: database.raw(UNIT_COUNT_SQL),
    },
  );
}

export function findProperty(database, user, id) {
  return selectProperties(database, user).where({ id }).first();
}

export function listProperties(database, user, { search, ...page }) {
  const query = selectProperties(database, user).modify(
    filterBySearch,
    'searchText',
    search,
  );
  return fetchPage(query, NAME_ORDER, page);
}
