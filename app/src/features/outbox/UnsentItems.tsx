export function UnsentItems() {
  return null;
}
