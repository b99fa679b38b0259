export function addUserRoutes() {}
