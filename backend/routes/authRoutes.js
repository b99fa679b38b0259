export function addAuthRoutes() {}
