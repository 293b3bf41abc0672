export function createWatch() {}
