export function updateOrganisation(http, changes) {
  return http.patch('/organisation', changes);
}
