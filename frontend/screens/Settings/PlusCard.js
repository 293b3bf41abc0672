export function PlusCard() {
  return null;
}
