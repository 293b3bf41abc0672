/** Browsers run no periodic work for a closed tab, so the service is absent. */
export function createBackgroundTask() {
  return undefined;
}
