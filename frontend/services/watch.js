/** Only iOS has a watch app, so the service is absent elsewhere. */
export function createWatch() {
  return undefined;
}
