export function PartyDetailScreen() {
  return null;
}
