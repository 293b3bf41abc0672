/** Browsers have no widgets, so the service is absent. */
export function createWidgets() {
  return undefined;
}
