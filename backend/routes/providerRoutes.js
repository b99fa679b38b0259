export function addProviderRoutes() {}
