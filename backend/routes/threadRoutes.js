export function addThreadRoutes() {}
