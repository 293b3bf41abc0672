export function createDocuments() {}
