export function addTranslationRoutes() {}
