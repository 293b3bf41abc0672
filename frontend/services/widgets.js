export function createWidgets() {}
