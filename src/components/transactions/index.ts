export { TransactionDetailScreen } from './TransactionDetailScreen';
export { TransactionsScreen } from './TransactionsScreen';
export { RowList } from './components/RowList';
export { TransactionCard } from './components/TransactionCard';
export { useRowList } from './hooks/useRowList';
