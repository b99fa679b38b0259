export function addPropertyRoutes() {}
