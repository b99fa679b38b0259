export function findOrganisation(database, id) {
  return database('organisations').where({ id }).first();
}

export function lockOrganisation(database, id) {
  return findOrganisation(database, id).forNoKeyUpdate();
}

export async function saveOrganisation(database, { id, ...fields }) {
  await database('organisations').where({ id }).update(fields);
}
