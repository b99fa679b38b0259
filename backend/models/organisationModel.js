export function findOrganisation(database, id) {
  return database('organisations').where({ id }).first();
}
