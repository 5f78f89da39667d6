export { TransactionDetailScreen } from './TransactionDetailScreen';
export { TransactionsScreen } from './TransactionsScreen';
export { TransactionCard } from './components/TransactionCard';
export { DateRangeSheet } from './components/DateRangeSheet';
