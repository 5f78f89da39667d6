export function TransactionDetailScreen() {
  return null;
}
