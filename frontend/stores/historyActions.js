export function createHistoryActions() {
  return {};
}
