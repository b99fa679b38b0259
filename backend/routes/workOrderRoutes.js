export function addWorkOrderRoutes() {}
