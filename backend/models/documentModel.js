import { fetchPage } from '../database/pagination.js';
import { filterBySearch } from '../database/search.js';
import { filterVisibleDocuments } from './documentVisibility.js';

const DOCUMENT_ORDER = {
  direction: 'desc',
  columns: { 'documents.createdAt': 'timestamp', 'documents.id': 'uuid' },
};
const SCOPE_NAME_SQL = `case documents.scope
  when 'org' then (select name from organisations where id = documents.org_id)
  when 'property' then (select name from properties where id = documents.scope_id)
  when 'unit' then (
    select properties.name || ' · ' || units.label
    from units join properties on properties.id = units.property_id
    where units.id = documents.scope_id)
  end`;

function selectDocuments(database, user) {
  return database('documents')
    .join('media', 'media.key', 'documents.fileKey')
    .modify(filterVisibleDocuments, user)
    .select('documents.*', 'fileName', 'mimeType', 'sizeBytes', {
      scopeName: database.raw(SCOPE_NAME_SQL),
    });
}

export function findDocument(database, user, id) {
  return selectDocuments(database, user).where('documents.id', id).first();
}

export function listDocuments(database, user, { search, ...page }) {
  const query = selectDocuments(database, user).modify(
    filterBySearch,
    'documents.searchText',
    search,
  );
  return fetchPage(query, DOCUMENT_ORDER, page);
}

export async function insertDocument(database, document) {
  await database('documents').insert(document);
}

// Returns { fileKey }, or undefined if the user sees no such document.
export async function deleteVisibleDocument(database, user, id) {
  const [document] = await database('documents')
    .modify(filterVisibleDocuments, user)
    .where({ id })
    .delete('fileKey');
  return document;
}
