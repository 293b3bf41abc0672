export function createTransferActions() {
  return {};
}
