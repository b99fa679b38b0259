import { buildSearchText } from '@domelda/domain';
import { filterByValues } from '../database/filters.js';
import { fetchPage } from '../database/pagination.js';
import { buildSortKey, filterBySearch } from '../database/search.js';
import { NAME_ORDER, selectDirectoryRows } from './directoryModel.js';
import { PROVIDER_ACCOUNT_LANGUAGE_SQL } from './threadReaderModel.js';

export function buildProviderIndexFields({ companyName, trades }) {
  return {
    searchText: buildSearchText(companyName, ...trades),
    sortKey: buildSortKey(companyName),
  };
}

function selectProviders(database, user) {
  return selectDirectoryRows(database, user, 'providers').select(
    'providers.*',
    {
      accountLanguage: database.raw(PROVIDER_ACCOUNT_LANGUAGE_SQL),
    },
  );
}

export function findProvider(database, user, id) {
  return selectProviders(database, user).where({ id }).first();
}

export function listProviders(database, user, { active, search, ...page }) {
  const query = selectProviders(database, user)
    .modify(filterByValues, { active })
    .modify(filterBySearch, 'searchText', search);
  return fetchPage(query, NAME_ORDER, page);
}

export async function deactivateProviderUsers(database, providerId) {
  await database('users').where({ providerId }).update({ active: false });
}
