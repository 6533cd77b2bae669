export function LeaderCard() {
  return null;
}
