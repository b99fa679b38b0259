export function createDirectoryMediaStore() {}
