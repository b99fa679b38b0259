export function addOrganisationRoutes() {}
